/** Add-only access to the system photo library. */
export interface PhotoLibrary {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt unless the user has already answered it. */
  requestPermission(): Promise<boolean>;
  /** Rejects without permission. `fileUri` must end in an image extension. */
  saveImage(fileUri: string): Promise<void>;
}
