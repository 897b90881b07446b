import fc from 'fast-check';
import {hasEnded} from '../../src/transfer';
import {aFile, elapse, MINUTE, pairedDevices, SECOND, sha256} from '../support';

const FILES = [
  aFile('small.bin', 10),
  aFile('medium.bin', 200_000),
  aFile('large.bin', 1_300_000),
];

const STEPS = {
  offer: ({device, file}) => device.offer(file),
  accept: ({other}) => other.transfer.accept(),
  decline: ({other}) => other.transfer.decline(),
  cancel: ({device}) => device.transfer.cancel(),
  leave: ({device}) => device.setActive(false),
  comeBack: ({device}) => device.setActive(true),
  cutWifi: ({world}) => world.wifi.cut(),
  cutServer: ({device}) => device.services.backend.setReachable(false),
  restore: ({world}) => world.restoreNetwork(),
  killLane: ({world, device, choice}) =>
    world.wifi.lanesOf(device)[choice % 4]?.closeChannel(),
  repeatSignal({world, choice}) {
    const [session] = world.server.sessions;
    world.server.addSignal(
      session,
      session.signals.at(-1 - (choice % session.signals.length)),
    );
  },
  async offerAndAccept({device, other, file}) {
    await device.offer(file);
    await elapse(5 * SECOND, () => other.transfer.incomingOffer);
    other.transfer.accept();
  },
};

const anyStep = fc.record({
  name: fc.oneof(
    fc.constantFrom(...Object.keys(STEPS)),
    fc.constantFrom(...Object.keys(STEPS), 'restore'),
    fc.constant('offerAndAccept'),
  ),
  byHost: fc.boolean(),
  choice: fc.nat(11),
  pauseMs: fc.oneof(
    {arbitrary: fc.nat(150), weight: 4},
    fc.nat(3 * SECOND),
    fc.nat(70 * SECOND),
  ),
});
const anyDelays = fc.array(fc.oneof(fc.nat(20), fc.nat(400)), {minLength: 1});
const anySchedule = fc.record({
  steps: fc.array(anyStep, {minLength: 3, maxLength: 14, size: 'max'}),
  wifiDelays: anyDelays,
  serverDelays: anyDelays,
});

function cycleThrough(values) {
  let next = 0;
  return () => values[next++ % values.length];
}

async function play({steps, wifiDelays, serverDelays}) {
  const {world, host, guest} = await pairedDevices();
  await elapse(10 * SECOND);
  const idleTimerCount = jest.getTimerCount();
  world.wifi.delayMs = cycleThrough(wifiDelays);
  world.server.delayMs = cycleThrough(serverDelays);

  for (const {name, byHost, choice, pauseMs} of steps) {
    const [device, other] = byHost ? [host, guest] : [guest, host];
    await STEPS[name]({
      world,
      device,
      other,
      choice,
      file: FILES[choice % FILES.length],
    });
    await elapse(pauseMs);
  }
  world.restoreNetwork();
  [host, guest].forEach(device => device.setActive(true));
  await elapse(2 * MINUTE);
  return {host, guest, idleTimerCount};
}

function expectSoundEnd(device, peer) {
  const completedBy = ({history}, direction) =>
    history.records.filter(
      record => record.direction === direction && record.state === 'completed',
    );
  const received = completedBy(device, 'receive');

  expect(device.history.records.filter(({state}) => !hasEnded(state))).toEqual(
    [],
  );
  for (const {localFileUri, sizeBytes} of received) {
    const original = FILES.find(({bytes}) => bytes.length === sizeBytes);
    expect(sha256(device.bytesOf(localFileUri))).toBe(sha256(original.bytes));
  }
  expect(received.map(({id}) => id)).toEqual(
    expect.arrayContaining(completedBy(peer, 'send').map(({id}) => id)),
  );
  expect(
    device.files.paths.filter(path => path.startsWith('/received/')),
  ).toHaveLength(received.length);
  expect([
    device.isAwake,
    device.transfer.incomingOffer,
    device.sessionState,
  ]).toEqual([false, null, 'paired']);
}

test('any schedule of actions and faults ends soundly and leaves nothing behind', async () => {
  const outcomesSeen = new Set();
  const property = fc.asyncProperty(anySchedule, async schedule => {
    const {host, guest, idleTimerCount} = await play(schedule);
    expectSoundEnd(host, guest);
    expectSoundEnd(guest, host);
    expect(jest.getTimerCount()).toBe(idleTimerCount);
    host.history.records.forEach(record =>
      outcomesSeen.add(record.failureReason ?? record.state),
    );
  });
  await fc.assert(property, {seed: 7, numRuns: 1000});

  // Otherwise the schedules would be too tame to prove anything.
  expect([...outcomesSeen].sort()).toEqual([
    'busy',
    'cancelled',
    'completed',
    'declined',
    'leftForeground',
    'noResponse',
    'stalled',
    'unreachable',
  ]);
});
