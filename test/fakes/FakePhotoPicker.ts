import type { PhotoPicker, PickedPhoto } from '@/services/device/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  /** The image file that the user picks. Null cancels the picker. */
  photoBytes: Uint8Array | Promise<Uint8Array> | null = null;

  async pickPhoto(): Promise<PickedPhoto | null> {
    return this.photoBytes && { bytes: await this.photoBytes, assetId: 'fake-asset' };
  }
}
