import {readFileSync} from 'node:fs';
import {setUpEmulators} from '../support/emulators';
import {eventually} from '../support/eventually';
import {aFile} from '../support/files';
import {
  openDevice,
  openPairedDevices,
  sendAndAccept,
  setUpPreview,
} from '../support/preview';
import version1 from '../storage/version1.json';

setUpEmulators();
setUpPreview();

const sectionTitles = device =>
  device.control(/日/, 'heading').allTextContents();

/** Two records from the afternoon of 6 January in Taipei, and one from the evening before. */
async function reopenWithThreeRecords() {
  const device = await openDevice('Alpha');
  const system = await device.page.context().newCDPSession(device.page);
  const moveTo = timezoneId =>
    system.send('Emulation.setTimezoneOverride', {timezoneId});
  await moveTo('Asia/Taipei');
  await device.page.clock.setFixedTime('2027-03-01T04:00:00Z');
  await device.read('這台裝置');
  await device.page.evaluate(
    items =>
      items.forEach(([key, text]) =>
        localStorage.setItem(`Alpha/${key}`, text),
      ),
    Object.entries(version1),
  );
  await device.page.reload();
  await device.readHistoryRow('報價單');
  return {device, moveTo};
}

async function receiveAndOpenHistory(file) {
  const {sender, recipient} = await openPairedDevices();
  await sendAndAccept({sender, recipient}, file);
  await recipient.tap('完成');
  await recipient.tap('記錄', 'tab');
  return recipient;
}

async function swipeLeft(device, rowName) {
  const {x, y, width, height} = await device.control(rowName).boundingBox();
  const {mouse} = device.page;
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + 40, y + height / 2, {steps: 10});
  await mouse.up();
}

test('check 9: three records over two days reopen as two sections, newest first', async () => {
  const {device} = await reopenWithThreeRecords();
  expect(await sectionTitles(device)).toEqual([
    '1 月 6 日 週三',
    '1 月 5 日 週二',
  ]);
  expect(await device.page.innerText('body')).toMatch(
    /6 日[^]*花蓮旅行[^]*報價單[^]*5 日[^]*backup/,
  );
});

test('check 10: deleting a record and its file spares the exported copy', async () => {
  const file = aFile('a.pdf');
  const device = await receiveAndOpenHistory(file);
  const exported = await device.download(/a\.pdf/);
  await device.control(/a\.pdf/).click({delay: 800});
  await device.tap('刪除記錄與檔案');
  await device.tap('刪除');
  await device.read('尚無傳輸記錄');
  expect(await device.filePaths()).toEqual([]);
  expect(readFileSync(exported.path)).toEqual(file.bytes);
});

test('the sections follow a change of time zone', async () => {
  const {device, moveTo} = await reopenWithThreeRecords();
  await device.set({foreground: false});
  await moveTo('America/Los_Angeles');
  await device.page.clock.setFixedTime('2027-03-02T04:00:00Z');
  await device.set({foreground: true});
  await eventually(async () =>
    expect(await sectionTitles(device)).toEqual(['1 月 5 日 週二']),
  );
});

test('a swipe deletes the record alone', async () => {
  const device = await receiveAndOpenHistory(aFile('a.pdf'));
  await swipeLeft(device, /a\.pdf/);
  await device.tap('刪除記錄');
  await device.read('尚無傳輸記錄');
  expect(await device.filePaths()).toEqual(['/received/a.pdf']);
});

test('a swipe deletes the record with its file', async () => {
  const device = await receiveAndOpenHistory(aFile('a.pdf'));
  await swipeLeft(device, /a\.pdf/);
  await device.tap('刪除記錄與檔案');
  await device.tap('刪除');
  await device.read('尚無傳輸記錄');
  expect(await device.filePaths()).toEqual([]);
});
