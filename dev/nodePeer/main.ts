// The app's own session and transfer code in a Node process, on libwebrtc and
// a real disk. Its parent passes the signals, and it accepts every offer.
import wrtc from '@roamhq/wrtc';
import {basename} from 'node:path';
import {Session} from '../../src/pairing';
import type {Backend} from '../../src/services';
import {hasEnded, hashFile, Transfers} from '../../src/transfer';
import {ignore} from '../../src/utils';
import {createDiskFileStore} from '../standIns/diskFileStore';
import {nodeCrypto} from '../standIns/nodeCrypto';
import type {PeerCommand, PeerReport} from './messages';

const MEMORY_SAMPLE_MS = 10;

const [role, folder] = process.argv.slice(2) as ['host' | 'guest', string];
const services = {files: createDiskFileStore(folder), crypto: nodeCrypto};
const report = (message: PeerReport) => process.send?.(message);

const openSignals: Backend['openSignals'] = (_, {onSignal}) => {
  process.on('message', (command: PeerCommand) => {
    if (command.type === 'signal') {
      onSignal(command.signal);
    }
  });
  return {
    async send(signal) {
      report({type: 'signal', signal});
      return {delete: async () => {}};
    },
    close: ignore,
  };
};

const session = new Session(
  'direct',
  role,
  {peerDeviceId: 'peer', discoveredVia: 'code', lanAddress: null},
  {
    backend: {openSignals},
    crypto: nodeCrypto,
    webRtc: {
      createConnection: () => new wrtc.RTCPeerConnection({iceServers: []}),
    },
    getCard: () => ({displayName: 'Node', platform: 'phone'}),
    getSubnet: () => null,
  },
);
const transfers = new Transfers(services);
let pairedRss = 0;
let peakRss = 0;

async function send(path: string) {
  const sha256 = await hashFile(
    services,
    path,
    new AbortController().signal,
    ignore,
  );
  const file = await services.files.open(path);
  const offer = {
    fileName: basename(path),
    mimeType: 'application/octet-stream',
    sizeBytes: file.size,
    sha256,
  };
  transfers.send(session, offer, file);
}

session.events.on('newLink', () => {
  const {usableLanes, checkNumber} = session.link;
  pairedRss ||= process.memoryUsage.rss();
  report({
    type: 'link',
    peer: session.peer,
    laneCount: usableLanes.length,
    checkNumber,
  });
});
transfers.events.on('progress', ({writtenBytes}) =>
  report({type: 'progress', writtenBytes}),
);
transfers.events.on('stateChange', ({record}) => {
  if (record.state === 'offered' && record.direction === 'receive') {
    report({type: 'accepted'});
    transfers.accept();
  } else if (hasEnded(record.state)) {
    report({type: 'ended', record, peakGrowthBytes: peakRss - pairedRss});
  }
});
process.on('message', (command: PeerCommand) => {
  if (command.type === 'send') {
    send(command.path);
  }
});
process.on('disconnect', () => process.exit());
setInterval(
  () => (peakRss = Math.max(peakRss, process.memoryUsage.rss())),
  MEMORY_SAMPLE_MS,
);

transfers.attach(session);
if (role === 'guest') {
  session.link.connect();
}
