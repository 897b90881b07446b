import type {FileStore, OpenFile} from '../../src/services';
import {folderOf, toFileUri} from '../../src/utils';

type Pieces = Uint8Array<ArrayBuffer>[];

/** Laid out as on Android, where staging files lie in the received folder. */
export class MemoryFileStore implements FileStore {
  readonly receivedFolder = '/received';
  readonly stagingFolder = '/received';
  readonly outgoingFolder = '/outgoing';
  /** Flips the first byte of each file that arrives. */
  corruptsOneByte = false;
  capacityBytes = Infinity;
  private readonly written = new Map<string, Pieces>();
  private readonly mounted = new Map<string, OpenFile>();

  get paths(): string[] {
    return [...this.written.keys(), ...this.mounted.keys()];
  }

  /** Adds a read-only file whose bytes live elsewhere. */
  mount(path: string, file: OpenFile): void {
    this.mounted.set(path, {
      size: file.size,
      read: async (offset, length) => {
        if (!this.mounted.has(path)) {
          throw new Error(`No such file: ${path}`);
        }
        return file.read(offset, length);
      },
    });
  }

  piecesOf(path: string): Pieces {
    const pieces = this.written.get(path);
    if (!pieces) {
      throw new Error(`No such file: ${path}`);
    }
    return pieces;
  }

  async create(path: string) {
    this.written.set(path, []);
  }

  async put(path: string, bytes: Uint8Array) {
    if (bytes.length > this.capacityBytes - this.usedBytes) {
      throw new Error('No space left');
    }
    // Like the real store, it creates a missing file.
    const pieces = this.written.get(path) ?? [];
    const piece = new Uint8Array(bytes);
    if (
      this.corruptsOneByte &&
      pieces.length === 0 &&
      folderOf(path) === this.stagingFolder
    ) {
      piece[0] = 255 - (piece[0] ?? 0);
    }
    this.written.set(path, [...pieces, piece]);
  }

  async open(path: string): Promise<OpenFile> {
    return (
      this.mounted.get(path) ?? {
        size: sizeOf(this.piecesOf(path)),
        read: async (offset, length) =>
          readRange(this.piecesOf(path), offset, length),
      }
    );
  }

  async readText(path: string) {
    const file = await this.open(path);
    return new TextDecoder().decode(await file.read(0, file.size));
  }

  async exists(path: string) {
    return this.paths.includes(path);
  }

  async delete(path: string) {
    this.written.delete(path);
    this.mounted.delete(path);
  }

  async move(from: string, to: string) {
    this.written.set(to, this.piecesOf(from));
    this.written.delete(from);
  }

  async list(folder: string) {
    return this.paths
      .filter(path => folderOf(path) === folder)
      .map(path => path.slice(folder.length + 1));
  }

  async freeBytes() {
    return this.capacityBytes - this.usedBytes;
  }

  uriOf(path: string): string {
    return toFileUri(path);
  }

  private get usedBytes(): number {
    return sizeOf([...this.written.values()].flat());
  }
}

function sizeOf(pieces: Pieces): number {
  return pieces.reduce((size, piece) => size + piece.length, 0);
}

function readRange(pieces: Pieces, offset: number, length: number): Uint8Array {
  const range = new Uint8Array(length);
  let toSkip = offset;
  let filled = 0;
  for (const piece of pieces) {
    const wanted = piece.subarray(toSkip, toSkip + length - filled);
    range.set(wanted, filled);
    filled += wanted.length;
    toSkip = Math.max(0, toSkip - piece.length);
  }
  if (filled < length) {
    throw new Error(`Read ${filled} of ${length} bytes`);
  }
  return range;
}
