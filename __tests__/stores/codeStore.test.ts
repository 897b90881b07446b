import {BackendError} from '../../src/services';
import {
  elapse,
  MINUTE,
  pair,
  pairedDevices,
  SECOND,
  settle,
  twoDevices,
  World,
} from '../support';

async function beAway(device, ms) {
  device.setActive(false);
  await elapse(ms);
  device.setActive(true);
  await settle();
}

test('keeps a code until its ten minutes are up', async () => {
  const device = await new World().addDevice();
  await elapse(9.9 * MINUTE);
  expect(device.liveCode).toBe('AB23');
});

test('renews a code at ten minutes', async () => {
  const device = await new World().addDevice();
  await elapse(10 * MINUTE);
  expect(device.liveCode).toBe('AB24');
});

test('regenerates once for a double tap', async () => {
  const device = await new World().addDevice();
  device.code.regenerate();
  device.code.regenerate();
  await settle();
  expect(device.liveCode).toBe('AB24');
});

test('keeps the code through two minutes away', async () => {
  const device = await new World().addDevice();
  await beAway(device, 2 * MINUTE);
  expect(device.liveCode).toBe('AB23');
});

test.each([2 * MINUTE + SECOND, 60 * MINUTE])(
  'issues one new code after %i ms away',
  async ms => {
    const device = await new World().addDevice();
    await beAway(device, ms);
    expect(device.liveCode).toBe('AB24');
  },
);

test.each([60, -60])(
  'shows ten minutes on a phone whose clock is %i minutes off',
  async minutes => {
    const world = new World();
    world.server.clockOffsetMs = minutes * MINUTE;
    const device = await world.addDevice();
    expect((device.code.code.renewsAt - Date.now()) / MINUTE).toBeCloseTo(
      10,
      1,
    );
  },
);

test('stays paired when the code changes', async () => {
  const {host} = await pairedDevices();
  await beAway(host, 3 * MINUTE);
  expect(host.sessionState).toBe('paired');
});

test('tells a host that the code it shared has changed', async () => {
  const device = await new World().addDevice();
  device.code.shareInvite('message');
  await beAway(device, 3 * MINUTE);
  expect(device.code.invite).toBe('outdated');
});

test('says nothing about a shared code that was used', async () => {
  const {host, guest} = await twoDevices();
  host.code.shareInvite('message');
  await pair(guest, host);
  await elapse(10 * MINUTE);
  expect(host.code.invite).toBe('none');
});

test('keeps the live code when regenerating is refused', async () => {
  const device = await new World().addDevice();
  jest
    .spyOn(device.services.backend, 'createCode')
    .mockRejectedValueOnce(new BackendError('tooManyAttempts'));
  device.code.regenerate();
  await settle();
  expect([device.liveCode, device.code.isRateLimited]).toEqual(['AB23', true]);
});
