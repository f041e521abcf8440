import { shareAsync } from 'expo-sharing';

import type { SharedMimeType, ShareSheet } from '../ShareSheet';

export class ExpoShareSheet implements ShareSheet {
  /** Android picks the target apps by `mimeType`, and iOS by the file's extension. */
  shareFile(fileUri: string, mimeType: SharedMimeType): Promise<void> {
    return shareAsync(fileUri, { mimeType });
  }
}
