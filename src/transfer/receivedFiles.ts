import type {FileStore} from '../services';
import {comparableName, numberFileName} from './fileNames';

const MAX_FAILED_MOVES = 5;

export function receivedPath(files: FileStore, name: string): string {
  return `${files.receivedFolder}/${name}`;
}

/** Gives a verified staging file the first free name, and returns that name. */
export async function moveToReceived(
  files: FileStore,
  stagingPath: string,
  wantedName: string,
): Promise<string> {
  // The listing finds names that differ only in case. `exists` finds files
  // from an earlier install, which Android does not list.
  const listed = await files.list(files.receivedFolder);
  const taken = new Set(listed.map(comparableName));
  let failedMoves = 0;

  for (let copy = 1; ; copy += 1) {
    const name = numberFileName(wantedName, copy);
    const path = receivedPath(files, name);
    if (taken.has(comparableName(name)) || (await files.exists(path))) {
      continue;
    }
    try {
      await files.move(stagingPath, path);
      return name;
    } catch (error) {
      // Android can go on refusing the name of a file that the user deleted.
      failedMoves += 1;
      if (failedMoves === MAX_FAILED_MOVES) {
        throw error;
      }
    }
  }
}
