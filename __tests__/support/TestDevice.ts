import {createNanoEvents} from 'nanoevents';
import {MemoryFileStore} from '../../dev/standIns/MemoryFileStore';
import {MemoryStorage} from '../../dev/standIns/MemoryStorage';
import {nodeCrypto} from '../../dev/standIns/nodeCrypto';
import {createStores, selectSessionState} from '../../src/stores';
import {newOutgoingPath} from '../../src/transfer';

/** The whole app below its screens. `device.session` is that store's state. */
export class TestDevice {
  files = new MemoryFileStore();
  storage = new MemoryStorage();
  isActive = true;
  isCovered = false;
  isAwake = false;

  constructor(
    world,
    {name = 'iPhone', platform = 'phone', system = 'ios', hasWifi = true},
  ) {
    this.world = world;
    this.hasWifi = hasWifi;
    this.hardware = {
      platform,
      system,
      model: 'iPhone 17',
      appVersion: '1.2.3',
      getSystemName: async () => name,
    };
    this.createServices();
  }

  createServices() {
    const events = createNanoEvents();
    this.events = events;
    this.services = {
      backend: this.world.server.connect(),
      camera: {
        isPresent: jest.fn(async () => true),
        getPermission: jest.fn(async () => 'askable'),
        requestPermission: jest.fn(async () => true),
        ScannerView: jest.fn(() => null),
      },
      crypto: nodeCrypto,
      device: this.hardware,
      discovery: this.world.bonjour.connect(),
      files: this.files,
      foreground: {
        isActive: () => this.isActive,
        subscribe: listener => events.on('foreground', listener),
        isCovered: () => this.isCovered,
        onUncovered: listener => events.on('uncovered', listener),
      },
      links: {
        subscribe: listener => events.on('link', listener),
        open: jest.fn(async () => {}),
        openSettings: jest.fn(),
      },
      network: {
        subscribe: listener => {
          const report = () => listener({isLocal: this.hasWifi, subnet: null});
          Promise.resolve().then(report);
          return events.on('network', report);
        },
      },
      picker: {
        pickFile: jest.fn(),
        pickMedia: jest.fn(),
        clearLeftovers: jest.fn(),
      },
      sharing: {
        shareText: jest.fn(async () => {}),
        shareFile: jest.fn(async () => {}),
        exportFile: jest.fn(async () => {}),
        copyText: jest.fn(),
      },
      storage: this.storage,
      systemTheme: {follow: jest.fn()},
      wakeLock: {setHeld: isHeld => (this.isAwake = isHeld)},
      webRtc: {createConnection: () => this.world.wifi.connect(this)},
    };
  }

  async launch() {
    this.stores = await createStores(this.services);
    for (const [name, store] of Object.entries(this.stores)) {
      Object.defineProperty(this, name, {
        get: store.getState,
        configurable: true,
      });
    }
  }

  /** The disk is copied, so that the dead app's timers cannot tidy it up. */
  async kill() {
    const {files, storage, services, world} = this;
    world.wifi.lanesOf(this).forEach(lane => lane.fallSilent());
    services.backend.isReachable = false;
    this.files = new MemoryFileStore();
    this.storage = new MemoryStorage();
    storage.items.forEach((value, key) => this.storage.items.set(key, value));
    for (const path of files.paths) {
      this.files.mount(path, await files.open(path));
    }
    this.createServices();
  }

  setActive(isActive) {
    if (isActive !== this.isActive) {
      this.isActive = isActive;
      this.events.emit('foreground', isActive);
    }
  }

  /** As on a first launch on iOS, where the check reads denied while the prompt is open. */
  openLocalNetworkPrompt() {
    this.isCovered = true;
    this.services.discovery.isAllowed.mockResolvedValueOnce(false);
  }

  allowLocalNetwork() {
    this.isCovered = false;
    this.events.emit('uncovered');
  }

  setWifi(hasWifi) {
    this.hasWifi = hasWifi;
    this.events.emit('network');
  }

  /** Makes the picker's copy of a file, and gives the picker's answer. */
  copyAsPicked({name, mimeType, bytes}) {
    const path = newOutgoingPath(this.files, name);
    this.files.mount(path, {
      size: bytes.length,
      read: async (offset, length) => bytes.subarray(offset, offset + length),
    });
    return {kind: 'picked', file: {path, name, mimeType}};
  }

  pick(file, picker = 'pickFile') {
    this.services.picker[picker].mockImplementation(async () =>
      this.copyAsPicked(file),
    );
    return this.draft[picker]();
  }

  async offer(file) {
    await this.pick(file);
    await this.draft.send();
  }

  get id() {
    return this.profile.profile.deviceId;
  }

  get liveCode() {
    return this.code.code?.code;
  }

  get invite() {
    return this.code.code.inviteUri;
  }

  get sessionState() {
    return selectSessionState(this.session);
  }

  get peerName() {
    return this.session.peer?.displayName;
  }

  get latestRecord() {
    return this.history.records[0];
  }

  /** Such as "completed" or "failed: integrity". */
  get outcome() {
    return [this.latestRecord?.state, this.latestRecord?.failureReason]
      .filter(Boolean)
      .join(': ');
  }

  get writtenBytes() {
    return this.transfer.current?.writtenBytes ?? 0;
  }

  bytesOf(receivedName) {
    return Buffer.concat(this.files.piecesOf(`/received/${receivedName}`));
  }
}
