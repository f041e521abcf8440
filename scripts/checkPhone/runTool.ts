import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs a command of `node_modules/.bin` without network access, and returns its standard output. */
export function runTool(name: string, args: string[], workingDirectory = PROJECT_DIRECTORY): string {
  return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin', name), args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
