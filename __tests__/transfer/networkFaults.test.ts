import {MIB} from '../../src/utils';
import {
  aFile,
  elapse,
  finishTransfer,
  intercept,
  offerFile,
  onBothSides,
  outcomesOf,
  pairedDevices,
  SECOND,
  settle,
  sleep,
  slowDownReads,
  startTransfer,
  transferUpTo,
} from '../support';

const file = aFile('a.mp4', 20 * MIB);
const FRAMES_IN_FILE = 321;

async function halfWay() {
  const devices = await pairedDevices();
  await transferUpTo(devices, file, 0.5);
  return devices;
}

async function cutFor(devices, seconds) {
  devices.world.cutNetwork();
  await elapse(seconds * SECOND);
  devices.world.restoreNetwork();
  await finishTransfer(devices);
}

test.each([5, 10, 20, 29])(
  'completes without starting over after a cut of %i s',
  async seconds => {
    const devices = await halfWay();
    await cutFor(devices, seconds);
    expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
    expect(devices.world.wifi.frameCount).toBeLessThan(FRAMES_IN_FILE * 1.2);
  },
);

test('rebuilds a dead link that never says that it has failed', async () => {
  const devices = await halfWay();
  const {wifi} = devices.world;
  wifi.failedAfterMs = 3600 * SECOND;
  for (const lane of wifi.connections) {
    lane.channel.send = () => {};
    lane.loseContact();
  }
  await finishTransfer(devices);
  expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
});

test('resumes when the host is the sender', async () => {
  const {world, host, guest} = await pairedDevices();
  const devices = {world, sender: host, recipient: guest};
  await transferUpTo(devices, file, 0.5);
  await cutFor(devices, 20);
  expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
});

test('fails on both sides after a cut of 40 s', async () => {
  const devices = await halfWay();
  await cutFor(devices, 40);
  expect(outcomesOf(devices)).toEqual(onBothSides('failed: stalled'));
});

test('leaves no partial file after a cut of 40 s', async () => {
  const devices = await halfWay();
  await cutFor(devices, 40);
  expect(devices.recipient.files.paths).toEqual([]);
});

test.each(['sender', 'recipient'])(
  "completes when one of the %s's lanes dies",
  async side => {
    const devices = await halfWay();
    devices.world.wifi.lanesOf(devices[side])[2].closeChannel();
    await finishTransfer(devices);
    expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
  },
);

test('completes when a lane dies while the recipient verifies', async () => {
  const devices = await pairedDevices();
  slowDownReads(devices.recipient.files, 4.5 * SECOND);
  await startTransfer(devices, aFile('a.mp4', 7.5 * MIB));
  await settle();
  devices.world.wifi.lanesOf(devices.sender)[0].closeChannel();
  await finishTransfer(devices);
  expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
});

test('completes on both sides when the back end goes down', async () => {
  const devices = await halfWay();
  devices.world.server.setDown(true);
  await finishTransfer(devices);
  expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
});

test('is cancelled on both sides while the back end is down', async () => {
  const devices = await halfWay();
  devices.world.server.setDown(true);
  devices.recipient.transfer.cancel();
  await settle();
  expect(outcomesOf(devices)).toEqual(onBothSides('cancelled'));
});

test('starts once the link is back, if it was accepted while the link was down', async () => {
  const devices = await pairedDevices();
  await offerFile(devices, aFile());
  devices.world.wifi.cut();
  await elapse(20 * SECOND);
  devices.recipient.transfer.accept();
  await elapse(10 * SECOND);
  devices.world.wifi.restore();
  await finishTransfer(devices);
  expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
});

test('a verdict that was lost both ways is repeated on the rebuilt link', async () => {
  const devices = await pairedDevices();
  const {server, wifi} = devices.world;
  slowDownReads(devices.recipient.files, 2 * SECOND);
  await startTransfer(devices, aFile());
  await settle();
  wifi.cut();
  jest.spyOn(server, 'addSignal').mockImplementationOnce(() => {});
  await elapse(20 * SECOND);
  wifi.restore();
  await finishTransfer(devices);
  expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
});

test('the sender learns on the rebuilt link what was written during the cut', async () => {
  const devices = await pairedDevices();
  intercept(devices.recipient.files, 'put', () => sleep(SECOND));
  await transferUpTo(devices, file, 0.1);
  await elapse(SECOND / 2);
  await cutFor(devices, 20);
  expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
});
