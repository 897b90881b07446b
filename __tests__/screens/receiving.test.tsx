import {screen, userEvent} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {aFile, offerFile, pair, pairedDevices, twoDevices} from '../support';
import {control, happen, show, tap} from '../support/screen';

const textFile = text => ({
  name: 'text-20270107-094107.txt',
  mimeType: 'text/plain',
  bytes: Buffer.from(text),
});

async function showOffer(file = aFile(), options = {}) {
  const devices = await pairedDevices(options);
  await show(devices.recipient);
  await happen(() => offerFile(devices, file));
  return devices;
}

async function receive(file, options) {
  const {recipient} = await showOffer(file, options);
  await tap('接受');
  return recipient.services;
}

test('announces an offer', async () => {
  await showOffer();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Guest 想傳送檔案給你',
  );
});

test('hides the screen behind an offer from screen readers', async () => {
  await showOffer();
  expect(screen.getAllByRole('button')).toEqual([
    control('拒絕'),
    control('接受'),
  ]);
});

test("shows a peer's name as plain text, whatever it holds", async () => {
  const name = '<b>&{{name}} $t(appName) $&';
  const {host, guest} = await twoDevices();
  guest.profile.rename(name);
  await pair(guest, host);
  await show(host);
  await happen(() => guest.offer(aFile()));
  expect(screen.getByText(`${name} 想傳送檔案給你`)).toBeOnTheScreen();
});

test('closes an offer that its sender cancels, and says so', async () => {
  const {sender} = await showOffer();
  await happen(sender.transfer.cancel);
  expect(screen.queryByText('接受')).toBeNull();
  expect(screen.getByText('對方的傳送要求已結束')).toBeOnTheScreen();
});

test('an accepted transfer is not left under an open sheet', async () => {
  const devices = await pairedDevices();
  await show(devices.recipient);
  await tap('分享我的配對碼');
  await happen(() => offerFile(devices, aFile()));
  await tap('接受');
  expect(screen.getByText('已完成')).toBeOnTheScreen();
});

test('announces the result', async () => {
  await receive();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '已完成',
  );
});

test('opens one share sheet for a double tap', async () => {
  const {sharing} = await receive();
  await userEvent.press(control('儲存或分享檔案'));
  await userEvent.press(control('儲存或分享檔案'));
  expect(sharing.shareFile).toHaveBeenCalledTimes(1);
});

test('also offers to export on Android', async () => {
  const {sharing} = await receive(aFile(), {system: 'android'});
  await tap('另存到其他位置');
  expect(sharing.exportFile).toHaveBeenCalledWith(
    expect.objectContaining({name: 'a.pdf'}),
  );
});

describe('received text', () => {
  test('opens a link on a tap', async () => {
    const {links} = await receive(
      textFile('地圖：https://example.com/map，謝謝'),
    );
    await tap('https://example.com/map', 'link');
    expect(links.open).toHaveBeenCalledWith('https://example.com/map');
  });

  test('has a capped preview', async () => {
    await receive(textFile('字'.repeat(100_000)));
    expect(screen.getByText(`${'字'.repeat(500)}…`)).toBeOnTheScreen();
  });

  test('is copied whole', async () => {
    const text = '字'.repeat(100_000);
    const {sharing} = await receive(textFile(text));
    await tap('複製文字');
    expect(sharing.copyText).toHaveBeenCalledWith(text);
  });

  test('does not offer half a link at the end of the preview', async () => {
    await receive(textFile(`${'字'.repeat(482)}https://example.com/map`));
    expect(screen.queryByRole('link')).toBeNull();
  });
});
