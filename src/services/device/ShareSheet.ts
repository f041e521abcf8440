export type SharedMimeType = 'image/png' | 'audio/wav';

export interface ShareSheet {
  /** Resolves when the sheet closes. Neither platform reports whether the user cancelled. */
  shareFile(fileUri: string, mimeType: SharedMimeType): Promise<void>;
}
