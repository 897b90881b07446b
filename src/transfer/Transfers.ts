import {createNanoEvents} from 'nanoevents';
import type {Session} from '../pairing';
import type {OpenFile, Services} from '../services';
import {parseTransferMessage} from './messages';
import {Receiver} from './Receiver';
import type {FileOffer} from './record';
import {Sender} from './Sender';
import type {Transfer, TransferContext, TransferStatus} from './Transfer';

const REMEMBERED_IDS = 100;

interface TransfersEvents {
  stateChange(status: TransferStatus): void;
  /** At most ten a second. */
  progress(status: TransferStatus): void;
}

/** Runs one transfer at a time, and routes the peer's messages to it. */
export class Transfers {
  readonly events = createNanoEvents<TransfersEvents>();
  /** Kept after it ends, so that it can repeat its verdict on a new link. */
  private latest: Transfer | null = null;
  /** An offer can be repeated, or overtaken by its own `cancel`. */
  private recentIds: string[] = [];
  private isAway = false;

  constructor(private readonly services: Pick<Services, 'files' | 'crypto'>) {}

  get isBusy(): boolean {
    return this.latest?.isRunning ?? false;
  }

  /** Takes offers from this session until it ends. */
  attach(session: Session): void {
    this.latest = null;
    session.events.on('transferMessage', value => this.route(session, value));
    session.events.on('frame', (data, lane) =>
      this.receiver?.handleFrame(data, lane),
    );
    session.events.on('newLink', () => this.latest?.handleNewLink());
    session.events.on('end', () => this.latest?.fail('interrupted'));
  }

  /** Does nothing while another transfer runs. */
  send(session: Session, offer: FileOffer, file: OpenFile): void {
    if (!this.isBusy) {
      this.start(new Sender(offer, file, this.contextFor(session)));
    }
  }

  accept(): void {
    this.receiver?.accept();
  }

  decline(): void {
    this.receiver?.decline();
  }

  cancel(): void {
    this.latest?.cancel();
  }

  setAway(isAway: boolean): void {
    this.isAway = isAway;
    this.latest?.setAway(isAway);
  }

  private get receiver(): Receiver | null {
    return this.latest instanceof Receiver ? this.latest : null;
  }

  private start(transfer: Transfer): void {
    this.latest = transfer;
    this.remember(transfer.record.id);
    transfer.start();
    if (this.isAway) {
      transfer.setAway(true);
    }
  }

  private route(session: Session, value: unknown): void {
    const message = parseTransferMessage(value);
    if (!message) {
      return;
    }
    if (message.type === 'offer') {
      this.takeOffer(session, message.transferId, message.payload);
    } else if (this.isBusy && message.transferId === this.latest?.record.id) {
      this.latest.handleMessage(message);
    } else if (message.type === 'cancel') {
      this.remember(message.transferId);
    }
  }

  private takeOffer(
    session: Session,
    transferId: string,
    offer: FileOffer,
  ): void {
    if (this.recentIds.includes(transferId)) {
      return;
    }
    if (this.isBusy) {
      this.remember(transferId);
      // Through the server only, so that it cannot overtake this device's own
      // offer: if the two offers crossed, both sides are to hear "busy".
      session.sendThroughServer({
        type: 'decline',
        transferId,
        payload: {reason: 'busy'},
      });
    } else {
      this.start(new Receiver(transferId, offer, this.contextFor(session)));
    }
  }

  private remember(transferId: string): void {
    this.recentIds = [...this.recentIds, transferId].slice(-REMEMBERED_IDS);
  }

  private contextFor(session: Session): TransferContext {
    return {
      files: this.services.files,
      crypto: this.services.crypto,
      session,
      onStateChange: status => this.events.emit('stateChange', status),
      onProgress: status => this.events.emit('progress', status),
    };
  }
}
