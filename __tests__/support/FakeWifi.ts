import {createNanoEvents} from 'nanoevents';
import {SECOND} from './clock';
import {Pipe} from './Pipe';

// As libwebrtc behaves on a cut link.
const DISCONNECTED_AFTER_MS = 6 * SECOND;
const FAILED_AFTER_MS = 16 * SECOND;

const candidateAt = address =>
  `candidate:1 1 udp 2122 ${address} 50000 typ host`;

/** WebRTC between test devices, on the fake clock. */
export class FakeWifi {
  connections = [];
  delayMs = () => 10;
  failedAfterMs = FAILED_AFTER_MS;
  isCut = false;
  frameCount = 0;

  connect(owner) {
    const connection = new FakeConnection(this, owner, this.connections.length);
    this.connections.push(connection);
    return connection;
  }

  lanesOf(owner) {
    return this.connections.filter(
      lane => lane.owner === owner && lane.connectionState !== 'closed',
    );
  }

  cut() {
    this.isCut = true;
    this.connections.forEach(connection => connection.loseContact());
  }

  restore() {
    this.isCut = false;
    this.connections.forEach(connection => connection.seekContact());
  }
}

class FakeConnection {
  connectionState = 'new';
  events = createNanoEvents();
  inbox = new Pipe(
    () => !this.wifi.isCut,
    () => this.wifi.delayMs(),
  );
  peerCandidates = [];
  silenceTimers = [];
  addEventListener = (type, listener) => this.events.on(type, listener);
  channel = {
    readyState: 'connecting',
    addEventListener: this.addEventListener,
    send: data => {
      this.wifi.frameCount += typeof data === 'string' ? 0 : 1;
      this.peer.inbox.push(() => this.peer.events.emit('message', {data}));
    },
  };

  constructor(wifi, owner, id) {
    this.wifi = wifi;
    this.owner = owner;
    this.sdp = `v=0\r\na=fingerprint:sha-256 ${id}\r\n`;
  }

  createDataChannel = () => this.channel;
  createOffer = async () => ({sdp: this.sdp});
  createAnswer = this.createOffer;

  async setLocalDescription() {
    for (const address of ['192.168.1.7', '203.0.113.7']) {
      this.events.emit('icecandidate', {
        candidate: {candidate: candidateAt(address)},
      });
    }
    this.events.emit('icecandidate', {candidate: null});
  }

  async setRemoteDescription({sdp}) {
    this.peerSdp = sdp;
    this.peer = this.wifi.connections[/sha-256 (\d+)/.exec(sdp)[1]];
  }

  async addIceCandidate({candidate}) {
    this.peerCandidates.push(candidate);
    this.seekContact();
    this.peer.seekContact();
  }

  close() {
    this.fallSilent();
    if (this.channel.readyState === 'open') {
      this.peer.inbox.push(() => this.peer.closeChannel());
    }
  }

  /** As when the app is killed: the peer hears no goodbye. */
  fallSilent() {
    this.stopSilenceTimers();
    this.connectionState = 'closed';
    this.events = createNanoEvents();
    this.channel.send = () => {};
    this.peer?.loseContact();
  }

  closeChannel() {
    this.channel.readyState = 'closed';
    this.events.emit('close');
  }

  get canConnect() {
    return (
      this.peerCandidates.length > 0 &&
      !['failed', 'closed'].includes(this.connectionState)
    );
  }

  seekContact() {
    this.inbox.flow();
    if (!this.canConnect || !this.peer.canConnect) {
      return;
    }
    this.inbox.push(() => {
      if (this.canConnect && this.peer.canConnect) {
        this.stopSilenceTimers();
        this.channel.readyState = 'open';
        this.setState('connected');
      }
    });
  }

  loseContact() {
    if (
      this.connectionState === 'connected' &&
      this.silenceTimers.length === 0
    ) {
      this.silenceTimers = [
        setTimeout(() => this.setState('disconnected'), DISCONNECTED_AFTER_MS),
        setTimeout(() => this.setState('failed'), this.wifi.failedAfterMs),
      ];
    }
  }

  stopSilenceTimers() {
    this.silenceTimers.splice(0).forEach(clearTimeout);
  }

  setState(state) {
    this.connectionState = state;
    this.events.emit('connectionstatechange');
  }
}
