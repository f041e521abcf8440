export interface PickedPhoto {
  /** An upright, reduced copy of the photo, as a PNG or JPEG file. */
  bytes: Uint8Array;
  /** The photo's id in the library, where the system reveals it. */
  assetId: string | null;
}

export interface PhotoPicker {
  /** Opens the system picker. Resolves to null if the user cancels, and rejects if the photo is unreadable. */
  pickPhoto(): Promise<PickedPhoto | null>;
}
