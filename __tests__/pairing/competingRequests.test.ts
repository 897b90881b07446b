import {
  elapse,
  pair,
  pairedDevices,
  restart,
  SECOND,
  settle,
  twoDevices,
} from '../support';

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
