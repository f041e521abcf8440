import { File } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import { computeMaxPhotoSide } from '../../imaging/photo';
import type { PhotoPicker, PickedPhoto } from '../PhotoPicker';
import { encodeManipulatedImage } from './encodeManipulatedImage';

const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.95 };
const PNG_OPTIONS = { format: SaveFormat.PNG };
const CAMERA_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

function encodePhoto(image: ImageRef, asset: ImagePickerAsset): Promise<Uint8Array> {
  // The manipulator rejects an animated image on Android. Given the file, it decodes the first frame.
  const context = ImageManipulator.manipulate(image.isAnimated ? asset.uri : image);
  // PNG is much slower to write and to read, but keeps the transparency that other images may have.
  const isCameraPhoto = CAMERA_MIME_TYPES.includes(asset.mimeType ?? '');
  return encodeManipulatedImage(context, isCameraPhoto ? JPEG_OPTIONS : PNG_OPTIONS);
}

async function readReducedCopy(asset: ImagePickerAsset): Promise<Uint8Array> {
  try {
    // expo-image reduces while it decodes. The manipulator would first decode all of a 48 MP photo, which is 195 MB.
    const maxSide = computeMaxPhotoSide(asset);
    const image = await Image.loadAsync(asset.uri, { maxWidth: maxSide, maxHeight: maxSide });
    return await encodePhoto(image, asset).finally(() => image.release());
  } finally {
    new File(asset.uri).delete();
    // `loadAsync` has no option to bypass the disk cache, which would keep a copy of the photo.
    await Image.clearDiskCache();
  }
}

export class ExpoPhotoPicker implements PhotoPicker {
  async pickPhoto(): Promise<PickedPhoto | null> {
    // At quality 1 both platforms copy the file without decoding it.
    const result = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    if (result.canceled) return null;
    const [asset] = result.assets;
    return { bytes: await readReducedCopy(asset), assetId: asset.assetId ?? null };
  }
}
