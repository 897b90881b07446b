import type {FileStore} from '../services';
import {ignore} from '../utils';
import {isStagingName} from './fileNames';

/** For the app's own temporary files: the next launch sweeps what stays. */
export function discardFile(files: FileStore, path: string): Promise<void> {
  return files.delete(path).catch(ignore);
}

/** Frees what a killed app left behind. Run it before any transfer starts. */
export async function sweepLeftovers(files: FileStore): Promise<void> {
  const [staged, outgoing] = await Promise.all([
    files.list(files.stagingFolder),
    files.list(files.outgoingFolder),
  ]);
  const paths = [
    // On Android, staging files lie among the user's received files.
    ...staged
      .filter(isStagingName)
      .map(name => `${files.stagingFolder}/${name}`),
    ...outgoing.map(name => `${files.outgoingFolder}/${name}`),
  ];
  await Promise.all(paths.map(path => discardFile(files, path)));
}
