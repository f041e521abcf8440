import type { FileStore } from '@/services/device/FileStore';

const ROOT_URI = 'file:///documents/';

interface FakeFile {
  /** Grows by doubling, so that appending takes amortised constant time. */
  buffer: Uint8Array;
  byteCount: number;
}

function getParentPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

/** A file system in memory that refuses whatever iOS or Android refuses. */
export class FakeFileStore implements FileStore {
  /** A write beyond this many bytes stores the part that fits and then throws, as on a full disk. */
  freeByteCount = Infinity;

  /** Directory path to the files directly in it, by their paths. */
  private readonly directories = new Map<string, Map<string, FakeFile>>([['', new Map()]]);
  private readonly subdirectories = new Map<string, Set<string>>([['', new Set()]]);

  getUri(path: string): string {
    return ROOT_URI + path;
  }

  /** Reads a file as another module would: by its URI. */
  readUri(uri: string): Uint8Array {
    return this.readBytes(this.resolveUri(uri));
  }

  resolveUri(uri: string): string {
    if (!uri.startsWith(ROOT_URI)) throw new Error(`uri ${uri} is outside ${ROOT_URI}`);
    return uri.slice(ROOT_URI.length);
  }

  readBytes(path: string): Uint8Array<ArrayBuffer> {
    const { buffer, byteCount } = this.getFile(path);
    return buffer.slice(0, byteCount);
  }

  /** Returns the sorted paths of all files. */
  listFiles(): string[] {
    return [...this.directories.values()].flatMap((files) => [...files.keys()]).sort();
  }

  getByteCount(path: string): number | null {
    return this.findFile(path)?.byteCount ?? null;
  }

  async readFile(path: string): Promise<Uint8Array> {
    return this.readBytes(path);
  }

  createFile(path: string, bytes: Uint8Array): void {
    this.addFile(path, { buffer: new Uint8Array(0), byteCount: 0 });
    this.writeAt(path, 0, bytes);
  }

  writeAt(path: string, offset: number, bytes: Uint8Array): void {
    const file = this.getFile(path);
    const writtenBytes = bytes.subarray(0, Math.max(0, file.byteCount + this.freeByteCount - offset));
    const byteCount = Math.max(file.byteCount, offset + writtenBytes.length);
    if (byteCount > file.buffer.length) {
      const buffer = new Uint8Array(Math.max(byteCount, file.buffer.length * 2));
      buffer.set(file.buffer);
      file.buffer = buffer;
    }
    file.buffer.set(writtenBytes, offset);
    this.freeByteCount -= byteCount - file.byteCount;
    file.byteCount = byteCount;
    if (writtenBytes.length < bytes.length) throw new Error(`ENOSPC: no space left for ${path}`);
  }

  moveFile(sourcePath: string, destinationPath: string): void {
    this.addFile(destinationPath, this.getFile(sourcePath));
    this.directories.get(getParentPath(sourcePath))?.delete(sourcePath);
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.createFile(destinationPath, this.readBytes(sourcePath));
  }

  deleteFile(path: string): void {
    this.freeByteCount += this.getByteCount(path) ?? 0;
    this.directories.get(getParentPath(path))?.delete(path);
  }

  createDirectory(path: string): void {
    if (this.directories.has(path)) return;
    const parentPath = getParentPath(path);
    if (!this.directories.has(parentPath)) this.createDirectory(parentPath);
    this.directories.set(path, new Map());
    this.subdirectories.set(path, new Set());
    this.subdirectories.get(parentPath)?.add(path);
  }

  listDirectory(path: string): string[] {
    return [...(this.directories.get(path)?.keys() ?? []), ...(this.subdirectories.get(path) ?? [])];
  }

  /** Deletes entry by entry, as the native code does, so that a test can interrupt it halfway. */
  deleteDirectory(path: string): void {
    for (const entryPath of this.listDirectory(path)) {
      if (this.directories.has(entryPath)) this.deleteDirectory(entryPath);
      else this.deleteFile(entryPath);
    }
    this.directories.delete(path);
    this.subdirectories.delete(path);
    this.subdirectories.get(getParentPath(path))?.delete(path);
  }

  private findFile(path: string): FakeFile | undefined {
    return this.directories.get(getParentPath(path))?.get(path);
  }

  private getFile(path: string): FakeFile {
    const file = this.findFile(path);
    if (!file) throw new Error(`ENOENT: file ${path} does not exist`);
    return file;
  }

  private addFile(path: string, file: FakeFile): void {
    const files = this.directories.get(getParentPath(path));
    if (!files) throw new Error(`ENOENT: the directory of ${path} does not exist`);
    if (files.has(path)) throw new Error(`EEXIST: file ${path} exists`);
    files.set(path, file);
  }
}
