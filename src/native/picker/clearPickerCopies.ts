import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import type {FileStore} from '../../services';
import {discardFilesIn} from '../../transfer';

/** `keepLocalCopy` makes a folder with a UUID name for each pick. */
const COPY_FOLDER = /^[0-9a-f-]{36}$/i;
/** The document picker's inbox, and what the photo picker writes. */
const IOS_TEMPORARY_COPY = /(-Inbox|\.(jpg|png|gif|mov|mp4|m4v))$/i;

export async function clearPickerCopies(files: FileStore): Promise<void> {
  await discardFilesIn(files, CachesDirectoryPath, name =>
    COPY_FOLDER.test(name),
  );
  if (Platform.OS === 'ios') {
    const folder = TemporaryDirectoryPath.replace(/\/$/, '');
    await discardFilesIn(files, folder, name => IOS_TEMPORARY_COPY.test(name));
  }
}
