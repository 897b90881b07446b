import type {
  DataChannel,
  PeerConnection,
  SessionDescription,
  Subnet,
} from '../services';
import {ignore} from '../utils';
import {isLocalCandidate, keepLocalCandidates} from './candidateFilter';

/** `waiting` is still connecting, or cut and able to recover by itself. */
export type LaneHealth = 'waiting' | 'open' | 'failed';

export interface LaneListener {
  onHealthChange(): void;
  onText(text: string): void;
  onBinary(data: ArrayBuffer, lane: Lane): void;
}

/** One peer connection with one data channel. */
export class Lane {
  /** The local and the remote description, as each becomes known. */
  readonly descriptions: string[] = [];
  readonly localCandidates: string[] = [];
  readonly gathered: Promise<void>;
  private readonly channel: DataChannel;
  private isClosed = false;

  constructor(
    private readonly connection: PeerConnection,
    private readonly subnet: Subnet | null,
    private readonly listener: LaneListener,
  ) {
    // Pre-negotiated, because iOS can lose an announced channel's first message.
    this.channel = connection.createDataChannel('sidepass', {
      negotiated: true,
      id: 0,
    });
    this.channel.binaryType = 'arraybuffer';
    this.channel.addEventListener('message', ({data}) => this.receive(data));
    this.channel.addEventListener('open', listener.onHealthChange);
    this.channel.addEventListener('close', listener.onHealthChange);
    connection.addEventListener(
      'connectionstatechange',
      listener.onHealthChange,
    );
    this.gathered = this.gatherCandidates();
  }

  get health(): LaneHealth {
    const {connectionState} = this.connection;
    const {readyState} = this.channel;
    if (
      this.isClosed ||
      connectionState === 'failed' ||
      readyState === 'closed'
    ) {
      return 'failed';
    }
    const isOpen = connectionState === 'connected' && readyState === 'open';
    return isOpen ? 'open' : 'waiting';
  }

  async describeSelf(type: SessionDescription['type']): Promise<string> {
    const {sdp = ''} = await (type === 'offer'
      ? this.connection.createOffer()
      : this.connection.createAnswer());
    // Gathering starts only now, so this description holds no candidate.
    await this.connection.setLocalDescription({type, sdp});
    this.descriptions.push(sdp);
    return sdp;
  }

  async describePeer({type, sdp}: SessionDescription): Promise<void> {
    this.descriptions.push(sdp);
    await this.connection.setRemoteDescription({
      type,
      sdp: keepLocalCandidates(sdp, this.subnet),
    });
  }

  addPeerCandidate(candidate: string): void {
    if (!this.isClosed && isLocalCandidate(candidate, this.subnet)) {
      // Android may reject a `.local` name and still connect by another path.
      this.connection
        .addIceCandidate({candidate, sdpMLineIndex: 0})
        .catch(ignore);
    }
  }

  /** Drops the data if the lane is down. A rebuilt link makes up for it. */
  send(data: string | ArrayBuffer): void {
    if (this.isClosed || this.channel.readyState !== 'open') {
      return;
    }
    try {
      this.channel.send(data);
    } catch {
      // The channel closed just now, and its `close` event is on the way.
    }
  }

  close(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.connection.close();
    }
  }

  private gatherCandidates(): Promise<void> {
    return new Promise(resolve => {
      this.connection.addEventListener('icecandidate', ({candidate}) => {
        if (!candidate) {
          resolve();
        } else if (isLocalCandidate(candidate.candidate, this.subnet)) {
          this.localCandidates.push(candidate.candidate);
        }
      });
    });
  }

  private receive(data: string | ArrayBuffer | null): void {
    if (this.isClosed || data === null) {
      return;
    }
    if (typeof data === 'string') {
      this.listener.onText(data);
    } else {
      this.listener.onBinary(data, this);
    }
  }
}
