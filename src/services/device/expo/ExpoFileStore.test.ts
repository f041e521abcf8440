import { FakeFileStore } from '../../../../test/fakes/FakeFileStore';
import { ExpoFileStore } from './ExpoFileStore';

// The fake runs the same cases, so that it cannot become more lenient than the adapter.
describe.each([
  ['ExpoFileStore', new ExpoFileStore()],
  ['FakeFileStore', new FakeFileStore()],
])('%s', (_name, fileStore) => {
  beforeEach(() => {
    fileStore.deleteDirectory('root');
    fileStore.createDirectory('root/child');
    fileStore.createFile('root/child/a.bin', Uint8Array.of(1, 2, 3));
  });

  it('overwrites and extends a file from an offset', async () => {
    fileStore.writeAt('root/child/a.bin', 2, Uint8Array.of(8, 9));

    expect([...(await fileStore.readFile('root/child/a.bin'))]).toEqual([1, 2, 8, 9]);
  });

  it('lists relative paths after a copy and a move', async () => {
    await fileStore.copyFile('root/child/a.bin', 'root/child/b.bin');
    fileStore.moveFile('root/child/a.bin', 'root/child/c.bin');

    expect(fileStore.listDirectory('root/child').sort()).toEqual(['root/child/b.bin', 'root/child/c.bin']);
  });

  it('keeps the contents of a directory that is created again', () => {
    fileStore.createDirectory('root/child');

    expect(fileStore.getByteCount('root/child/a.bin')).toBe(3);
  });

  it('deletes recursively, and tolerates a repeated deletion', () => {
    fileStore.deleteDirectory('root');
    fileStore.deleteDirectory('root');
    fileStore.deleteFile('root/child/a.bin');

    expect(fileStore.getByteCount('root/child/a.bin')).toBeNull();
    expect(fileStore.listDirectory('root')).toEqual([]);
  });

  it('refuses to write into an absent file', () => {
    expect(() => fileStore.writeAt('root/child/b.bin', 44, Uint8Array.of(1))).toThrow('does not exist');
  });

  it.each([
    ['createFile', async () => fileStore.createFile('root/b.bin', Uint8Array.of(1))],
    ['moveFile', async () => fileStore.moveFile('root/child/a.bin', 'root/b.bin')],
    ['copyFile', async () => fileStore.copyFile('root/child/a.bin', 'root/b.bin')],
  ])('refuses to replace a file in %s', async (_method, replaceFile) => {
    fileStore.createFile('root/b.bin', Uint8Array.of(7));

    await expect(replaceFile()).rejects.toThrow('exists');
  });
});
