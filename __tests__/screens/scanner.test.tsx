import {screen} from '@testing-library/react-native';
import {aFile, pair, twoDevices} from '../support';
import {happen, show, tap} from '../support/screen';

async function openScanner({isAllowed = true} = {}) {
  const devices = await twoDevices();
  const {camera} = devices.guest.services;
  camera.requestPermission.mockResolvedValue(isAllowed);
  await show(devices.guest);
  await tap('掃描 QR 碼');
  const see = (...texts) =>
    happen(() => texts.forEach(camera.ScannerView.mock.lastCall[0].onScan));
  return {...devices, camera, see};
}

const isCameraOn = camera =>
  screen.UNSAFE_queryByType(camera.ScannerView) !== null;

test('asks for no permission until the user wants to scan', async () => {
  const {guest} = await twoDevices();
  await show(guest);
  expect(guest.services.camera.requestPermission).not.toHaveBeenCalled();
});

test('closes on the first invite, and pairs', async () => {
  const {host, camera, see} = await openScanner();
  await see(host.invite);
  expect(isCameraOn(camera)).toBe(false);
  expect(screen.getByText('已配對')).toBeOnTheScreen();
});

test('makes one request however many frames show the invite', async () => {
  const {world, host, see} = await openScanner();
  await see(host.invite, host.invite, host.invite);
  expect(world.server.sessions).toHaveLength(1);
});

test('stays open with a hint for a QR code that is not an invite', async () => {
  const {camera, see} = await openScanner();
  await see('https://example.com/menu');
  expect(screen.getByText('這不是順手傳的 QR 碼')).toBeOnTheScreen();
  expect(isCameraOn(camera)).toBe(true);
});

test('turns the camera off under a transfer', async () => {
  const {host, guest, camera} = await openScanner();
  await happen(() => pair(host, guest));
  await happen(() => host.offer(aFile()));
  await tap('接受');
  expect(isCameraOn(camera)).toBe(false);
});

describe('when the permission is denied', () => {
  test('says so and offers Settings', async () => {
    const {guest} = await openScanner({isAllowed: false});
    expect(screen.getByText('沒有相機權限')).toBeOnTheScreen();
    await tap('前往系統設定');
    expect(guest.services.links.openSettings).toHaveBeenCalled();
  });

  test('falls back to manual entry', async () => {
    await openScanner({isAllowed: false});
    await tap('改為手動輸入');
    expect(screen.getByLabelText('輸入配對碼')).toBeOnTheScreen();
  });

  test('starts the camera on return from Settings', async () => {
    const {guest, camera} = await openScanner({isAllowed: false});
    await happen(() => guest.setActive(false));
    camera.getPermission.mockResolvedValue('granted');
    await happen(() => guest.setActive(true));
    expect(isCameraOn(camera)).toBe(true);
  });
});
