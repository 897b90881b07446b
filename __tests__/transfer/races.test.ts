import {MIB} from '../../src/utils';
import {
  aFile,
  elapse,
  finishTransfer,
  intercept,
  MINUTE,
  offerFile,
  onBothSides,
  outcomesOf,
  pairedDevices,
  SECOND,
  settle,
  sha256,
  sleep,
  slowDownReads,
  startTransfer,
  transferFile,
  transferUpTo,
  twoDevices,
  until,
} from '../support';

test.each([
  ['cancel', 'accept'],
  ['accept', 'cancel'],
])(
  '%s crossing %s cancels both sides and closes the offer',
  async (first, second) => {
    const devices = await pairedDevices();
    const {sender, recipient} = devices;
    const actions = {
      cancel: sender.transfer.cancel,
      accept: recipient.transfer.accept,
    };
    await offerFile(devices, aFile());
    actions[first]();
    await elapse(5);
    actions[second]();
    await settle();
    expect(outcomesOf(devices)).toEqual(onBothSides('cancelled'));
    expect(recipient.transfer.incomingOffer).toBeNull();
  },
);

test('a cancel that overtakes its own offer keeps the offer off the screen', async () => {
  const {sender, recipient} = await pairedDevices();
  await sender.offer(aFile());
  sender.transfer.cancel();
  await settle();
  expect(recipient.history.records).toEqual([]);
});

describe('a sender that cancels as the recipient finishes', () => {
  async function reachNaming() {
    const devices = await pairedDevices();
    intercept(devices.recipient.files, 'move', () => sleep(2 * SECOND));
    await startTransfer(devices, aFile());
    await settle();
    return devices;
  }

  test('completes on both sides if the file is already being named', async () => {
    const devices = await reachNaming();
    devices.sender.transfer.cancel();
    await finishTransfer(devices);
    expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
  });

  test('is cancelled on both sides if it is not', async () => {
    const devices = await pairedDevices();
    slowDownReads(devices.recipient.files, 2 * SECOND);
    await startTransfer(devices, aFile());
    await settle();
    devices.sender.transfer.cancel();
    await elapse(2 * SECOND);
    expect(outcomesOf(devices)).toEqual(onBothSides('cancelled'));
  });

  test('never claims completed if the verdict is lost', async () => {
    const devices = await reachNaming();
    devices.world.cutNetwork();
    devices.sender.transfer.cancel();
    await elapse(5.1 * SECOND);
    expect(outcomesOf(devices)).toEqual(['cancelled', 'completed']);
  });
});

test('a file sent right after a cancel at 40 % is not harmed by late frames', async () => {
  const devices = await pairedDevices();
  const {world, sender, recipient} = devices;
  const second = aFile('b.mp4', 10 * MIB);
  await transferUpTo(devices, aFile('a.mp4', 20 * MIB), 0.4);
  world.wifi.lanesOf(recipient)[3].inbox.delayMs = () => 150;
  sender.transfer.cancel();
  await transferFile(devices, second);
  expect(recipient.files.paths).toEqual(['/received/b.mp4']);
  expect(sha256(recipient.bytesOf('b.mp4'))).toBe(sha256(second.bytes));
});

describe('when both sides offer at once', () => {
  async function crossOffers() {
    const devices = await pairedDevices();
    await Promise.all([
      devices.sender.offer(aFile('a.pdf')),
      devices.recipient.offer(aFile('b.pdf')),
    ]);
    await settle();
    return devices;
  }

  async function sendKeptPick(from, to) {
    from.draft.retry();
    await settle();
    to.transfer.accept();
    await settle();
  }

  test('both are told busy', async () => {
    expect(outcomesOf(await crossOffers())).toEqual(
      onBothSides('declined: busy'),
    );
  });

  test('both can retry with their pick kept', async () => {
    const {sender, recipient} = await crossOffers();
    await sendKeptPick(sender, recipient);
    await sendKeptPick(recipient, sender);
    expect([recipient.files.paths, sender.files.paths]).toEqual([
      ['/received/a.pdf'],
      ['/received/b.pdf'],
    ]);
  });
});

test('an offer that waited offline does not stay on screen after its sender gave up', async () => {
  const {world, sender, recipient} = await pairedDevices();
  world.cutNetwork();
  await sender.offer(aFile());
  await elapse(2 * MINUTE);
  world.restoreNetwork();
  await settle();
  expect([sender.outcome, recipient.transfer.incomingOffer]).toEqual([
    'failed: unreachable',
    null,
  ]);
});

test('a transfer is interrupted on both sides when the session ends', async () => {
  const devices = await pairedDevices();
  await transferUpTo(devices, aFile('a.mp4', 20 * MIB), 0.4);
  devices.recipient.session.disconnect();
  await settle();
  expect(outcomesOf(devices)).toEqual(onBothSides('failed: interrupted'));
});

test("an offer is kept if it comes before the recipient's end of the link opens", async () => {
  const {world, host, guest} = await twoDevices();
  guest.session.pairByCode(host.liveCode);
  await until(() => world.wifi.lanesOf(host).length > 0);
  world.wifi.lanesOf(host)[3].inbox.delayMs = () => 3 * SECOND;
  await settle();
  await guest.offer(aFile('a.pdf'));
  await elapse(3 * SECOND);
  expect(host.transfer.incomingOffer).toMatchObject({fileName: 'a.pdf'});
});
