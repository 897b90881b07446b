import type {Backend} from './backend';
import type {Camera} from './camera';
import type {Crypto} from './crypto';
import type {Device} from './device';
import type {Discovery} from './discovery';
import type {FileStore} from './fileStore';
import type {KeyValueStorage} from './keyValueStorage';
import type {Picker} from './picker';
import type {Sharing} from './sharing';
import type {Foreground, Links, Network, SystemTheme, WakeLock} from './system';
import type {WebRtc} from './webRtc';

export type * from './backend';
export type * from './camera';
export type * from './crypto';
export type * from './device';
export type * from './discovery';
export type * from './fileStore';
export type * from './keyValueStorage';
export type * from './picker';
export type * from './sharing';
export type * from './system';
export type * from './webRtc';
export * from './backendError';

/** Everything outside the app's own code. An entry point builds it. */
export interface Services {
  backend: Backend;
  camera: Camera;
  crypto: Crypto;
  device: Device;
  discovery: Discovery;
  files: FileStore;
  foreground: Foreground;
  links: Links;
  network: Network;
  picker: Picker;
  sharing: Sharing;
  storage: KeyValueStorage;
  systemTheme: SystemTheme;
  wakeLock: WakeLock;
  webRtc: WebRtc;
}
