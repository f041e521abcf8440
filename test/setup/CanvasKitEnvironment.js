const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// One instance serves every test file of a worker, so the WebAssembly is compiled once.
const canvasKitReady = initializeCanvasKit();

/** React Native's test environment, plus the `CanvasKit` global that backs Skia's imperative API. */
module.exports = class CanvasKitEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitReady;
  }
};
