import { Platform } from 'react-native';
import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

/**
 * async-storage means to keep its database out of iCloud, but flags a URL that
 * names no file. Flagging the folder above it works under any bundle id.
 * Android's rules are in its manifest.
 */
export async function excludeRecordsFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await mkdir(`${LibraryDirectoryPath}/Application Support`, {
    NSURLIsExcludedFromBackupKey: true,
  });
}
