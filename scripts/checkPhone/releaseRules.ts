/** What a release may contain. Each function returns one message per violation. */

const ANDROID_PERMISSIONS = [
  // Declared by expo-image. It grants no network access.
  'ACCESS_NETWORK_STATE',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
  // Save to Photos, on Android 10 and older.
  'WRITE_EXTERNAL_STORAGE',
];

const IOS_USAGE_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const ENTRY_PATH = '/index.ts';
const DEVELOPMENT_PATH_PATTERN =
  /^\/(dev|test|e2e|scripts)\/|^\/src\/.*\.test\.|\/node_modules\/(canvaskit-wasm|sql\.js|react-native-web|skyraster-dev)\//;

export interface Bundle {
  platform: string;
  byteCount: number;
  /** From the project root, with a leading slash. */
  sourcePaths: string[];
}

export interface AndroidReleaseConfig {
  releasePermissions: string[];
  debugPermissions: string[];
  isBackupAllowed: boolean;
  serviceNames: string[];
}

function compareNames(subject: string, actualNames: string[], expectedNames: string[]): string[] {
  return [
    ...actualNames.filter((name) => !expectedNames.includes(name)).map((name) => `unexpected ${subject} ${name}`),
    ...expectedNames.filter((name) => !actualNames.includes(name)).map((name) => `missing ${subject} ${name}`),
  ];
}

export function findBundleViolations({ platform, sourcePaths }: Bundle): string[] {
  // Requiring the entry proves that the paths have the form that the pattern expects.
  const checkedPaths = sourcePaths.filter(
    (sourcePath) => sourcePath === ENTRY_PATH || DEVELOPMENT_PATH_PATTERN.test(sourcePath),
  );
  return compareNames(`${platform} module`, checkedPaths, [ENTRY_PATH]);
}

export function findAndroidViolations(config: AndroidReleaseConfig): string[] {
  const violations = [
    ...compareNames('Android release permission', config.releasePermissions, ANDROID_PERMISSIONS),
    ...compareNames('Android service', config.serviceNames, []),
  ];
  if (config.isBackupAllowed) violations.push('android:allowBackup is not false');
  if (!config.debugPermissions.includes('INTERNET')) violations.push('missing Android debug permission INTERNET');
  return violations;
}

export function findIosViolations(infoPlist: Record<string, unknown>): string[] {
  const restrictedKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') || key === 'UIBackgroundModes',
  );
  return compareNames('Info.plist key', restrictedKeys, IOS_USAGE_KEYS);
}
