import {shallow} from 'zustand/vanilla/shallow';
import {createStore} from 'zustand/vanilla';
import {type NearbyDevice, parseNearbyRecord, toNearbyRecord} from '../pairing';
import type {ServiceRecord, Services, Unsubscribe} from '../services';
import type {CodeStore} from './codeStore';
import type {ProfileStore} from './profileStore';

/** After this long an empty list says so. Browsing goes on. */
const SEARCH_MS = 5_000;

interface NearbyState {
  devices: NearbyDevice[];
  isSearching: boolean;
  isDenied: boolean;
  /** Resolves when the launch's local-network prompt, if any, is out of the way. */
  waitForPrompt(): Promise<void>;
  /** By code, so that a device that has come back with a new one stays. */
  drop(deadCode: string): void;
}

export type NearbyStore = ReturnType<typeof createNearbyStore>;

export function createNearbyStore(
  {discovery, foreground, network}: Services,
  {profile, code}: {profile: ProfileStore; code: CodeStore},
) {
  let isOnWifi = false;
  let published: ServiceRecord | null = null;
  let firstAccessCheck: Promise<void> | undefined;
  let latestAccessCheck = 0;
  let stopBrowsing: Unsubscribe | undefined;
  let searchTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<NearbyState>(() => ({
    devices: [],
    isSearching: true,
    isDenied: false,
    waitForPrompt: async () => firstAccessCheck,
    drop: deadCode => keepDevices(device => device.code !== deadCode),
  }));

  const promptClosed = new Promise<void>(foreground.onUncovered);
  const isVisible = () => isOnWifi && foreground.isActive();

  function keepDevices(shouldKeep: (device: NearbyDevice) => boolean): void {
    store.setState(({devices}) => ({devices: devices.filter(shouldKeep)}));
  }

  function addDevice(record: unknown, address: string | null) {
    const found = parseNearbyRecord(record, address);
    if (!found || found.deviceId === profile.getState().profile.deviceId) {
      return;
    }
    const others = store
      .getState()
      .devices.filter(({deviceId}) => deviceId !== found.deviceId);
    const devices = [...others, found].sort((a, b) =>
      a.displayName.localeCompare(b.displayName),
    );
    store.setState({devices, isDenied: false});
  }

  function publish(record: ServiceRecord | null) {
    if (!shallow(record?.txt, published?.txt)) {
      published = record;
      discovery.publish(record);
    }
  }

  function announce() {
    const liveCode = code.getState().code;
    if (!liveCode || !isVisible()) {
      return publish(null);
    }
    const {
      profile: {deviceId},
      getCard,
    } = profile.getState();
    publish(toNearbyRecord({...getCard(), deviceId, code: liveCode.code}));
  }

  async function checkAccess() {
    latestAccessCheck += 1;
    const thisCheck = latestAccessCheck;
    const isAllowed = await discovery.isAllowed();
    if (foreground.isCovered()) {
      // The check gives up while the prompt is open. Closing it starts another.
      await promptClosed;
    } else if (thisCheck === latestAccessCheck) {
      store.setState({isDenied: !isAllowed});
    }
  }

  function browse() {
    searchTimer = setTimeout(
      () => store.setState({isSearching: false}),
      SEARCH_MS,
    );
    stopBrowsing = discovery.browse({
      onFound: addDevice,
      onLost: name => keepDevices(device => device.serviceName !== name),
      onDenied: () => store.setState({isDenied: true}),
    });
    const accessCheck = checkAccess();
    firstAccessCheck ??= accessCheck;
  }

  // A denial is provisional, so each return to the app starts afresh.
  function restart() {
    clearTimeout(searchTimer);
    stopBrowsing?.();
    stopBrowsing = undefined;
    publish(null);
    store.setState({devices: [], isSearching: isVisible()});
    if (isVisible()) {
      browse();
      announce();
    }
  }

  network.subscribe(({isLocal}) => {
    isOnWifi = isLocal;
    restart();
  });
  foreground.subscribe(restart);
  foreground.onUncovered(restart);
  code.subscribe(announce);
  profile.subscribe(announce);

  return store;
}
