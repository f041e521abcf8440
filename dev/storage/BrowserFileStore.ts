import { FakeFileStore } from '../../test/fakes/FakeFileStore';

/** Files in memory, with URIs that image and audio elements can load. */
export class BrowserFileStore extends FakeFileStore {
  /** The paths that were written, moved or deleted since the owner last cleared this set. */
  readonly changedPaths = new Set<string>();
  private readonly blobUrls = new Map<string, string>();

  /** Returns a blob URL with the path as its fragment. The URL of an absent file yields no bytes. */
  override getUri(path: string): string {
    if (!this.blobUrls.has(path)) {
      const parts = this.getByteCount(path) === null ? [] : [this.readBytes(path)];
      this.blobUrls.set(path, URL.createObjectURL(new Blob(parts)));
    }
    return `${this.blobUrls.get(path)}#${path}`;
  }

  override resolveUri(uri: string): string {
    return new URL(uri).hash.slice(1);
  }

  override writeAt(path: string, offset: number, bytes: Uint8Array): void {
    this.markChanged(path);
    super.writeAt(path, offset, bytes);
  }

  override moveFile(sourcePath: string, destinationPath: string): void {
    this.markChanged(sourcePath);
    this.markChanged(destinationPath);
    super.moveFile(sourcePath, destinationPath);
  }

  override deleteFile(path: string): void {
    this.markChanged(path);
    super.deleteFile(path);
  }

  private markChanged(path: string): void {
    const blobUrl = this.blobUrls.get(path);
    if (blobUrl) URL.revokeObjectURL(blobUrl);
    this.blobUrls.delete(path);
    this.changedPaths.add(path);
  }
}
