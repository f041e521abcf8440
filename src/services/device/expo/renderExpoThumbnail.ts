import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { encodeManipulatedImage } from './encodeManipulatedImage';

const JPEG_QUALITY = 0.85;

export async function renderExpoThumbnail(imageUri: string, width: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(imageUri).resize({ width });
  return encodeManipulatedImage(context, { format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}
