import type {FileStore} from '../services';
import {ignore} from '../utils';
import {isStagingName} from './fileNames';

// These never reject: what cannot be freed now is swept at the next launch.

export function discardFile(files: FileStore, path: string): Promise<void> {
  return files.delete(path).catch(ignore);
}

export async function discardFilesIn(
  files: FileStore,
  folder: string,
  isLeftover: (name: string) => boolean,
): Promise<void> {
  const names = await files.list(folder).catch(() => []);
  await Promise.all(
    names
      .filter(isLeftover)
      .map(name => discardFile(files, `${folder}/${name}`)),
  );
}

/** Frees what a killed app left behind. Run it before any transfer starts. */
export function sweepLeftovers(files: FileStore): void {
  // On Android, staging files lie among the user's received files.
  discardFilesIn(files, files.stagingFolder, isStagingName);
  discardFilesIn(files, files.outgoingFolder, () => true);
}
