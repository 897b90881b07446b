// uuid needs `crypto.getRandomValues`, which this import installs.
import 'react-native-get-random-values';
import type {Services} from '../services';
import {camera} from './camera';
import {crypto} from './crypto';
import {readDevice} from './device';
import {createDiscovery} from './discovery';
import {createFileStore} from './fileStore';
import {foreground} from './foreground';
import {createLinks} from './links';
import {createNetwork} from './network';
import {createPicker} from './picker';
import {sharing} from './sharing';
import {storage} from './storage';
import {systemTheme} from './systemTheme';
import {wakeLock} from './wakeLock';
import {webRtc} from './webRtc';

export function createNativeServices(): Omit<Services, 'backend'> {
  const files = createFileStore();
  return {
    camera,
    crypto,
    device: readDevice(),
    discovery: createDiscovery(),
    files,
    foreground,
    links: createLinks(),
    network: createNetwork(foreground),
    picker: createPicker(files),
    sharing,
    storage,
    systemTheme,
    wakeLock,
    webRtc,
  };
}
