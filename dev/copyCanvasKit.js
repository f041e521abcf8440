/** Copies CanvasKit, which Skia draws with in a browser, to the directory that the dev server publishes. */
const { copyFileSync } = require('node:fs');
const path = require('node:path');

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  copyFileSync(require.resolve(`canvaskit-wasm/bin/full/${fileName}`), path.join(__dirname, 'public', fileName));
}
