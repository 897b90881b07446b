import {createNanoEvents} from 'nanoevents';
import type {
  Backend,
  DeviceCard,
  SignalChannel,
  SignalMessage,
  StoredSignal,
} from '../services';
import {ignore, parseJson} from '../utils';
import type {Lane} from './Lane';
import type {LinkContext} from './Link';
import {LinkKeeper, type Role} from './LinkKeeper';
import {
  type Envelope,
  type Hello,
  parseEnvelope,
  parseSessionSignal,
  PROTOCOL_VERSION,
} from './sessionSignals';

const PAIRING_LIMIT_MS = 15_000;
const SESSION_LIFETIME_MS = 12 * 60 * 60_000;

/** Each causes writes or records, and on the link no rule would limit them. */
const SERVER_ONLY_TYPES = ['hello', 'candidate', 'offer'];

export interface Peer extends DeviceCard {
  peerDeviceId: string;
  lanAddress: string | null;
  discoveredVia: 'qr' | 'link' | 'code' | 'nearby';
}

/** What is known of a peer before its `hello` arrives. */
export type PeerOrigin = Omit<Peer, keyof DeviceCard>;

export type SessionEnd =
  | 'closed'
  | 'peerLeft'
  | 'busy'
  | 'updateNeeded'
  | 'noAnswer'
  | 'unreachable'
  | 'sessionExpired';

export interface SessionContext extends LinkContext {
  backend: Pick<Backend, 'openSignals'>;
  getCard(): DeviceCard;
}

interface SessionEvents {
  /** The first link, and each rebuilt one. */
  newLink(): void;
  change(): void;
  transferMessage(message: unknown): void;
  frame(data: ArrayBuffer, lane: Lane): void;
  end(reason: SessionEnd): void;
}

/** Two devices' signals and the link between them. It outlives any one link. */
export class Session {
  readonly events = createNanoEvents<SessionEvents>();
  readonly link: LinkKeeper;
  /** Null until the peer says hello, which it does before any link opens. */
  peer: Peer | null = null;
  private readonly signals: SignalChannel;
  private readonly pairingTimer = setTimeout(
    () => this.leave(this.peer ? 'unreachable' : 'noAnswer'),
    PAIRING_LIMIT_MS,
  );
  private readonly lifetimeTimer = setTimeout(
    () => this.leave('sessionExpired'),
    SESSION_LIFETIME_MS,
  );
  /** The peer's end of the link can open first, so an offer can come early. */
  private earlyTransferMessage: Envelope | null = null;
  private isPaired = false;
  private hasEnded = false;

  constructor(
    sessionId: string,
    readonly role: Role,
    readonly origin: PeerOrigin,
    private readonly context: SessionContext,
  ) {
    this.link = new LinkKeeper(role, context, {
      onNewLink: () => this.handleNewLink(),
      onHealthChange: () => this.events.emit('change'),
      onText: text => this.receiveOverLink(text),
      onBinary: (data, lane) => this.events.emit('frame', data, lane),
      sendHello: (attempt, descriptions) =>
        this.sendHello(attempt, descriptions),
      sendCandidates: payload =>
        this.sendThroughServer({type: 'candidate', transferId: null, payload}),
    });
    this.signals = context.backend.openSignals(sessionId, {
      onSignal: signal => this.receive(parseEnvelope(signal)),
      onRefused: () => this.close('unreachable'),
    });
  }

  /** Sends through the server, for a signal that is to be deleted later. */
  store(signal: SignalMessage): Promise<StoredSignal> {
    return this.signals.send(signal);
  }

  sendThroughServer(signal: SignalMessage): void {
    if (!this.hasEnded) {
      // Firestore also refuses its own repeat of a write that did arrive.
      // A signal that was really lost ends in a time limit.
      this.signals.send(signal).catch(ignore);
    }
  }

  /** On the first lane, so that these messages keep their order. */
  sendOverLink(message: object): void {
    this.link.usableLanes[0]?.send(JSON.stringify(message));
  }

  /** Arrives while either the link or the back end works, and often twice. */
  sendBothWays(signal: SignalMessage): void {
    this.sendOverLink(signal);
    this.sendThroughServer(signal);
  }

  /** If the link is down, the next `hello` carries the name. */
  announceName(name: string): void {
    this.sendOverLink({type: 'rename', transferId: null, payload: {name}});
  }

  leave(reason: SessionEnd = 'closed'): void {
    this.sendBothWays({type: 'cancel', transferId: null, payload: {}});
    this.close(reason);
  }

  decline(reason: 'busy' | 'updateNeeded'): void {
    this.sendBothWays({type: 'decline', transferId: null, payload: {reason}});
    this.close(reason);
  }

  /** Ends the session without telling the peer. */
  close(reason: SessionEnd = 'closed'): void {
    if (this.hasEnded) {
      return;
    }
    this.hasEnded = true;
    clearTimeout(this.pairingTimer);
    clearTimeout(this.lifetimeTimer);
    this.link.close();
    this.signals.close();
    this.events.emit('end', reason);
  }

  private sendHello(attempt: number, descriptions: string[]): void {
    const {displayName, platform} = this.context.getCard();
    const payload: Hello = {
      version: PROTOCOL_VERSION,
      name: displayName,
      platform,
      attempt,
      descriptions,
    };
    this.sendThroughServer({type: 'hello', transferId: null, payload});
  }

  private receiveOverLink(text: string): void {
    const message = parseEnvelope(parseJson(text));
    if (message && !SERVER_ONLY_TYPES.includes(message.type)) {
      this.receive(message);
    }
  }

  private receive(message: Envelope | null): void {
    if (!message || this.hasEnded) {
      return;
    }
    if (message.transferId !== null) {
      return this.takeTransferMessage(message);
    }
    const signal = parseSessionSignal(message);
    switch (signal?.type) {
      case 'hello':
        return this.takeHello(signal.payload);
      case 'rename':
        return this.takeName(signal.payload.name);
      case 'otherVersion':
        return this.decline('updateNeeded');
      case 'candidate':
        return this.link.takeCandidates(signal.payload);
      case 'decline':
        return this.close(signal.payload.reason);
      case 'cancel':
        return this.close('peerLeft');
    }
  }

  private takeTransferMessage(message: Envelope): void {
    if (this.isPaired) {
      this.events.emit('transferMessage', message);
    } else {
      this.earlyTransferMessage = message;
    }
  }

  private handleNewLink(): void {
    clearTimeout(this.pairingTimer);
    this.isPaired = true;
    this.events.emit('newLink');
    this.receive(this.earlyTransferMessage);
    this.earlyTransferMessage = null;
  }

  private takeName(displayName: string): void {
    this.peer = this.peer && {...this.peer, displayName};
    this.events.emit('change');
  }

  private takeHello(hello: Hello): void {
    this.peer = {
      ...this.origin,
      displayName: hello.name,
      platform: hello.platform,
    };
    this.link.takeHello(hello);
    this.events.emit('change');
  }
}
