import { Directory, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';

/** The native module of @dr.pogodin/react-native-fs. Importing that package throws in Expo Go, which lacks it. */
interface ReactNativeFs extends TurboModule {
  /** Also sets the option on a directory that exists. */
  mkdir(absolutePath: string, options: { NSURLIsExcludedFromBackupKey: boolean }): Promise<void>;
}

function getAbsolutePath(directory: string): string {
  return decodeURIComponent(new Directory(Paths.document, directory).uri.replace('file://', ''));
}

/** The flag covers a directory's present and future contents. Android disables backup in its manifest instead. */
export async function excludeFromIosBackup(directories: string[]): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const nativeModule = TurboModuleRegistry.get<ReactNativeFs>('ReactNativeFs');
  for (const absolutePath of [defaultDatabaseDirectory, ...directories.map(getAbsolutePath)]) {
    await nativeModule?.mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true });
  }
}
