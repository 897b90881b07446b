import {
  elapse,
  MINUTE,
  pair,
  SECOND,
  settle,
  twoDevices,
  World,
} from '../support';

test('opens with no network, and says so', async () => {
  const device = await new World().addDevice({hasWifi: false});
  expect(device.connection.status).toBe('noWifi');
});

test('gets a code by itself when Wi-Fi arrives after an offline first launch', async () => {
  const device = await new World().addDevice({hasWifi: false});
  device.setWifi(true);
  await settle();
  expect([device.connection.status, device.liveCode]).toEqual([
    'online',
    'AB23',
  ]);
});

test('says that the service is unreachable on a first launch without it', async () => {
  const world = new World();
  world.server.setDown(true);
  const device = await world.addDevice();
  expect(device.connection.status).toBe('serviceDown');
});

test('notices the back end going down', async () => {
  const {world, host} = await twoDevices();
  world.server.setDown(true);
  expect(host.connection.status).toBe('serviceDown');
});

test('can pair again within ten seconds of a long outage ending', async () => {
  const {world, host, guest} = await twoDevices();
  world.server.setDown(true);
  await elapse(20 * MINUTE);
  world.server.setDown(false);
  await elapse(9 * SECOND);
  await pair(guest, host);
  expect(guest.sessionState).toBe('paired');
});

test('stays offline when Wi-Fi goes while it is connecting', async () => {
  const device = await new World().addDevice({hasWifi: false});
  device.setWifi(true);
  device.setWifi(false);
  await settle();
  expect(device.connection.status).toBe('noWifi');
});
