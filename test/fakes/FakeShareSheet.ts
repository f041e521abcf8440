import type { SharedMimeType, ShareSheet } from '@/services/device/ShareSheet';

import type { FakeFileStore } from './FakeFileStore';

interface SharedFile {
  fileName: string;
  mimeType: SharedMimeType;
  bytes: Uint8Array;
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  async shareFile(fileUri: string, mimeType: SharedMimeType): Promise<void> {
    const fileName = fileUri.slice(fileUri.lastIndexOf('/') + 1);
    this.sharedFiles.push({ fileName, mimeType, bytes: this.fileStore.readUri(fileUri) });
  }
}
