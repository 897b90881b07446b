import type {FileStore} from '../services';
import {createQueue} from '../utils';
import {newStagingName} from './fileNames';
import type {Frame} from './frames';
import {discardFile} from './leftovers';

/** Each write opens and closes the file on a phone, so writes are batched. */
const FRAMES_PER_WRITE = 8;

export interface StagingListener {
  onWritten(offset: number): void;
  onWriteError(): void;
}

/** Puts frames from all lanes back in order and appends them to one file. */
export class StagingFile {
  readonly path: string;
  private readonly enqueue = createQueue();
  private readonly earlyFrames = new Map<number, Uint8Array>();
  private batch: Uint8Array[] = [];
  private nextOffset = 0;
  private isDiscarded = false;

  constructor(
    private readonly files: FileStore,
    private readonly sizeBytes: number,
    private readonly listener: StagingListener,
  ) {
    this.path = `${files.stagingFolder}/${newStagingName()}`;
  }

  create(): Promise<void> {
    return this.unlessDiscarded(() => this.files.create(this.path));
  }

  /** Returns false for a frame that it already has, as after a rebuilt link. */
  add({offset, payload}: Frame): boolean {
    if (offset < this.nextOffset || this.earlyFrames.has(offset)) {
      return false;
    }
    this.earlyFrames.set(offset, payload);
    let next = this.earlyFrames.get(this.nextOffset);
    while (next) {
      this.earlyFrames.delete(this.nextOffset);
      this.addToBatch(next);
      next = this.earlyFrames.get(this.nextOffset);
    }
    return true;
  }

  /** Waits for the write under way, which would otherwise recreate the file. */
  discard(): void {
    this.isDiscarded = true;
    this.earlyFrames.clear();
    this.batch = [];
    this.enqueue(() => discardFile(this.files, this.path));
  }

  private addToBatch(payload: Uint8Array): void {
    this.batch.push(payload);
    this.nextOffset += payload.length;
    if (
      this.batch.length === FRAMES_PER_WRITE ||
      this.nextOffset === this.sizeBytes
    ) {
      this.write(this.batch, this.nextOffset);
      this.batch = [];
    }
  }

  private write(payloads: Uint8Array[], endOffset: number): void {
    this.unlessDiscarded(() =>
      this.files
        .put(this.path, concatenate(payloads))
        .then(
          () => this.listener.onWritten(endOffset),
          this.listener.onWriteError,
        ),
    );
  }

  private unlessDiscarded(task: () => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      if (!this.isDiscarded) {
        await task();
      }
    });
  }
}

function concatenate(pieces: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(
    pieces.reduce((sum, {length}) => sum + length, 0),
  );
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}
