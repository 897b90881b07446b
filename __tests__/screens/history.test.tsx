import {fireEvent, screen} from '@testing-library/react-native';
import {aFile, MINUTE, pairedDevices, transferFile, World} from '../support';
import {control, happen, show, tap, wait} from '../support/screen';

async function showHistoryAfterReceiving({corruptsOneByte = false} = {}) {
  const devices = await pairedDevices();
  const {recipient} = devices;
  recipient.files.corruptsOneByte = corruptsOneByte;
  await transferFile(devices, aFile('a.pdf'));
  recipient.draft.closeResult();
  await show(recipient);
  await tap('記錄');
  return recipient;
}

function onRow(event) {
  fireEvent(control(/a\.pdf/), event);
  return happen();
}

test('says that there are no transfers yet', async () => {
  await show(await new World().addDevice({hasWifi: false}));
  await tap('記錄');
  expect(screen.getByText('尚無傳輸記錄')).toBeOnTheScreen();
});

test('a row says its direction, name, peer, time and result', async () => {
  await showHistoryAfterReceiving();
  expect(control('接收，a.pdf，Guest・09:41，已完成')).toBeOnTheScreen();
});

test('a failed row shows its reason', async () => {
  await showHistoryAfterReceiving({corruptsOneByte: true});
  expect(screen.getByText('完整性檢查失敗')).toBeOnTheScreen();
});

test('today becomes yesterday at midnight', async () => {
  await showHistoryAfterReceiving();
  jest.setSystemTime(new Date(2027, 0, 7, 23, 58, 30));
  await wait(MINUTE);
  expect(screen.getByText('今天')).toBeOnTheScreen();
  await wait(1.5 * MINUTE);
  expect(screen.getByText('昨天')).toBeOnTheScreen();
});

test('a tap shares the file', async () => {
  const {services} = await showHistoryAfterReceiving();
  await onRow('press');
  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({path: '/received/a.pdf'}),
  );
});

test.each(['longPress', 'accessibilityAction'])(
  '%s deletes a record without a swipe',
  async event => {
    await showHistoryAfterReceiving();
    await onRow(event);
    await tap('刪除記錄');
    expect(screen.getByText('尚無傳輸記錄')).toBeOnTheScreen();
  },
);

test('keeps the file if its deletion is not confirmed', async () => {
  const {files} = await showHistoryAfterReceiving();
  await onRow('longPress');
  await tap('刪除記錄與檔案');
  await tap('取消');
  expect(files.paths).toEqual(['/received/a.pdf']);
});

test('does not offer to delete a file that has gone', async () => {
  const {files} = await showHistoryAfterReceiving();
  await files.delete('/received/a.pdf');
  await onRow('longPress');
  expect(screen.getAllByText(/^刪除/)).toEqual([screen.getByText('刪除記錄')]);
});
