import type { BrowserFileStore } from './BrowserFileStore';

const CACHE_NAME = 'skyraster-files';

/** Fills `fileStore` from the browser's cache storage, and returns a function that writes its changes back. */
export async function persistFiles(fileStore: BrowserFileStore): Promise<() => Promise<void>> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const path = new URL(request.url).pathname.slice(1);
    const [response] = await cache.matchAll(request);
    fileStore.createDirectory(path.slice(0, path.lastIndexOf('/')));
    fileStore.createFile(path, new Uint8Array(await response.arrayBuffer()));
  }
  fileStore.changedPaths.clear();

  return async function flushFiles() {
    for (const path of [...fileStore.changedPaths]) {
      fileStore.changedPaths.delete(path);
      if (fileStore.getByteCount(path) === null) await cache.delete(`/${path}`);
      else await cache.put(`/${path}`, new Response(fileStore.readBytes(path)));
    }
  };
}
