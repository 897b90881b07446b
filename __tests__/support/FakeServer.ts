import {createNanoEvents} from 'nanoevents';
import {BackendError} from '../../src/services';
import {MINUTE, sleep} from './clock';
import {Pipe} from './Pipe';

const ALPHABET = '3456789ABCDEFGHJKLMNPQRSTUVWXYZ2';

/** The back end on the fake clock. `backend/` tests the real one. */
export class FakeServer {
  secrets = new Map();
  cards = new Map();
  codes = new Map();
  sessions = [];
  clients = [];
  delayMs = () => 30;
  clockOffsetMs = 0;
  codeCount = 0;

  get signals() {
    return this.sessions.flatMap(session => session.signals);
  }

  connect() {
    const client = new FakeBackend(this);
    client.isReachable = !this.isDown;
    this.clients.push(client);
    return client;
  }

  setDown(isDown) {
    this.isDown = isDown;
    this.clients.forEach(client => client.setReachable(!isDown));
  }

  /** AB23 comes first. */
  nextCode() {
    const count = this.codeCount++;
    return `AB${ALPHABET.at(Math.floor(count / 32) - 1)}${
      ALPHABET[count % 32]
    }`;
  }

  addSignal(session, signal) {
    session.signals.push(signal);
    session.events.emit('signal', signal);
  }
}

class FakeBackend {
  events = createNanoEvents();
  uplink = new Pipe(
    () => this.isReachable,
    () => this.server.delayMs(),
  );
  downlink = new Pipe(
    () => this.isReachable,
    () => this.server.delayMs(),
  );

  constructor(server) {
    this.server = server;
  }

  setReachable(isReachable) {
    this.isReachable = isReachable;
    this.uplink.flow();
    this.downlink.flow();
    if (!isReachable) {
      this.events.emit('unreachable');
    }
  }

  async roundTrip() {
    await sleep(this.server.delayMs());
    if (!this.isReachable) {
      throw new BackendError('serviceUnreachable');
    }
  }

  async signIn({deviceId, secret}) {
    await this.roundTrip();
    if ((this.server.secrets.get(deviceId) ?? secret) !== secret) {
      throw new BackendError('secretMismatch');
    }
    this.server.secrets.set(deviceId, secret);
    this.deviceId = deviceId;
  }

  async saveCard(card) {
    await this.roundTrip();
    this.server.cards.set(this.deviceId, card);
  }

  async createCode() {
    await this.roundTrip();
    const now = Date.now() + this.server.clockOffsetMs;
    const code = this.server.nextCode();
    this.server.codes.set(this.deviceId, code);
    return {
      code,
      issuedAt: new Date(now).toISOString(),
      expiresAt: new Date(now + 10 * MINUTE).toISOString(),
    };
  }

  async resolveCode(code, expectedId) {
    await this.roundTrip();
    const {cards, clients, codes, sessions} = this.server;
    const hostId = [...codes.keys()].find(id => codes.get(id) === code);
    if (!hostId || (expectedId ?? hostId) !== hostId) {
      throw new BackendError('codeNotFound');
    }
    if (hostId === this.deviceId) {
      throw new BackendError('ownCode');
    }
    const request = {
      sessionId: String(sessions.length),
      guestId: this.deviceId,
    };
    sessions.push({signals: [], events: createNanoEvents()});
    const host = clients.findLast(client => client.deviceId === hostId);
    host.downlink.push(() => host.onRequest(request));
    return {
      deviceId: hostId,
      sessionId: request.sessionId,
      ...cards.get(hostId),
    };
  }

  async watchRequests(onRequest) {
    await this.roundTrip();
    this.onRequest = onRequest;
  }

  openSignals(sessionId, {onSignal}) {
    const session = this.server.sessions[sessionId];
    const deliver = signal =>
      signal.from !== this.deviceId &&
      this.downlink.push(() => onSignal(signal));
    const upload = () => new Promise(resolve => this.uplink.push(resolve));
    session.signals.forEach(deliver);

    return {
      close: session.events.on('signal', deliver),
      send: async message => {
        const signal = {...message, from: this.deviceId};
        await upload();
        this.server.addSignal(session, signal);
        return {
          async delete() {
            await upload();
            session.signals = session.signals.filter(other => other !== signal);
          },
        };
      },
    };
  }

  onUnreachable(listener) {
    return this.events.on('unreachable', listener);
  }
}
