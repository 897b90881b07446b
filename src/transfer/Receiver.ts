import type {Lane} from '../pairing';
import {decodeFrame, fitsFile} from './frames';
import {hashFile} from './hashFile';
import {
  findSizeProblem,
  FREE_SPACE_MARGIN_BYTES,
  WRITE_WINDOW_BYTES,
} from './limits';
import type {TransferMessage} from './messages';
import {moveToReceived} from './receivedFiles';
import type {FailureReason, FileOffer} from './record';
import {StagingFile} from './StagingFile';
import {Transfer, type TransferContext} from './Transfer';

export class Receiver extends Transfer {
  private readonly staging: StagingFile;
  private isReadyForFrames = false;
  private isCommitting = false;

  constructor(id: string, offer: FileOffer, context: TransferContext) {
    super(id, 'receive', offer, context);
    this.staging = new StagingFile(context.files, offer.sizeBytes, {
      onWritten: offset => this.handleWritten(offset),
      // The platforms' error codes are unreliable, and this is the usual cause.
      onWriteError: () => this.fail('noSpace'),
    });
    this.ended.addEventListener('abort', () => this.staging.discard());
  }

  override start(): void {
    const problem = findSizeProblem(this.offer.sizeBytes);
    if (problem) {
      this.fail(problem);
    } else {
      super.start();
    }
  }

  async accept(): Promise<void> {
    if (!this.apply('accept')) {
      return;
    }
    try {
      const freeBytes = await this.context.files.freeBytes();
      if (freeBytes < this.offer.sizeBytes + FREE_SPACE_MARGIN_BYTES) {
        return this.fail('noSpace');
      }
      await this.staging.create();
    } catch {
      return this.fail('folderUnwritable');
    }
    if (this.isRunning) {
      this.isReadyForFrames = true;
      this.announce({type: 'accept', payload: {}});
    }
  }

  decline(): void {
    if (this.apply('decline')) {
      this.announce({type: 'decline', payload: {}});
    }
  }

  cancel(): void {
    this.abandon(null);
  }

  override handleMessage(message: TransferMessage): void {
    if (message.type === 'cancel') {
      // Saying it back gives a sender that cancelled late its verdict.
      this.abandon(message.payload.reason ?? null);
    } else {
      super.handleMessage(message);
    }
  }

  override handleNewLink(): void {
    if (this.isRunning && this.isReadyForFrames) {
      this.sendOverLink({
        type: 'written',
        payload: {offset: this.writtenBytes},
      });
    }
    super.handleNewLink();
  }

  handleFrame(data: ArrayBuffer, lane: Lane): void {
    const transferId = this.record.id;
    const frame = decodeFrame(transferId, data);
    if (!frame || !this.isRunning || !this.isReadyForFrames) {
      return;
    }
    const {offset} = frame;
    const isPastWindow = offset >= this.writtenBytes + WRITE_WINDOW_BYTES;
    if (isPastWindow || !fitsFile(frame, this.offer.sizeBytes)) {
      return this.fail('protocolError');
    }
    const ack: TransferMessage = {type: 'ack', transferId, payload: {offset}};
    lane.send(JSON.stringify(ack));
    if (this.staging.add(frame)) {
      this.noteBytesMoved();
    }
  }

  /** Once the file is being named, nothing but a failed move can stop it. */
  protected override stop(reason: FailureReason | null): boolean {
    return !this.isCommitting && super.stop(reason);
  }

  private handleWritten(offset: number): void {
    if (!this.isRunning) {
      return;
    }
    this.noteWritten(offset);
    this.sendOverLink({type: 'written', payload: {offset}});
    if (offset === this.offer.sizeBytes) {
      this.verify().catch(() => this.fail('readFailed'));
    }
  }

  private async verify(): Promise<void> {
    // On iOS a write can resolve having written nothing.
    const {size} = await this.context.files.open(this.staging.path);
    if (size < this.offer.sizeBytes) {
      return this.fail('noSpace');
    }
    const sha256 = await hashFile(
      this.context,
      this.staging.path,
      this.ended,
      offset => {
        this.noteVerified(offset);
        this.sendOverLink({type: 'verifying', payload: {offset}});
      },
    );
    if (sha256 !== this.offer.sha256) {
      this.fail('integrity');
    } else if (this.isRunning) {
      await this.commit();
    }
  }

  private async commit(): Promise<void> {
    this.isCommitting = true;
    try {
      const name = await moveToReceived(
        this.context.files,
        this.staging.path,
        this.offer.fileName,
      );
      this.apply('verified', {fileName: name, localFileUri: name});
      this.announce({type: 'done', payload: {}});
    } catch {
      this.isCommitting = false;
      this.fail('folderUnwritable');
    }
  }
}
