import { File } from 'expo-file-system';
import type { ImageManipulatorContext, SaveOptions } from 'expo-image-manipulator';

/** Returns the result of `context` as the bytes of an image file, and releases `context`. */
export async function encodeManipulatedImage(
  context: ImageManipulatorContext,
  options: SaveOptions,
): Promise<Uint8Array> {
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image.saveAsync(options).finally(() => image.release());
  // The manipulator can only write to the cache directory.
  const cachedFile = new File(uri);
  return cachedFile.bytes().finally(() => cachedFile.delete());
}
