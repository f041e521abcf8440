import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../FileStore';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

export class ExpoFileStore implements FileStore {
  getUri(path: string): string {
    return getFile(path).uri;
  }

  getByteCount(path: string): number | null {
    const file = getFile(path);
    return file.exists ? file.size : null;
  }

  readFile(path: string): Promise<Uint8Array> {
    return getFile(path).bytes();
  }

  createFile(path: string, bytes: Uint8Array): void {
    getFile(path).create();
    this.writeAt(path, 0, bytes);
  }

  /**
   * Only a handle reports a full disk as an error. `File.write` accepts a short write on Android, and its append mode
   * raises an uncatchable exception on iOS.
   */
  writeAt(path: string, offset: number, bytes: Uint8Array): void {
    const file = getFile(path);
    // Android would create the file, with zeros up to `offset`.
    if (!file.exists) throw new Error(`Cannot write to ${path}: the file does not exist`);
    const handle = file.open();
    try {
      handle.offset = offset;
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  }

  moveFile(sourcePath: string, destinationPath: string): void {
    getFile(sourcePath).moveSync(getFile(destinationPath));
  }

  copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    return getFile(sourcePath).copy(getFile(destinationPath));
  }

  deleteFile(path: string): void {
    const file = getFile(path);
    if (file.exists) file.delete();
  }

  createDirectory(path: string): void {
    getDirectory(path).create({ intermediates: true, idempotent: true });
  }

  listDirectory(path: string): string[] {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => `${path}/${entry.name}`) : [];
  }

  deleteDirectory(path: string): void {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  }
}
