import {createNanoEvents} from 'nanoevents';
import type {Backend, PairingRequest} from '../services';
import type {CodeInput} from './code';
import type {Role} from './LinkKeeper';
import {
  type PeerOrigin,
  Session,
  type SessionContext,
  type SessionEnd,
} from './Session';

export type PairingTarget = CodeInput & Omit<PeerOrigin, 'peerDeviceId'>;
export type SessionProblem = Exclude<SessionEnd, 'closed'>;

export interface PairingContext extends SessionContext {
  backend: Pick<Backend, 'openSignals' | 'resolveCode'>;
  getDeviceId(): string;
  isTransferring(): boolean;
}

interface PairingEvents {
  paired(session: Session): void;
  /** The paired session, its peer or its link has changed. */
  change(): void;
  lost(problem: SessionProblem): void;
}

/**
 * Decides which session this device is paired through. Requests run side by
 * side and count only once their link opens, so a dead one blocks nothing.
 */
export class Pairing {
  readonly events = createNanoEvents<PairingEvents>();
  session: Session | null = null;
  private readonly pending = new Set<Session>();

  constructor(private readonly context: PairingContext) {}

  /**
   * Resolves with null once paired or aborted, and rejects if the code cannot
   * be resolved. The present peer is kept until the new link opens.
   */
  async request(
    {code, deviceId, ...origin}: PairingTarget,
    abort: AbortSignal,
  ): Promise<SessionProblem | null> {
    const earlierSession = this.session;
    const host = await this.context.backend.resolveCode(code, deviceId);
    const hasPairedMeanwhile = this.session && this.session !== earlierSession;
    if (abort.aborted || hasPairedMeanwhile) {
      return null;
    }

    const session = this.start(host.sessionId, 'guest', {
      ...origin,
      peerDeviceId: host.deviceId,
    });
    abort.addEventListener('abort', () => {
      if (this.pending.has(session)) {
        session.leave();
      }
    });
    return new Promise(resolve => {
      session.events.on('newLink', () => resolve(null));
      session.events.on('end', reason => resolve(requestProblemOf(reason)));
      session.link.connect();
    });
  }

  answer({sessionId, guestId}: PairingRequest): void {
    const session = this.start(sessionId, 'host', {
      peerDeviceId: guestId,
      discoveredVia: 'code',
      lanAddress: null,
    });
    if (this.isTooBusyFor(session)) {
      session.decline('busy');
    }
  }

  isPairedWith(deviceId: string | null): boolean {
    return this.session?.origin.peerDeviceId === deviceId;
  }

  private start(sessionId: string, role: Role, origin: PeerOrigin): Session {
    const session = new Session(sessionId, role, origin, this.context);
    this.pending.add(session);
    session.events.on('newLink', () => this.adopt(session));
    session.events.on('end', reason => this.forget(session, reason));
    session.events.on('change', () => this.settleCrossedRequests());
    this.settleCrossedRequests();
    return session;
  }

  /**
   * When two devices ask each other at once, the lower guest id wins. Its
   * request must have been answered, or a dead one could beat a real one.
   */
  private settleCrossedRequests(): void {
    const askedId = this.pendingAs('guest')[0]?.peer?.peerDeviceId;
    if (askedId && this.context.getDeviceId() < askedId) {
      this.pendingAs('host')
        .filter(({origin}) => origin.peerDeviceId === askedId)
        .forEach(crossed => crossed.close());
    }
  }

  private adopt(session: Session): void {
    if (!this.pending.delete(session)) {
      return;
    }
    if (this.isTooBusyFor(session)) {
      session.decline('busy');
      return;
    }
    const replaced = this.session;
    const isSamePeer = this.isPairedWith(session.origin.peerDeviceId);
    this.session = session;
    if (isSamePeer) {
      // The peer replaces it too, and a goodbye would read as leaving.
      replaced?.close();
    } else {
      replaced?.leave();
    }
    this.pendingAs('guest').forEach(overtaken => overtaken.leave());
    session.events.on('change', () => this.events.emit('change'));
    this.events.emit('paired', session);
  }

  private forget(session: Session, reason: SessionEnd): void {
    this.pending.delete(session);
    if (session !== this.session) {
      return;
    }
    this.session = null;
    this.events.emit('change');
    if (reason !== 'closed') {
      this.events.emit('lost', reason);
    }
  }

  private isTooBusyFor({role, origin}: Session): boolean {
    if (role === 'guest') {
      return this.context.isTransferring();
    }
    const isBusy = this.session?.link.isOpen || this.context.isTransferring();
    return isBusy && !this.isPairedWith(origin.peerDeviceId);
  }

  private pendingAs(role: Role): Session[] {
    return [...this.pending].filter(session => session.role === role);
  }
}

function requestProblemOf(reason: SessionEnd): SessionProblem | null {
  if (reason === 'closed') {
    return null;
  }
  // Before a link opens, a host leaves only when its own time has run out.
  return reason === 'peerLeft' ? 'unreachable' : reason;
}
