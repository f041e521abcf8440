const CODEC_DIRECTORIES = ['src/sstv', 'scripts', 'test/signals'].map((directory) => `<rootDir>/${directory}/`);
const UNTRANSPILED_PACKAGES = ['@?react-native', '@?expo', 'standard-navigation', '@shopify', '@gorhom'];
const ESBUILD_PACKAGES = [
  '@shopify',
  '@gorhom',
  '@expo/vector-icons',
  'expo-router',
  'react-native-(gesture-handler|reanimated|safe-area-context|screens|svg|worklets)',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // A global lookup in Jest's sandbox goes through a slow interceptor, which dominates DSP loops.
  sandboxInjectedGlobals: ['Math'],
};

const appConfig = {
  ...sharedConfig,
  testEnvironment: '<rootDir>/test/setup/CanvasKitEnvironment.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup',
    '<rootDir>/test/setup/libraryMocks.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/guards.js'],
  transform: {
    [`/node_modules/(${ESBUILD_PACKAGES.join('|')})/.*\\.(js|tsx?)$`]: '<rootDir>/test/setup/esbuildTransformer.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  // The first test of a file also transforms the routes, which is slow with a cold cache.
  testTimeout: 120_000,
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'codec',
      testMatch: CODEC_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    {
      ...appConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,test,dev}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/node_modules/', '\\.android\\.test\\.', ...CODEC_DIRECTORIES],
    },
    {
      ...appConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/src/services/device/expo/**/*.test.ts', '<rootDir>/{src,test}/**/*.android.test.{ts,tsx}'],
    },
  ],
};
