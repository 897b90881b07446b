import Zeroconf from 'react-native-zeroconf';
import type {Discovery, ServiceRecord} from '../services';
import {createQueue, ignore} from '../utils';

const SERVICE_TYPE = {type: 'sidepass', protocol: 'udp'};
/** The library's permission probe always listens on TCP. */
const PROBE_TYPE = {...SERVICE_TYPE, protocol: 'tcp'};
/** Nothing listens on it, but a service must have a port. */
const DISCARD_PORT = 9;
const IOS_POLICY_DENIED = -65570;

export function createDiscovery(): Discovery {
  const zeroconf = new Zeroconf();
  // Unpublishing rejects while a publish is still pending.
  const enqueue = createQueue();
  let publishedName: string | null = null;

  async function replaceRecord(record: ServiceRecord | null) {
    if (publishedName !== null) {
      // The system may have dropped the service along with the network.
      await zeroconf.unpublishService(publishedName).catch(ignore);
      publishedName = null;
    }
    if (record) {
      const service = await zeroconf.publishService({
        ...SERVICE_TYPE,
        ...record,
        port: DISCARD_PORT,
      });
      // The system renames a service whose name is taken.
      publishedName = service.name;
    }
  }

  return {
    async isAllowed() {
      const access = await zeroconf
        .checkLocalNetworkAccess(PROBE_TYPE)
        .catch(() => 'unknown');
      return access !== 'denied';
    },

    publish(record) {
      // Without a record, this device can still be paired in every other way.
      enqueue(() => replaceRecord(record)).catch(ignore);
    },

    browse({onFound, onLost, onDenied}) {
      const subscriptions = [
        zeroconf.subscribe('resolved', service =>
          onFound(service, service.addresses[0] ?? null),
        ),
        zeroconf.subscribe('remove', onLost),
        zeroconf.subscribe('error', ({code}) => {
          if (code === IOS_POLICY_DENIED) {
            onDenied();
          }
        }),
      ];
      zeroconf.scan(SERVICE_TYPE);
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        zeroconf.stop();
      };
    },
  };
}
