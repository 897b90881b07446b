import {browserLocalPersistence} from 'firebase/auth';
import {openFirebase} from '../../src/backend';
import {platformSchema} from '../../src/pairing/deviceCard';
import type {Services} from '../../src/services';
import {version} from '../../package.json';
import {createEmulatedBackend, emulatorSettings} from '../emulators';
import {chooseEmulatorHost} from './chooseEmulatorHost';
import {BrowserFileStore} from './standIns/BrowserFileStore';
import {camera} from './standIns/camera';
import {loadCrypto} from './standIns/crypto';
import {createDiscovery} from './standIns/discovery';
import {createPicker} from './standIns/picker';
import {createSharing} from './standIns/sharing';
import {createStorage} from './standIns/storage';
import {
  createLinks,
  foreground,
  network,
  systemTheme,
  wakeLock,
} from './standIns/system';
import {SWITCH_NAMES, switches} from './switches';

declare global {
  interface Window {
    /** Stands in for the system's file browser. */
    previewFiles?: BrowserFileStore;
  }
}

export async function createPreviewServices(
  name: string,
  address: URLSearchParams,
): Promise<Services> {
  const platform = platformSchema.catch('phone').parse(address.get('platform'));
  const emulatorHost = await chooseEmulatorHost();
  const files = new BrowserFileStore();
  window.previewFiles = files;

  switches.subscribe(state => (files.corruptsOneByte = state.corruptOneByte));
  switches.setState({camera: platform !== 'desktop'});
  for (const switchName of SWITCH_NAMES.filter(key => address.has(key))) {
    switches.setState({[switchName]: address.get(switchName) !== 'off'});
  }

  return {
    backend: createEmulatedBackend(
      openFirebase(emulatorSettings, browserLocalPersistence, name),
      emulatorHost,
    ),
    camera,
    crypto: await loadCrypto(),
    device: {
      platform,
      system: platform === 'phone' ? 'android' : 'ios',
      model: 'Browser',
      appVersion: version,
      getSystemName: async () => name,
    },
    discovery: createDiscovery(),
    files,
    foreground,
    links: createLinks(address.get('link')),
    network,
    picker: createPicker(files),
    sharing: createSharing(files),
    storage: createStorage(name),
    systemTheme,
    wakeLock,
    webRtc: {createConnection: () => new RTCPeerConnection({iceServers: []})},
  };
}
