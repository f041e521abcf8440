/** Checks what a release would contain, as far as that is possible without Xcode or the Android SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exportBundles } from './exportBundles';
import { readNativeConfig } from './readNativeConfig';
import { findAndroidViolations, findBundleViolations, findIosViolations } from './releaseRules';

async function checkRelease(workDirectory: string): Promise<string[]> {
  const { android, infoPlist } = await readNativeConfig(path.join(workDirectory, 'project'));
  console.log(`android permissions: ${android.releasePermissions.join(', ')}`);

  const bundles = exportBundles(path.join(workDirectory, 'export'));
  for (const { platform, byteCount, sourcePaths } of bundles) {
    console.log(`${platform} bundle: ${(byteCount / 1e6).toFixed(1)} MB, ${sourcePaths.length} modules`);
  }

  return [...findAndroidViolations(android), ...findIosViolations(infoPlist), ...bundles.flatMap(findBundleViolations)];
}

async function main(): Promise<void> {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'skyraster-check-'));
  try {
    const violations = await checkRelease(workDirectory);
    violations.forEach((violation) => console.error(`error: ${violation}`));
    if (violations.length > 0) process.exitCode = 1;
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
}

void main();
