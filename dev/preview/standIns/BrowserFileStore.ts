import {MemoryFileStore} from '../../standIns/MemoryFileStore';

export class BrowserFileStore extends MemoryFileStore {
  private readonly chosenFiles = new Map<string, File>();

  /** A chosen file stays on disk and is read in pieces. */
  mountChosenFile(path: string, file: File): void {
    this.chosenFiles.set(path, file);
    this.mount(path, {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    });
  }

  override uriOf(path: string): string {
    return URL.createObjectURL(
      this.chosenFiles.get(path) ?? new Blob(this.piecesOf(path)),
    );
  }
}
