import { File, Paths } from 'expo-file-system';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform, TurboModuleRegistry } from 'react-native';

import { createExpoStorageDevices } from './createExpoStorageDevices';

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/mock/document/SQLite' }));
jest.mock('expo-media-library', () => ({
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const devices = createExpoStorageDevices();

it('asks the photo library for add-only access and no read permission', async () => {
  expect(await devices.photoLibrary.hasPermission()).toBe(false);
  expect(await devices.photoLibrary.requestPermission()).toBe(true);

  expect(getPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it('deletes cached images and nothing else in the cache', () => {
  const files = ['ImagePicker/photo.heic', 'ImageManipulator/result.jpg', 'font.ttf'].map(
    (path) => new File(Paths.cache, path),
  );
  files.forEach((file) => file.create({ intermediates: true }));

  devices.deleteCachedImages();

  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
});

describe('excludeFromBackup', () => {
  afterEach(() => jest.mocked(TurboModuleRegistry.get).mockRestore());

  it('flags the database and the directories by their plain paths, on iOS only', async () => {
    const mkdir = jest.fn();
    jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) => (name === 'ReactNativeFs' ? { mkdir } : null));
    const expectedPaths = Platform.OS === 'ios' ? ['/mock/document/SQLite', '/mock/document/my sessions'] : [];

    await devices.excludeFromBackup(['my sessions']);

    expect(mkdir.mock.calls).toEqual(expectedPaths.map((path) => [path, { NSURLIsExcludedFromBackupKey: true }]));
  });

  it('resolves without the native module, as in Expo Go', async () => {
    jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(null);

    await expect(devices.excludeFromBackup(['sessions'])).resolves.toBeUndefined();
  });
});
