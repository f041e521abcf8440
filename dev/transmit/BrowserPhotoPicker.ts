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
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser provides no 2D context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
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
