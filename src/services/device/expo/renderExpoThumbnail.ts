import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

export async function renderExpoThumbnail(imageUri: string, width: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(imageUri).resize({ width });
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  // The manipulator can only write to the cache directory.
  const cachedFile = new File(result.uri);
  return cachedFile.bytes().finally(() => cachedFile.delete());
}
