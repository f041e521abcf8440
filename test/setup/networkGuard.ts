const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const requests: string[] = [];

/** Replaces each network API with one that fails, as in airplane mode, and logs the attempt. */
export function installNetworkGuard(): void {
  for (const apiName of NETWORK_API_NAMES) {
    const rejectRequest = function (url: unknown = '') {
      const request = `${apiName}(${String(url)})`;
      requests.push(request);
      throw new Error(`Unexpected network request: ${request}`);
    };
    Object.defineProperty(globalThis, apiName, { value: rejectRequest, configurable: true, writable: true });
  }
}

/** Returns the attempts since the previous call, including those whose error the caller caught. */
export function takeNetworkRequests(): string[] {
  return requests.splice(0);
}
