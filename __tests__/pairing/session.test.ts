import {
  elapse,
  MINUTE,
  pair,
  pairedDevices,
  restart,
  SECOND,
  settle,
} from '../support';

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
