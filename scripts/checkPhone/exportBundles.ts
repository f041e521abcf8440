import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { Bundle } from './releaseRules';
import { runTool } from './runTool';

const PLATFORMS = ['ios', 'android'];

/** The hermes-compiler package has no binary for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, 'utf8'));

/** Exports the release bundle of each platform into `outputDirectory`, and lists its modules. */
export function exportBundles(outputDirectory: string): Bundle[] {
  const args = [
    'export',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ];
  if (!HAS_HERMES_COMPILER) {
    console.log('No Hermes compiler for this CPU: exporting JavaScript instead of bytecode');
    args.push('--no-bytecode');
  }
  runTool('expo', args);

  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    return { platform, byteCount: statSync(bundlePath).size, sourcePaths: readJson(`${bundlePath}.map`).sources };
  });
}
