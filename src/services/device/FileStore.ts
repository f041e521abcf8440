/**
 * The app's document directory. Paths are relative to it, because its absolute path changes between iOS updates.
 * No method overwrites a file: neither platform can do that atomically. A failed write may leave part of its bytes.
 */
export interface FileStore {
  getUri(path: string): string;
  /** Returns null when no file exists at `path`. */
  getByteCount(path: string): number | null;
  readFile(path: string): Promise<Uint8Array>;
  /** Throws if `path` exists or its directory does not. */
  createFile(path: string, bytes: Uint8Array): void;
  /** Writes into an existing file, and extends it as needed. */
  writeAt(path: string, offset: number, bytes: Uint8Array): void;
  /** Renames atomically. Throws if `destinationPath` exists or its directory does not. */
  moveFile(sourcePath: string, destinationPath: string): void;
  /** Rejects if `destinationPath` exists or its directory does not. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile(path: string): void;
  /** Creates missing parents too. Does nothing when the directory exists. */
  createDirectory(path: string): void;
  /** Returns the paths of the directory's entries; none when it is absent. */
  listDirectory(path: string): string[];
  /** Deletes recursively. Does nothing when the directory is absent. */
  deleteDirectory(path: string): void;
}
