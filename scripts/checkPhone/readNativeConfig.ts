import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import type { AndroidReleaseConfig } from './releaseRules';
import { PROJECT_DIRECTORY, runTool } from './runTool';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'index.ts', 'assets', 'plugins'];

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const getManifestPath = (moduleDirectory: string, sourceSet = 'main') =>
  path.join(moduleDirectory, 'src', sourceSet, 'AndroidManifest.xml');

function listLibraryManifestPaths(): string[] {
  const query = (command: string) =>
    JSON.parse(runTool('expo-modules-autolinking', [command, '--platform', 'android', '--json']));
  const expoModules: { projects: { sourceDir: string }[] }[] = query('resolve').modules;
  const otherModules: { platforms: { android: { sourceDir: string } } }[] = Object.values(
    query('react-native-config').dependencies,
  );
  return [
    ...expoModules.flatMap(({ projects }) => projects),
    ...otherModules.map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => getManifestPath(sourceDir));
}

/** Models Gradle's merge: the permissions that any manifest declares, less those that one removes. */
async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
  const manifests = await Promise.all(manifestPaths.filter(existsSync).map(readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map((element) => element.$);
  const permissions = new Set(entries.map((entry) => entry['android:name']));
  entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .forEach((entry) => permissions.delete(entry['android:name']));
  return [...permissions].map((permission) => permission.replace('android.permission.', '')).sort();
}

async function readAndroidConfig(appDirectory: string): Promise<AndroidReleaseConfig> {
  const mainManifestPath = getManifestPath(appDirectory);
  const commonManifestPaths = [mainManifestPath, ...listLibraryManifestPaths()];
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(mainManifestPath));
  return {
    releasePermissions: await mergePermissions([...commonManifestPaths, getManifestPath(appDirectory, 'release')]),
    debugPermissions: await mergePermissions([...commonManifestPaths, getManifestPath(appDirectory, 'debug')]),
    isBackupAllowed: application.$['android:allowBackup'] !== 'false',
    serviceNames: (application.service ?? []).map((service) => service.$['android:name']),
  };
}

/** Generates both native projects in `copyDirectory`, because `expo prebuild` rewrites `package.json`. */
export async function readNativeConfig(copyDirectory: string) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(copyDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], copyDirectory);

  const infoPlist: Record<string, unknown> = plist.parse(
    readFileSync(path.join(copyDirectory, 'ios/Skyraster/Info.plist'), 'utf8'),
  );
  return { android: await readAndroidConfig(path.join(copyDirectory, 'android/app')), infoPlist };
}
