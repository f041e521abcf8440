const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

/** A Jest transformer for libraries that contain no Flow. Compared with Babel, it halves the time of a cold run. */
module.exports = {
  process: (source, filePath, { config }) =>
    transformSync(source, {
      loader: LOADERS[path.extname(filePath)],
      format: 'cjs',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(config.haste.defaultPlatform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }),
};
