import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ExpoPhotoPicker } from './ExpoPhotoPicker';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const REDUCED_BYTES = Uint8Array.of(1, 2, 3);

const saveAsync = jest.fn(async () => ({ uri: createCachedFile('reduced', REDUCED_BYTES) }));

function createCachedFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(bytes);
  return file.uri;
}

function pickAsset(overrides = {}) {
  const uri = createCachedFile('picked', Uint8Array.of(9));
  const asset = { uri, width: 4032, height: 3024, mimeType: 'image/jpeg', ...overrides };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return new ExpoPhotoPicker().pickPhoto();
}

beforeEach(() => {
  jest.clearAllMocks();
  Image.loadAsync.mockResolvedValue({ isAnimated: false, release() {} });
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => ({ saveAsync, release() {} }), release() {} });
});

it('resolves to null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await new ExpoPhotoPicker().pickPhoto()).toBeNull();
});

it('resolves to the reduced copy and the library id', async () => {
  expect(await pickAsset({ assetId: 'A1' })).toEqual({ bytes: REDUCED_BYTES, assetId: 'A1' });
});

it.each([
  ['a 48 MP photo', 2048, 8064, 6048],
  ['a portrait photo', 2048, 3024, 4032],
  ['a panorama', 4096, 16000, 2000],
  ['a photo of unknown size', 1774, -1, -1],
])('reduces %s to %d pixels while decoding', async (_description, maxSide, width, height) => {
  await pickAsset({ width, height });

  expect(Image.loadAsync).toHaveBeenCalledWith(expect.any(String), { maxWidth: maxSide, maxHeight: maxSide });
});

it.each([
  ['image/jpeg', 'jpeg'],
  ['image/png', 'png'],
  ['image/heic', 'jpeg'],
  [undefined, 'png'],
])('converts %s to %s', async (mimeType, format) => {
  await pickAsset({ mimeType });

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
});

it('gives the manipulator the file of an animated image', async () => {
  Image.loadAsync.mockResolvedValue({ isAnimated: true, release() {} });

  await pickAsset({ mimeType: 'image/gif' });

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(expect.stringContaining('picked'));
});

it('leaves no copy of the photo in a cache', async () => {
  await pickAsset();

  expect(Paths.cache.list()).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('rejects an unreadable photo and deletes its copy', async () => {
  Image.loadAsync.mockRejectedValue(new Error('Failed to load an image'));

  await expect(pickAsset()).rejects.toThrow('Failed to load an image');

  expect(Paths.cache.list()).toEqual([]);
});
