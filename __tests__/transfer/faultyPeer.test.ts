import {randomUUID} from 'node:crypto';
import {encodeFrame, PAYLOAD_BYTES} from '../../src/transfer/frames';
import {MIB} from '../../src/utils';
import {
  aFile,
  offerFile,
  onBothSides,
  outcomesOf,
  pairedDevices,
  settle,
  transferFile,
  transferUpTo,
} from '../support';

const offerOf = sizeBytes => ({
  type: 'offer',
  transferId: randomUUID(),
  payload: {
    fileName: 'a.bin',
    mimeType: 'text/plain',
    sizeBytes,
    sha256: 'a'.repeat(64),
  },
});

/** An offer with no app behind it, so that the test decides what follows. */
async function forgeOffer({world, sender}, sizeBytes) {
  const offer = offerOf(sizeBytes);
  world.forgeSignal(sender, offer);
  await settle();
  return offer.transferId;
}

async function sendRaw({world, sender}, data) {
  world.wifi.lanesOf(sender)[0].channel.send(data);
  await settle();
}

const frameAt = (transferId, offset, length = PAYLOAD_BYTES) =>
  encodeFrame(transferId, {offset, payload: new Uint8Array(length)});
const lastSignalOf = ({world}) => world.server.signals.at(-1);

test('a frame before accept is never written', async () => {
  const devices = await pairedDevices();
  const put = jest.spyOn(devices.recipient.files, 'put');
  await sendRaw(devices, frameAt(await forgeOffer(devices, 10), 0, 10));
  devices.recipient.transfer.accept();
  await settle();
  expect(put).not.toHaveBeenCalled();
});

test.each([
  ['past the offered size', 10, PAYLOAD_BYTES, 10],
  ['longer than the offered size', 10, 0, 11],
  ['far beyond the window', 100 * MIB, 1000 * PAYLOAD_BYTES, PAYLOAD_BYTES],
  ['off the grid', MIB, 1, PAYLOAD_BYTES],
  ['that is too short', MIB, 0, 1],
])(
  'a frame %s fails the transfer and leaves nothing',
  async (_, sizeBytes, offset, length) => {
    const devices = await pairedDevices();
    const transferId = await forgeOffer(devices, sizeBytes);
    devices.recipient.transfer.accept();
    await sendRaw(devices, frameAt(transferId, offset, length));
    expect([devices.recipient.outcome, devices.recipient.files.paths]).toEqual([
      'failed: protocolError',
      [],
    ]);
  },
);

test.each([
  [0, 'emptyFile'],
  [524_288_001, 'tooLarge'],
])(
  'the recipient refuses an offer of %i bytes without asking its user',
  async (sizeBytes, reason) => {
    const devices = await pairedDevices();
    await forgeOffer(devices, sizeBytes);
    expect(devices.recipient.transfer.incomingOffer).toBeNull();
    expect(lastSignalOf(devices)).toMatchObject({
      type: 'cancel',
      payload: {reason},
    });
  },
);

test('declines a second offer as busy', async () => {
  const devices = await pairedDevices();
  await offerFile(devices, aFile());
  const transferId = await forgeOffer(devices, 10);
  expect(lastSignalOf(devices)).toMatchObject({
    type: 'decline',
    transferId,
    payload: {reason: 'busy'},
  });
});

test('a sender does not believe `done` before it has sent everything', async () => {
  const devices = await pairedDevices();
  const {world, sender, recipient} = devices;
  await transferUpTo(devices, aFile('a.mp4', 20 * MIB), 0.1);
  world.wifi.cut();
  world.forgeSignal(recipient, {
    type: 'done',
    transferId: sender.latestRecord.id,
    payload: {},
  });
  await settle();
  expect(sender.outcome).toBe('transferring');
});

test.each([
  {type: 'offer', transferId: 'not a uuid', payload: {}},
  {
    type: 'offer',
    transferId: '0b9f6a52-1c3d-4e5f-8a6b-7c8d9e0f1a2b',
    payload: {sizeBytes: '5'},
  },
  {type: 'hello', transferId: null, payload: {}},
  {
    type: 'candidate',
    transferId: null,
    payload: {attempt: 1, candidates: ['junk']},
  },
  {type: 'explode'},
])('the malformed signal %j has no effect', async signal => {
  const devices = await pairedDevices();
  devices.world.forgeSignal(devices.sender, signal);
  await transferFile(devices, aFile());
  expect(devices.recipient.history.records).toMatchObject([
    {state: 'completed'},
  ]);
});

test.each(['', '{', 'null', null, new ArrayBuffer(3)])(
  'the link message %p has no effect',
  async data => {
    const devices = await pairedDevices();
    await offerFile(devices, aFile());
    await sendRaw(devices, data);
    devices.recipient.transfer.accept();
    await settle();
    expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
  },
);

test("a peer's public candidate is never used", async () => {
  const {world, sender, recipient} = await pairedDevices();
  const candidates = ['candidate:1 1 udp 2122 198.51.100.7 50000 typ host'];
  world.forgeSignal(sender, {
    type: 'candidate',
    transferId: null,
    payload: {attempt: 1, candidates},
  });
  await settle();
  expect(world.wifi.lanesOf(recipient)[0].peerCandidates).toEqual([
    expect.stringContaining('192.168.1.7'),
  ]);
});

test("a public candidate inside a peer's description is never used", async () => {
  const {world, sender, recipient} = await pairedDevices();
  const [hello] = world.server.signals;
  const [sdp] = hello.payload.descriptions;
  const descriptions = [
    `${sdp}a=candidate:1 1 udp 2122 198.51.100.7 50000 typ host\r\n`,
  ];
  world.forgeSignal(sender, {
    ...hello,
    payload: {...hello.payload, attempt: 9, descriptions},
  });
  await settle();
  expect(world.wifi.lanesOf(recipient).map(lane => lane.peerSdp)).toEqual([
    sdp,
  ]);
});

test('an offer over the link, where no rule applies, is ignored', async () => {
  const devices = await pairedDevices();
  await sendRaw(devices, JSON.stringify(offerOf(10)));
  expect(devices.recipient.history.records).toEqual([]);
});
