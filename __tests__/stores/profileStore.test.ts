import {restart, settle, twoDevices, World} from '../support';

const nameOf = device => device.profile.profile.displayName;

test('two fresh iPhones get names that can be told apart', async () => {
  const {host, guest} = await twoDevices({name: 'iPhone'});
  const expected = [host, guest].map(
    ({id}) => `iPhone 17 ${id.slice(0, 4).toUpperCase()}`,
  );
  expect([nameOf(host), nameOf(guest)]).toEqual(expected);
});

test('keeps the identity, name and appearance across a restart', async () => {
  const device = await new World().addDevice();
  device.profile.rename('客廳的 iPad');
  device.profile.setAppearance('dark');
  const before = device.profile.profile;
  await restart(device);
  expect(device.profile.profile).toEqual(before);
});

test('keeps an identity that the server has not seen yet', async () => {
  const device = await new World().addDevice({hasWifi: false});
  const {id} = device;
  await restart(device);
  expect(device.id).toBe(id);
});

test('signs in under a new identity when its secret does not match', async () => {
  const world = new World();
  const device = await world.addDevice();
  const oldId = device.id;
  world.server.secrets.set(oldId, 'another secret');
  await restart(device);
  expect(device.id).not.toBe(oldId);
  expect(device.invite).toContain(device.id);
});

test.each([
  ['🎂'.repeat(32), '🎂'.repeat(32)],
  ['  客廳的\u3000iPad\n', '客廳的 iPad'],
  ['a\u202eb', 'ab'],
])('takes the name %j', async (typed, saved) => {
  const device = await new World().addDevice();
  expect(device.profile.rename(typed)).toBeNull();
  expect(nameOf(device)).toBe(saved);
});

test.each([
  ['   ', 'nameEmpty'],
  ['\u3000\u200b', 'nameEmpty'],
  ['🎂'.repeat(33), 'nameTooLong'],
])('refuses the name %j', async (typed, problem) => {
  const device = await new World().addDevice({name: 'Old'});
  expect(device.profile.rename(typed)).toBe(problem);
  expect(nameOf(device)).toBe('Old');
});

test('says so when a change cannot be saved', async () => {
  const device = await new World().addDevice();
  jest
    .spyOn(device.storage, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  device.profile.setAppearance('dark');
  await settle();
  expect(device.notices.shown).toEqual({notice: 'saveFailed'});
});
