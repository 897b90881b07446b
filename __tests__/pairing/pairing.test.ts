import {
  elapse,
  MINUTE,
  pair,
  pairedDevices,
  restart,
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

describe('two devices that tap each other', () => {
  async function inOrderOfId() {
    const {world, host, guest} = await twoDevices();
    const [lower, higher] = host.id < guest.id ? [host, guest] : [guest, host];
    return {world, lower, higher};
  }

  async function tapEachOther(first, second, gapMs) {
    first.session.pairWithNearby(first.nearby.devices[0]);
    await elapse(gapMs);
    second.session.pairWithNearby(second.nearby.devices[0]);
    await settle();
  }

  describe.each([
    ['lower', 'higher'],
    ['higher', 'lower'],
  ])('with the %s id first', (first, second) => {
    test.each([0, 20, 50, 80, 110, 140, 170, 200])(
      'by %i ms, end up paired over one link',
      async gapMs => {
        const devices = await inOrderOfId();
        const {world, lower, higher} = devices;
        await tapEachOther(devices[first], devices[second], gapMs);
        for (const device of [lower, higher]) {
          expect(device.session).toMatchObject({
            isLinkOpen: true,
            isRequesting: false,
            problem: null,
            checkNumber: lower.session.checkNumber,
          });
          expect(world.wifi.lanesOf(device)).toHaveLength(4);
        }
      },
    );
  });

  test("keep the lower id's request", async () => {
    const {lower, higher} = await inOrderOfId();
    await tapEachOther(higher, lower, 0);
    expect(lower.session.peer.discoveredVia).toBe('nearby');
  });

  test("pair although the lower id's request reached an app that was closed", async () => {
    const {lower, higher} = await inOrderOfId();
    await higher.kill();
    await pair(lower, higher);
    await restart(higher);
    await pair(higher, lower);
    expect([lower.sessionState, higher.sessionState]).toEqual([
      'paired',
      'paired',
    ]);
  });
});

describe('a third device', () => {
  test("is told busy when it enters a paired device's code", async () => {
    const {world, host} = await pairedDevices();
    const third = await world.addDevice({name: 'Third'});
    await pair(third, host);
    expect(third.session.problem).toBe('busy');
  });

  test('leaves the pair untouched', async () => {
    const {world, host, guest} = await pairedDevices();
    const before = [host.session, guest.session];
    await pair(await world.addDevice({name: 'Third'}), host);
    expect([host.session, guest.session]).toEqual(before);
  });

  test('is not blocked by a request whose guest has vanished', async () => {
    const {world, host, guest} = await twoDevices();
    const third = await world.addDevice({name: 'Third'});
    guest.session.pairByCode(host.liveCode);
    await elapse(70);
    await guest.kill();
    await pair(third, host);
    expect(host.peerName).toBe('Third');
  });

  test("that pairs ends the device's own waiting request, with no error", async () => {
    const {world, host, guest} = await twoDevices();
    await host.kill();
    await pair(guest, host);
    await pair(await world.addDevice({name: 'Third'}), guest);
    await elapse(20 * SECOND);
    expect([guest.peerName, guest.session.problem]).toEqual(['Third', null]);
  });

  test('may pair once the link to the old peer is down', async () => {
    const {world, host, guest} = await pairedDevices();
    await guest.kill();
    await elapse(10 * SECOND);
    await pair(await world.addDevice({name: 'Third'}), host);
    expect(host.peerName).toBe('Third');
  });
});

describe('a session', () => {
  test.each(['host', 'guest'])(
    'is replaced at once when its %s restarts and enters the code',
    async role => {
      const {host, guest} = await pairedDevices();
      const [restarted, other] =
        role === 'host' ? [host, guest] : [guest, host];
      await restart(restarted);
      await pair(restarted, other);
      expect(restarted.sessionState).toBe('paired');
      expect(other.session).toMatchObject({
        checkNumber: restarted.session.checkNumber,
        problem: null,
      });
    },
  );

  test('ends on both devices when one disconnects', async () => {
    const {host, guest} = await pairedDevices();
    guest.session.disconnect();
    await settle();
    expect(guest.session).toMatchObject({peer: null, problem: null});
    expect(host.session).toMatchObject({peer: null, problem: 'peerLeft'});
  });

  test('says disconnected while the link is down', async () => {
    const {world, host, guest} = await pairedDevices();
    world.cutNetwork();
    await elapse(10 * SECOND);
    expect([host.sessionState, guest.sessionState]).toEqual([
      'disconnected',
      'disconnected',
    ]);
  });

  test('is paired again when the network returns after minutes', async () => {
    const {world, host, guest} = await pairedDevices();
    world.cutNetwork();
    await elapse(5 * MINUTE);
    world.restoreNetwork();
    await settle();
    expect([host.sessionState, guest.sessionState]).toEqual([
      'paired',
      'paired',
    ]);
  });

  test('spends ever fewer writes on a link that stays blocked', async () => {
    const {world} = await pairedDevices();
    world.wifi.cut();
    await elapse(10 * 60 * MINUTE);
    expect(world.server.signals.length).toBeLessThan(100);
  });

  test.each(['host', 'guest'])(
    'does not wait for its next retry when its %s returns to the app',
    async role => {
      const devices = await pairedDevices();
      devices[role].setActive(false);
      devices.world.wifi.cut();
      await elapse(5 * MINUTE);
      devices.world.wifi
        .lanesOf(devices[role])
        .forEach(lane => lane.fallSilent());
      devices.world.wifi.restore();
      devices[role].setActive(true);
      await settle();
      expect(devices[role].sessionState).toBe('paired');
    },
  );

  test("shows the peer's new name", async () => {
    const {host, guest} = await pairedDevices();
    host.profile.rename('客廳的 iPad');
    await settle();
    expect(guest.peerName).toBe('客廳的 iPad');
  });

  test('ends after twelve hours', async () => {
    const {guest} = await pairedDevices();
    await elapse(12 * 60 * MINUTE);
    expect(guest.session).toMatchObject({
      peer: null,
      problem: 'sessionExpired',
    });
  });
});
