import type {Discovery, ServiceRecord} from '../../../src/services';
import {switches} from '../switches';

type Packet =
  | {kind: 'query'}
  | {kind: 'announce' | 'goodbye'; record: ServiceRecord};

/** The devices in one browser hear each other, as if on one Wi-Fi. */
export function createDiscovery(): Discovery {
  const wifi = new BroadcastChannel('sidepass-nearby');
  const isAllowed = () => switches.getState().localNetworkPermission;
  let published: ServiceRecord | null = null;

  function broadcast(kind: 'announce' | 'goodbye') {
    if (published && isAllowed()) {
      wifi.postMessage({kind, record: published});
    }
  }

  wifi.addEventListener('message', ({data}: MessageEvent<Packet>) => {
    if (data.kind === 'query') {
      broadcast('announce');
    }
  });

  return {
    isAllowed: async () => isAllowed(),

    publish(record) {
      broadcast('goodbye');
      published = record;
      broadcast('announce');
    },

    browse({onFound, onLost}) {
      function hear({data}: MessageEvent<Packet>) {
        if (data.kind === 'announce' && isAllowed()) {
          onFound(data.record, null);
        } else if (data.kind === 'goodbye') {
          onLost(data.record.name);
        }
      }
      wifi.addEventListener('message', hear);
      wifi.postMessage({kind: 'query'});
      return () => wifi.removeEventListener('message', hear);
    },
  };
}
