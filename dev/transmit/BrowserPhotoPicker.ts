import type { PhotoPicker, PickedPhoto } from '@/services/device/PhotoPicker';
import { computeMaxPhotoSide } from '@/services/imaging/photo';

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function readReducedCopy(file: File): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(computeMaxPhotoSide(bitmap) / Math.max(bitmap.width, bitmap.height), 1);
  const resizeWidth = Math.ceil(bitmap.width * scale);
  const resizeHeight = Math.ceil(bitmap.height * scale);
  const reducedBitmap = await createImageBitmap(bitmap, { resizeWidth, resizeHeight, resizeQuality: 'high' });
  const canvas = new OffscreenCanvas(resizeWidth, resizeHeight);
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(reducedBitmap);
  const png = await canvas.convertToBlob();
  return new Uint8Array(await png.arrayBuffer());
}

/** Stands in for the system photo picker with the browser's file dialog. */
export class BrowserPhotoPicker implements PhotoPicker {
  async pickPhoto(): Promise<PickedPhoto | null> {
    const file = await chooseFile();
    return file && { bytes: await readReducedCopy(file), assetId: null };
  }
}
