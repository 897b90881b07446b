import {elapse, SECOND, settle, twoDevices, World} from '../support';

const namesNear = device =>
  device.nearby.devices.map(({displayName}) => displayName);

test('lists other devices and not the device itself', async () => {
  const {guest} = await twoDevices();
  expect(namesNear(guest)).toEqual(['Host']);
});

test('pairs on a tap', async () => {
  const {guest} = await twoDevices();
  guest.session.pairWithNearby(guest.nearby.devices[0]);
  await settle();
  expect(guest.session.peer).toMatchObject({
    displayName: 'Host',
    discoveredVia: 'nearby',
    lanAddress: '192.168.1.7',
  });
});

test("follows a device's new code", async () => {
  const {host, guest} = await twoDevices();
  host.code.regenerate();
  await settle();
  expect(guest.nearby.devices).toMatchObject([{code: host.liveCode}]);
});

test("follows a device's new name", async () => {
  const {host, guest} = await twoDevices();
  host.profile.rename('客廳的 iPad');
  expect(namesNear(guest)).toEqual(['客廳的 iPad']);
});

test('loses a device that leaves the app', async () => {
  const {host, guest} = await twoDevices();
  host.setActive(false);
  expect(namesNear(guest)).toEqual([]);
});

test('drops a device that vanished without a goodbye when it is tapped, and says so', async () => {
  const {host, guest} = await twoDevices();
  await host.kill();
  guest.session.pairWithNearby(guest.nearby.devices[0]);
  await elapse(16 * SECOND);
  expect([guest.session.problem, namesNear(guest)]).toEqual(['deviceGone', []]);
});

test('keeps one row for a device that returns at a new address', async () => {
  const {world, guest} = await twoDevices();
  const [hostRecord] = world.bonjour.records;
  world.bonjour.announce(
    {...hostRecord, name: `${hostRecord.name} (2)`},
    '192.168.1.99',
  );
  expect(guest.nearby.devices).toMatchObject([{lanAddress: '192.168.1.99'}]);
});

test('stops saying that it is searching after a few seconds', async () => {
  const device = await new World().addDevice();
  expect(device.nearby.isSearching).toBe(true);
  await elapse(5 * SECOND);
  expect(device.nearby.isSearching).toBe(false);
});

test('checks a denied permission again on return to the app', async () => {
  const device = await new World().addDevice({}, ({services}) =>
    services.discovery.isAllowed.mockResolvedValueOnce(false),
  );
  expect(device.nearby.isDenied).toBe(true);
  device.setActive(false);
  device.setActive(true);
  await settle();
  expect(device.nearby.isDenied).toBe(false);
});

test('does not take a slow answer to the permission prompt for a denial', async () => {
  const device = await new World().addDevice({}, each =>
    each.openLocalNetworkPrompt(),
  );
  await elapse(20 * SECOND);
  device.allowLocalNetwork();
  await settle();
  expect(device.nearby).toMatchObject({isDenied: false, isSearching: true});
});

test('keeps a device that came back while its old row was being tried', async () => {
  const {host, guest} = await twoDevices();
  await host.kill();
  guest.session.pairWithNearby(guest.nearby.devices[0]);
  await settle();
  await host.launch();
  await elapse(16 * SECOND);
  expect(namesNear(guest)).toEqual(['Host']);
});
