/** Fails any app test that attempts a network request, or logs a warning or an error. */
import { format } from 'node:util';

import { installNetworkGuard, takeNetworkRequests } from './networkGuard';

const consoleMessages = [];

installNetworkGuard();
console.warn = console.error = (...values) => consoleMessages.push(format(...values));

afterEach(() => {
  const unexpectedOutput = { networkRequests: takeNetworkRequests(), consoleMessages: consoleMessages.splice(0) };
  expect(unexpectedOutput).toEqual({ networkRequests: [], consoleMessages: [] });
});
