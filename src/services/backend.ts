import type {DevicePlatform} from './device';
import type {Unsubscribe} from './system';

export interface Identity {
  deviceId: string;
  secret: string;
}

/** What a peer sees of a device. */
export interface DeviceCard {
  displayName: string;
  platform: DevicePlatform;
}

export interface IssuedCode {
  code: string;
  issuedAt: string;
  expiresAt: string;
}

export interface ResolvedCode extends DeviceCard {
  deviceId: string;
  sessionId: string;
}

/** A session that another device opened with this device's code. */
export interface PairingRequest {
  sessionId: string;
  guestId: string;
}

export interface SignalMessage {
  type:
    | 'hello'
    | 'candidate'
    | 'offer'
    | 'accept'
    | 'decline'
    | 'cancel'
    | 'done';
  transferId: string | null;
  payload: object;
}

export interface StoredSignal {
  delete(): Promise<void>;
}

export interface SignalListener {
  /** Gets each of the peer's signals once, in order and unchecked. */
  onSignal(signal: unknown): void;
  onRefused(): void;
}

export interface SignalChannel {
  /** Waits while the back end is unreachable, and rejects if it refuses. */
  send(signal: SignalMessage): Promise<StoredSignal>;
  /** Stops listening. Signals that were already sent still go out. */
  close(): void;
}

/** Pairing and signalling. Its promises reject with a `BackendError`. */
export interface Backend {
  signIn(identity: Identity): Promise<void>;
  saveCard(card: DeviceCard): Promise<void>;
  createCode(): Promise<IssuedCode>;
  resolveCode(code: string, deviceId: string | null): Promise<ResolvedCode>;
  /**
   * Connects afresh, replacing any earlier watch, and resolves once the server
   * has answered. Reports each request made since the first watch once.
   */
  watchRequests(onRequest: (request: PairingRequest) => void): Promise<void>;
  openSignals(sessionId: string, listener: SignalListener): SignalChannel;
  onUnreachable(listener: () => void): Unsubscribe;
}
