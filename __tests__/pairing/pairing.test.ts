import {
  elapse,
  MINUTE,
  pair,
  pairedDevices,
  SECOND,
  settle,
  twoDevices,
} from '../support';

describe('entering a code', () => {
  test('shows each device the other as paired', async () => {
    const {host, guest} = await pairedDevices();
    expect([host.sessionState, host.peerName]).toEqual(['paired', 'Guest']);
    expect([guest.sessionState, guest.peerName]).toEqual(['paired', 'Host']);
  });

  test('gives both devices the same four-digit check number', async () => {
    const {host, guest} = await pairedDevices();
    expect(host.session.checkNumber).toMatch(/^\d{4}$/);
    expect(guest.session.checkNumber).toBe(host.session.checkNumber);
  });

  test('gives a device that copied a name another check number', async () => {
    const {world, host, guest} = await pairedDevices();
    const realNumber = guest.session.checkNumber;
    host.session.disconnect();
    await pair(await world.addDevice({name: 'Guest'}), host);
    expect(host.sessionState).toBe('paired');
    expect(host.session.checkNumber).not.toBe(realNumber);
  });

  test('opens four lanes', async () => {
    const {world, guest} = await pairedDevices();
    expect(world.wifi.lanesOf(guest)).toHaveLength(4);
  });

  test('tells the server no public address', async () => {
    const {world} = await pairedDevices();
    expect(JSON.stringify(world.server.signals)).not.toContain('203.0.113.7');
  });

  test('makes one request for a double tap', async () => {
    const {world, host, guest} = await twoDevices();
    guest.session.pairByCode(host.liveCode);
    await pair(guest, host);
    expect(world.server.sessions).toHaveLength(1);
  });

  test('says that an unknown code was not found', async () => {
    const {guest} = await twoDevices();
    await pair(guest, {liveCode: 'ZZZZ'});
    expect(guest.session.problem).toBe('codeNotFound');
  });

  test("says that a code is the device's own", async () => {
    const {guest} = await twoDevices();
    await pair(guest, guest);
    expect(guest.session.problem).toBe('ownCode');
  });

  test('pairs nobody once the request is cancelled', async () => {
    const {host, guest} = await twoDevices();
    guest.session.pairByCode(host.liveCode);
    await elapse(70);
    guest.session.cancelRequest();
    await elapse(MINUTE);
    expect([host.sessionState, guest.sessionState]).toEqual(['idle', 'idle']);
  });

  test('says unreachable when the rules refuse the listener', async () => {
    const {host, guest} = await twoDevices();
    const openSignals = jest.spyOn(guest.services.backend, 'openSignals');
    await host.kill();
    await pair(guest, host);
    openSignals.mock.lastCall[1].onRefused();
    await settle();
    expect(guest.session.problem).toBe('unreachable');
  });

  test('asks for an update when the host speaks another version', async () => {
    const {world, host, guest} = await twoDevices();
    host.services.backend.setReachable(false);
    await pair(guest, host);
    world.forgeSignal(host, {
      type: 'hello',
      transferId: null,
      payload: {version: 2},
    });
    await settle();
    expect(guest.session.problem).toBe('updateNeeded');
  });
});

describe('when Firestore works but the link is blocked', () => {
  async function requestOnBlockedWifi() {
    const devices = await twoDevices();
    devices.world.wifi.cut();
    devices.guest.session.pairByCode(devices.host.liveCode);
    return devices;
  }

  test('neither device says paired', async () => {
    const {host, guest} = await requestOnBlockedWifi();
    await elapse(14.9 * SECOND);
    expect([host.sessionState, guest.sessionState]).toEqual([
      'idle',
      'pairing',
    ]);
  });

  test('the request fails at 15 s', async () => {
    const {guest} = await requestOnBlockedWifi();
    await elapse(15.1 * SECOND);
    expect(guest.session.problem).toBe('unreachable');
  });

  test('no lane stays open afterwards', async () => {
    const {world, host, guest} = await requestOnBlockedWifi();
    await elapse(16 * SECOND);
    expect([
      ...world.wifi.lanesOf(host),
      ...world.wifi.lanesOf(guest),
    ]).toHaveLength(0);
  });

  test('a denied local-network permission is named as the cause', async () => {
    const {world, host} = await twoDevices();
    const guest = await world.addDevice({}, ({services}) =>
      services.discovery.isAllowed.mockResolvedValue(false),
    );
    world.wifi.cut();
    await pair(guest, host);
    await elapse(15 * SECOND);
    expect(guest.session.problem).toBe('localNetworkDenied');
  });
});
