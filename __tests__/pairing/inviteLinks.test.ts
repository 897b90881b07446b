import {formatInvite} from '../../src/pairing';
import {MIB} from '../../src/utils';
import {
  aFile,
  elapse,
  finishTransfer,
  onBothSides,
  outcomesOf,
  pairedDevices,
  restart,
  SECOND,
  settle,
  transferUpTo,
  twoDevices,
} from '../support';
import {TestDevice} from '../support/TestDevice';

async function openLink(device, url) {
  device.session.pairByLink(url);
  await settle();
}

test('a link pairs a running app', async () => {
  const {host, guest} = await twoDevices();
  await openLink(guest, host.invite);
  expect(guest.session.peer).toMatchObject({
    displayName: 'Host',
    discoveredVia: 'link',
  });
});

test('a link that launches the app pairs once it has signed in', async () => {
  const {world, host} = await twoDevices();
  const guest = new TestDevice(world, {});
  await guest.launch();
  await openLink(guest, host.invite);
  expect(guest.sessionState).toBe('paired');
});

test('the 15 s do not start while the local-network prompt is open', async () => {
  const {world, host} = await twoDevices();
  const guest = await world.addDevice({}, device =>
    device.openLocalNetworkPrompt(),
  );
  world.wifi.cut();
  guest.session.pairByLink(host.invite);
  await elapse(20 * SECOND);
  world.wifi.restore();
  guest.allowLocalNetwork();
  await settle();
  expect(guest.sessionState).toBe('paired');
});

test('an invite whose code now belongs to another device is not found', async () => {
  const {world, host, guest} = await twoDevices();
  const formerOwner = await world.addDevice();
  await openLink(
    guest,
    formatInvite({code: host.liveCode, deviceId: formerOwner.id}),
  );
  expect(guest.session.problem).toBe('codeNotFound');
});

test('a link that was cut short is called incomplete', async () => {
  const {host, guest} = await twoDevices();
  await openLink(guest, host.invite.slice(0, 30));
  expect(guest.notices.shown).toEqual({notice: 'invalidInvite'});
});

describe('a link opened while paired', () => {
  async function openThirdDevicesLink() {
    const devices = await pairedDevices();
    const third = await devices.world.addDevice({name: 'Third'});
    await openLink(devices.guest, third.invite);
    return {...devices, third};
  }

  test('asks before leaving the peer', async () => {
    const {guest} = await openThirdDevicesLink();
    expect(guest.session.switchTarget).not.toBeNull();
    expect(guest.peerName).toBe('Host');
  });

  test('changes the peer once the user agrees', async () => {
    const {host, guest} = await openThirdDevicesLink();
    guest.session.confirmSwitch();
    await settle();
    expect([guest.peerName, host.peerName]).toEqual(['Third', undefined]);
  });

  test('keeps the peer if the new pairing fails', async () => {
    const {guest, third} = await openThirdDevicesLink();
    await third.kill();
    guest.session.confirmSwitch();
    await elapse(20 * SECOND);
    expect([guest.sessionState, guest.peerName]).toEqual(['paired', 'Host']);
  });

  test("asks nothing if it is the peer's own", async () => {
    const {host, guest} = await pairedDevices();
    await openLink(guest, host.invite);
    expect(guest.session).toMatchObject({switchTarget: null, isLinkOpen: true});
  });

  test('never breaks a transfer', async () => {
    const devices = await pairedDevices();
    const third = await devices.world.addDevice({name: 'Third'});
    await transferUpTo(devices, aFile('a.mp4', 30 * MIB), 0.1);
    devices.sender.session.pairByLink(third.invite);
    devices.sender.session.confirmSwitch();
    await finishTransfer(devices);
    expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
  });

  test('never breaks a transfer that began while the question was open', async () => {
    const devices = await openThirdDevicesLink();
    await transferUpTo(devices, aFile('a.mp4', 30 * MIB), 0.1);
    devices.guest.session.confirmSwitch();
    await finishTransfer(devices);
    expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
  });
});

describe('a link tapped while the host is still in the chat app', () => {
  async function tapWhileHostIsAway(awayMs) {
    const {host, guest} = await twoDevices();
    host.setActive(false);
    host.services.backend.setReachable(false);
    guest.session.pairByLink(host.invite);
    await elapse(awayMs);
    host.services.backend.setReachable(true);
    host.setActive(true);
    await settle();
    return {host, guest};
  }

  test('pairs if the host returns in time', async () => {
    const {guest} = await tapWhileHostIsAway(10 * SECOND);
    expect(guest.sessionState).toBe('paired');
  });

  test('says that the host did not answer if it returns too late', async () => {
    const {host, guest} = await tapWhileHostIsAway(20 * SECOND);
    expect([guest.session.problem, host.sessionState]).toEqual([
      'noAnswer',
      'idle',
    ]);
  });

  test('pairs on Retry once the host is back', async () => {
    const {guest} = await tapWhileHostIsAway(20 * SECOND);
    guest.session.retry();
    await settle();
    expect(guest.sessionState).toBe('paired');
  });
});

test('a link pairs although the app has not yet noticed that an outage is over', async () => {
  const {host, guest} = await twoDevices();
  guest.services.backend.setReachable(false);
  await elapse(20 * SECOND);
  guest.services.backend.setReachable(true);
  await openLink(guest, host.invite);
  expect(guest.sessionState).toBe('paired');
});

test("a restarted peer's link pairs while the old link still looks open", async () => {
  const {host, guest} = await pairedDevices();
  await restart(host);
  await openLink(guest, host.invite);
  expect(host.sessionState).toBe('paired');
});
