import {MIB} from '../../src/utils';
import {
  aFile,
  acceptNextOffer,
  elapse,
  finishTransfer,
  MINUTE,
  offerFile,
  onBothSides,
  outcomesOf,
  pair,
  pairedDevices,
  SECOND,
  settle,
  slowDownReads,
  until,
} from '../support';

const ENDINGS = {
  sent: ({recipient}) => recipient.transfer.accept(),
  declined: ({recipient}) => recipient.transfer.decline(),
  cancelled: ({sender}) => sender.transfer.cancel(),
  failed: () => elapse(MINUTE),
};

async function sendUntil(ending) {
  const devices = await pairedDevices();
  await offerFile(devices, aFile());
  await ENDINGS[ending](devices);
  await finishTransfer(devices);
  return devices;
}

describe('preparing a large pick', () => {
  async function startPreparing() {
    const devices = await pairedDevices();
    slowDownReads(devices.sender.files, 10 * SECOND);
    await devices.sender.pick(aFile('a.mp4', 7.5 * MIB));
    devices.sender.draft.send();
    await elapse(45 * SECOND);
    return devices;
  }

  test('shows its progress', async () => {
    const {sender} = await startPreparing();
    expect(sender.draft).toMatchObject({
      isPreparing: true,
      hashedBytes: 3 * MIB,
    });
  });

  test('can be cancelled, and then offers nothing', async () => {
    const {sender, recipient} = await startPreparing();
    sender.draft.discard();
    await elapse(2 * MINUTE);
    expect([sender.draft.problem, recipient.history.records]).toEqual([
      null,
      [],
    ]);
  });

  test("does not use up the offer's 60 s", async () => {
    const {sender, recipient} = await startPreparing();
    await until(() => recipient.transfer.incomingOffer);
    await elapse(59 * SECOND);
    expect(sender.outcome).toBe('offered');
  });

  test('offers nothing to a device that paired in the meantime', async () => {
    const {world, sender, recipient} = await startPreparing();
    recipient.session.disconnect();
    const third = await world.addDevice();
    await pair(third, sender);
    await elapse(2 * MINUTE);
    expect([third.sessionState, third.history.records]).toEqual(['paired', []]);
  });
});

test('a file is hashed while Send confirm is open, so its offer goes out at once', async () => {
  const {sender} = await pairedDevices();
  slowDownReads(sender.files, 2 * SECOND);
  await sender.pick(aFile());
  await elapse(3 * SECOND);
  sender.draft.send();
  await settle();
  expect(sender.outcome).toBe('offered');
});

test('a pick that cannot be read says so instead of being offered', async () => {
  const {sender} = await pairedDevices();
  slowDownReads(sender.files, SECOND / 2);
  await sender.pick(aFile());
  await sender.files.delete(sender.draft.draft.path);
  sender.draft.send();
  await settle();
  expect(sender.draft).toMatchObject({draft: null, problem: 'readFailed'});
});

describe('after a send', () => {
  test.each(Object.keys(ENDINGS))(
    'that ended %s, closing the result leaves no copy',
    async ending => {
      const {sender} = await sendUntil(ending);
      sender.draft.closeResult();
      await settle();
      expect(sender.files.paths).toEqual([]);
    },
  );

  test.each(['declined', 'cancelled', 'failed'])(
    'that ended %s, Retry sends it with no second pick',
    async ending => {
      const devices = await sendUntil(ending);
      devices.sender.draft.retry();
      await acceptNextOffer(devices);
      expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
      expect(devices.sender.services.picker.pickFile).toHaveBeenCalledTimes(1);
    },
  );

  test('Retry asks again before it sends to another peer', async () => {
    const {world, sender, recipient} = await sendUntil('declined');
    recipient.session.disconnect();
    const third = await world.addDevice();
    await pair(third, sender);
    sender.draft.retry();
    await settle();
    expect([sender.draft.draft.fileName, third.transfer.incomingOffer]).toEqual(
      ['a.pdf', null],
    );
  });

  test('a new pick replaces the old copy', async () => {
    const {sender} = await sendUntil('declined');
    await sender.pick(aFile('b.pdf'));
    expect(sender.files.paths).toEqual([sender.draft.draft.path]);
  });
});
