import type {Session} from '../pairing';
import type {Services} from '../services';
import {createUpdateGate} from '../utils';
import type {MessageBody, TransferMessage} from './messages';
import type {FailureReason, FileOffer, TransferRecord} from './record';
import {SpeedMeter} from './SpeedMeter';
import {
  hasEnded,
  nextState,
  TIME_LIMITS,
  type TransferEvent,
} from './stateTable';
import {Watchdog} from './Watchdog';

export interface TransferStatus {
  record: TransferRecord;
  writtenBytes: number;
  verifiedBytes: number;
  bytesPerSecond: number;
  isPeerAway: boolean;
}

export interface TransferContext extends Pick<Services, 'files' | 'crypto'> {
  session: Session;
  onStateChange(status: TransferStatus): void;
  onProgress(status: TransferStatus): void;
}

type Announcement = MessageBody<'accept' | 'decline' | 'cancel' | 'done'>;

/** What sending and receiving share: the state, its limits and its progress. */
export abstract class Transfer {
  record: TransferRecord;
  protected writtenBytes = 0;
  private verifiedBytes = 0;
  private readonly watchdog = new Watchdog(reason => this.fail(reason));
  private readonly speed = new SpeedMeter();
  private readonly mayReportProgress = createUpdateGate();
  private readonly lifetime = new AbortController();
  private lastAnnouncement: Announcement | null = null;

  constructor(
    id: string,
    direction: TransferRecord['direction'],
    protected readonly offer: FileOffer,
    protected readonly context: TransferContext,
  ) {
    this.record = {
      ...offer,
      id,
      direction,
      peerDisplayName: context.session.peer?.displayName ?? '',
      startedAt: new Date().toISOString(),
      endedAt: null,
      state: 'offered',
      failureReason: null,
      localFileUri: null,
    };
  }

  get isRunning(): boolean {
    return !hasEnded(this.record.state);
  }

  /** Fires when the transfer ends, however it ends. */
  protected get ended(): AbortSignal {
    return this.lifetime.signal;
  }

  start(): void {
    this.enterState();
  }

  abstract cancel(): void;

  fail(reason: FailureReason): void {
    this.abandon(reason);
  }

  setAway(isAway: boolean): void {
    this.watchdog.setAway('self', isAway);
    this.sendPresence();
  }

  handleMessage(message: TransferMessage): void {
    if (message.type === 'presence') {
      this.watchdog.setAway('peer', message.payload.isAway);
      this.context.onProgress(this.status);
    }
  }

  /** Repeats what the old link may have lost. */
  handleNewLink(): void {
    if (this.lastAnnouncement) {
      this.sendOverLink(this.lastAnnouncement);
    }
    this.sendPresence();
  }

  /** Returns false if the table ignores the event. */
  protected apply(
    event: TransferEvent,
    changes: Partial<TransferRecord> = {},
  ): boolean {
    const state = nextState(this.record.state, event);
    if (!state) {
      return false;
    }
    const endedAt = hasEnded(state) ? new Date().toISOString() : null;
    this.record = {...this.record, ...changes, state, endedAt};
    this.enterState();
    return true;
  }

  /** With a reason the transfer has failed; without one it is cancelled. */
  protected stop(reason: FailureReason | null): boolean {
    return this.apply(reason ? 'fail' : 'cancel', {failureReason: reason});
  }

  /** Stops, and tells the peer. */
  protected abandon(reason: FailureReason | null): void {
    if (this.stop(reason)) {
      this.announce({type: 'cancel', payload: reason ? {reason} : {}});
    }
  }

  protected announce(body: Announcement): void {
    this.lastAnnouncement = body;
    this.context.session.sendBothWays({...body, transferId: this.record.id});
  }

  protected sendOverLink(body: MessageBody): void {
    this.context.session.sendOverLink({...body, transferId: this.record.id});
  }

  protected noteBytesMoved(): void {
    this.apply('bytesMoved');
    this.watchdog.noteProgress();
  }

  protected noteWritten(offset: number): void {
    if (offset <= this.writtenBytes) {
      return;
    }
    this.writtenBytes = offset;
    this.speed.add(offset);
    this.noteBytesMoved();
    if (offset === this.offer.sizeBytes) {
      this.apply('allWritten');
    } else {
      this.reportProgress();
    }
  }

  protected noteVerified(offset: number): void {
    if (offset > this.verifiedBytes && offset <= this.writtenBytes) {
      this.verifiedBytes = offset;
      this.watchdog.noteProgress();
      this.reportProgress();
    }
  }

  private get status(): TransferStatus {
    return {
      record: this.record,
      writtenBytes: this.writtenBytes,
      verifiedBytes: this.verifiedBytes,
      bytesPerSecond: this.speed.bytesPerSecond,
      isPeerAway: this.watchdog.isAway('peer'),
    };
  }

  private enterState(): void {
    this.watchdog.watch(TIME_LIMITS[this.record.state] ?? null);
    if (!this.isRunning) {
      this.lifetime.abort();
    }
    this.context.onStateChange(this.status);
  }

  private reportProgress(): void {
    if (this.mayReportProgress()) {
      this.context.onProgress(this.status);
    }
  }

  private sendPresence(): void {
    if (this.isRunning) {
      const isAway = this.watchdog.isAway('self');
      this.sendOverLink({type: 'presence', payload: {isAway}});
    }
  }
}
