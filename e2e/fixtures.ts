import { test as baseTest, expect } from '@playwright/test';

import { AppDriver, PHONES } from './AppDriver';

export { expect };

const isRemote = (url: URL) => /^(http|ws)s?:$/.test(url.protocol) && url.hostname !== 'localhost';

/** Adds `app`, and fails a flow that contacts another host or throws an uncaught error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: [
    async ({ page, context }, runTest) => {
      const remoteUrls: string[] = [];
      const uncaughtErrors: Error[] = [];
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await context.route(isRemote, (route) => {
        remoteUrls.push(route.request().url());
        return route.abort('internetdisconnected');
      });
      // No socket is connected to its server, so an edit cannot hot-reload the page in the middle of a flow.
      await context.routeWebSocket(/./, (socket) => {
        if (isRemote(new URL(socket.url()))) remoteUrls.push(socket.url());
      });
      const app = new AppDriver(page, await context.newCDPSession(page));
      await app.emulatePhone(PHONES.regular);

      await runTest(app);

      expect({ remoteUrls, uncaughtErrors }).toEqual({ remoteUrls: [], uncaughtErrors: [] });
    },
    { auto: true },
  ],
});
