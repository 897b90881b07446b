import {screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {MIB} from '../../src/utils';
import {
  aFile,
  intercept,
  pair,
  pairedDevices,
  SECOND,
  sleep,
  transferUpTo,
} from '../support';
import {control, happen, show, tap, typeInto} from '../support/screen';

async function showSender() {
  const devices = await pairedDevices();
  await show(devices.sender);
  return devices;
}

async function reachSendConfirm() {
  const devices = await showSender();
  await happen(() => devices.sender.pick(aFile('報價單.pdf', 2.5 * MIB)));
  return devices;
}

/** A recipient that writes 1 MiB/s keeps the transfer on screen. */
async function reachProgress() {
  const devices = await showSender();
  intercept(devices.recipient.files, 'put', () => sleep(SECOND / 2));
  await happen(() => transferUpTo(devices, aFile('a.mp4', 20 * MIB), 0.1));
  return devices;
}

test.each(['報價單.pdf', 'PDF・2.5 MiB', '傳送給 Host', /^核對碼 \d{4}$/])(
  'Send confirm shows %s',
  async text => {
    await reachSendConfirm();
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test.each(['取消', '返回'])(
  '%s on Send confirm returns to Share and drops the copy',
  async action => {
    const {sender} = await reachSendConfirm();
    await tap(action);
    expect(control('選擇檔案')).toBeEnabled();
    expect(sender.files.paths).toEqual([]);
  },
);

test('a pick outlives its peer, and comes back after the next pairing', async () => {
  const {sender, recipient} = await reachSendConfirm();
  await happen(recipient.session.disconnect);
  await tap('返回');
  await happen(() => pair(sender, recipient));
  expect(screen.getByText('報價單.pdf')).toBeOnTheScreen();
});

test('one tap on Retry offers a declined file again', async () => {
  const {recipient} = await reachSendConfirm();
  await tap('傳送');
  await happen(recipient.transfer.decline);
  await tap('再試一次');
  expect(screen.getByText('等待對方接受')).toBeOnTheScreen();
});

test.each([
  '傳輸完成前，請保持 App 開啟',
  /^[\d.]+ \/ 20 MiB$/,
  /iB\/s・剩 1\d 秒$/,
])('Progress shows %s', async text => {
  await reachProgress();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('Progress says that it is reconnecting while the link is down', async () => {
  const {world} = await reachProgress();
  await happen(() => world.wifi.cut(), 8 * SECOND);
  expect(screen.getByText('連線中斷，正在重新連線…')).toBeOnTheScreen();
});

test('going back keeps the transfer running, with a way to return to it', async () => {
  await reachProgress();
  await tap('返回');
  await tap('傳輸進度');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a link that drops does not pull the user out of History', async () => {
  const {world} = await reachProgress();
  await tap('返回');
  await tap('記錄');
  await happen(() => world.wifi.cut(), 8 * SECOND);
  expect(screen.getByText('今天')).toBeOnTheScreen();
});

test("Android's back button does not leave the app during a transfer", async () => {
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    });
  const wasHandled = [];
  const pressBack = () =>
    wasHandled.push([...handlers].reverse().some(handler => handler()));

  const {sender} = await reachProgress();
  await happen(pressBack);
  await happen(pressBack);
  expect([wasHandled, sender.outcome]).toEqual([[true, true], 'transferring']);
});

describe('Text compose', () => {
  async function compose(text) {
    await showSender();
    await tap('傳送文字');
    typeInto('文字內容', text);
  }

  test('counts an emoji as one character', async () => {
    await compose('生日🎂');
    expect(screen.getByText('3 / 100,000')).toBeOnTheScreen();
  });

  test('never writes to the field or limits it, which would break Zhuyin input', async () => {
    await compose('ㄋㄧˇ');
    const {value, defaultValue, maxLength} =
      screen.getByLabelText('文字內容').props;
    expect([value, defaultValue, maxLength]).toEqual([
      undefined,
      '',
      undefined,
    ]);
  });

  test('refuses too much text and keeps it', async () => {
    await compose('字'.repeat(100_001));
    await tap('傳送');
    expect(screen.getByText('文字最多 100,000 個字元')).toBeOnTheScreen();
    expect(screen.getByText('100,001 / 100,000')).toBeOnTheScreen();
  });

  test('still has the text after leaving and coming back', async () => {
    await compose('週六十點');
    await tap('返回');
    await tap('傳送文字');
    expect(screen.getByLabelText('文字內容')).toHaveDisplayValue('週六十點');
  });
});
