import {v4 as uuid} from 'uuid';
import type {OpenFile} from '../services';
import {ignore} from '../utils';
import {FramePump} from './FramePump';
import type {TransferMessage} from './messages';
import type {FailureReason, FileOffer} from './record';
import {Transfer, type TransferContext} from './Transfer';

const VERDICT_WAIT_MS = 5_000;

export class Sender extends Transfer {
  private readonly pump: FramePump;
  private isOfferStored = false;
  private verdictTimer?: ReturnType<typeof setTimeout>;

  constructor(offer: FileOffer, file: OpenFile, context: TransferContext) {
    super(uuid(), 'send', offer, context);
    this.pump = new FramePump({
      transferId: this.record.id,
      file,
      onReadError: () => this.fail('readFailed'),
    });
  }

  override start(): void {
    super.start();
    const storedOffer = this.context.session.store({
      type: 'offer',
      transferId: this.record.id,
      payload: this.offer,
    });
    storedOffer.then(
      () => (this.isOfferStored = true),
      () => {
        if (this.record.state === 'offered') {
          this.fail('unreachable');
        }
      },
    );
    this.ended.addEventListener('abort', () => {
      this.pump.stop();
      clearTimeout(this.verdictTimer);
      // The offer names the file. If it stays, the server's sweep removes it.
      storedOffer.then(signal => signal.delete()).catch(ignore);
    });
  }

  cancel(): void {
    if (!this.hasSentEverything) {
      this.abandon(null);
    } else if (this.isRunning && this.verdictTimer === undefined) {
      // The recipient may have saved the file already, so it has the last word.
      this.announce({type: 'cancel', payload: {}});
      this.verdictTimer = setTimeout(() => this.stop(null), VERDICT_WAIT_MS);
    }
  }

  override fail(reason: FailureReason): void {
    // The peer is not to blame for an offer that never reached the server.
    const wasNeverAsked = reason === 'noResponse' && !this.isOfferStored;
    super.fail(wasNeverAsked ? 'unreachable' : reason);
  }

  override handleMessage(message: TransferMessage): void {
    switch (message.type) {
      case 'accept':
        if (this.apply('accept')) {
          this.sendFrames();
        }
        break;
      case 'decline':
        this.apply('decline', {failureReason: message.payload.reason ?? null});
        break;
      case 'cancel':
        this.stop(message.payload.reason ?? null);
        break;
      case 'ack':
        if (this.pump.acknowledge(message.payload.offset)) {
          this.noteBytesMoved();
        }
        break;
      case 'written':
        this.takeWrittenOffset(message.payload.offset);
        break;
      case 'verifying':
        this.noteVerified(message.payload.offset);
        break;
      case 'done':
        // Through the server, `done` can overtake the last `written`.
        this.takeWrittenOffset(this.offer.sizeBytes);
        this.apply('verified');
        break;
      default:
        super.handleMessage(message);
    }
  }

  override handleNewLink(): void {
    super.handleNewLink();
    this.sendFrames();
  }

  private get hasSentEverything(): boolean {
    return this.pump.sentBytes === this.offer.sizeBytes;
  }

  private sendFrames(): void {
    const {state} = this.record;
    if (state === 'accepted' || state === 'transferring') {
      this.pump.start(this.context.session.link.usableLanes);
    }
  }

  private takeWrittenOffset(offset: number): void {
    if (offset <= this.pump.sentBytes) {
      this.pump.noteWritten(offset);
      this.noteWritten(offset);
    }
  }
}
