const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Native Skia reads the whole buffer of a typed array, whereas CanvasKit respects a view's bounds. */
function assertWholeBuffer(bytes) {
  if (ArrayBuffer.isView(bytes) && bytes.byteLength !== bytes.buffer.byteLength) {
    throw new Error(`bytes spans ${bytes.byteLength} of its buffer's ${bytes.buffer.byteLength} bytes`);
  }
  return bytes;
}

function addNativeRestrictions(canvasKit) {
  const { MakeImage, MakeImageFromEncoded } = canvasKit;
  canvasKit.MakeImage = (info, bytes, bytesPerRow) => MakeImage(info, assertWholeBuffer(bytes), bytesPerRow);
  canvasKit.MakeImageFromEncoded = (bytes) => MakeImageFromEncoded(assertWholeBuffer(bytes));
  return canvasKit;
}

// One instance serves every test file of a worker, so the WebAssembly is compiled once.
const canvasKitReady = initializeCanvasKit().then(addNativeRestrictions);

/** React Native's test environment, plus the `CanvasKit` global that backs Skia's imperative API. */
module.exports = class CanvasKitEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitReady;
  }
};
