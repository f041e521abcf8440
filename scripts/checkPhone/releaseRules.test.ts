import { findAndroidViolations, findBundleViolations, findIosViolations } from './releaseRules';

const ANDROID_CONFIG = {
  releasePermissions: [
    'ACCESS_NETWORK_STATE',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ],
  debugPermissions: ['INTERNET'],
  isBackupAllowed: false,
  serviceNames: [],
};

const INFO_PLIST = {
  NSMicrophoneUsageDescription: 'text',
  NSPhotoLibraryAddUsageDescription: 'text',
  NSPhotoLibraryUsageDescription: 'text',
};

const createBundle = (...sourcePaths) => ({ platform: 'ios', byteCount: 1, sourcePaths });

describe('bundle', () => {
  it('accepts app and library modules', () => {
    const bundle = createBundle('/index.ts', '/src/AppRoot.tsx', '/node_modules/library/dev/index.js');

    expect(findBundleViolations(bundle)).toEqual([]);
  });

  it.each([
    '/dev/entry.tsx',
    '/test/fakes/FakeHaptics.ts',
    '/src/app/notice.test.tsx',
    '/node_modules/sql.js/index.js',
  ])('rejects %s', (sourcePath) => {
    expect(findBundleViolations(createBundle('/index.ts', sourcePath))).toEqual([
      `unexpected ios module ${sourcePath}`,
    ]);
  });

  it('rejects source paths of an unknown form', () => {
    expect(findBundleViolations(createBundle('index.ts', 'dev/entry.tsx'))).toEqual(['missing ios module /index.ts']);
  });
});

describe('Android', () => {
  it.each([
    [
      'unexpected Android release permission INTERNET',
      { releasePermissions: [...ANDROID_CONFIG.releasePermissions, 'INTERNET'] },
    ],
    ['missing Android debug permission INTERNET', { debugPermissions: [] }],
    ['android:allowBackup is not false', { isBackupAllowed: true }],
    ['unexpected Android service AudioControlsService', { serviceNames: ['AudioControlsService'] }],
  ])('reports "%s"', (expectedViolation, changes) => {
    expect(findAndroidViolations({ ...ANDROID_CONFIG, ...changes })).toEqual([expectedViolation]);
  });
});

describe('iOS', () => {
  it.each(['NSCameraUsageDescription', 'UIBackgroundModes'])('rejects %s', (key) => {
    expect(findIosViolations({ ...INFO_PLIST, [key]: 'value' })).toEqual([`unexpected Info.plist key ${key}`]);
  });

  it('requires the microphone text', () => {
    expect(findIosViolations({})).toContain('missing Info.plist key NSMicrophoneUsageDescription');
  });
});
