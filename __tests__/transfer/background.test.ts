import {MIB} from '../../src/utils';
import {
  aFile,
  elapse,
  finishTransfer,
  offerFile,
  onBothSides,
  outcomesOf,
  pairedDevices,
  SECOND,
  settle,
  transferUpTo,
} from '../support';

describe.each(['sender', 'recipient'])(
  'when the %s leaves the foreground',
  side => {
    async function suspendFor(seconds) {
      const devices = await pairedDevices();
      await transferUpTo(devices, aFile('a.mp4', 20 * MIB), 0.2);
      devices[side].setActive(false);
      await elapse(200);
      devices.world.cutNetwork();
      await elapse(seconds * SECOND);
      devices[side].setActive(true);
      return devices;
    }

    test('for 25 s, those seconds do not count as a stall', async () => {
      const devices = await suspendFor(25);
      await elapse(4 * SECOND);
      devices.world.restoreNetwork();
      await finishTransfer(devices);
      expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
    });

    test('for more than 30 s, both sides say that the app left the foreground', async () => {
      const devices = await suspendFor(31);
      await settle();
      expect(outcomesOf(devices)).toEqual(
        onBothSides('failed: leftForeground'),
      );
    });

    test("the offer's 60 s are paused", async () => {
      const devices = await pairedDevices();
      await offerFile(devices, aFile());
      await elapse(50 * SECOND);
      devices[side].setActive(false);
      await elapse(25 * SECOND);
      devices[side].setActive(true);
      await elapse(9 * SECOND);
      expect(outcomesOf(devices)).toEqual(onBothSides('offered'));
      await elapse(2 * SECOND);
      expect(outcomesOf(devices)).toEqual(onBothSides('failed: noResponse'));
    });

    test('and no timer fires there, the times are compared on return', async () => {
      const devices = await pairedDevices();
      await offerFile(devices, aFile());
      devices[side].setActive(false);
      jest.setSystemTime(Date.now() + 31 * SECOND);
      devices[side].setActive(true);
      await settle();
      expect(outcomesOf(devices)).toEqual(
        onBothSides('failed: leftForeground'),
      );
    });
  },
);

test('an offer that arrives in the background has 30 s, too', async () => {
  const devices = await pairedDevices();
  devices.recipient.setActive(false);
  await offerFile(devices, aFile());
  await elapse(31 * SECOND);
  expect(outcomesOf(devices)).toEqual(onBothSides('failed: leftForeground'));
});
