import {truncateSync} from 'node:fs';
import {MIB} from '../../src/utils';
import {db, setUpEmulators} from '../support/emulators';
import {eventually} from '../support/eventually';
import {aFile, sha256} from '../support/files';
import {
  onDisk,
  openPairedDevices,
  sendAndAccept,
  setUpPreview,
} from '../support/preview';

setUpEmulators();
setUpPreview();

async function offersOnServer() {
  const signals = await db.collectionGroup('signals').get();
  return signals.docs.filter(signal => signal.get('type') === 'offer');
}

test('check 3: an empty file shows an error, and no offer is sent', async () => {
  const {sender} = await openPairedDevices();
  await sender.pick('選擇檔案', onDisk(aFile('empty.txt', 0)));
  expect(await sender.page.getByRole('alert').innerText()).toContain(
    '無法傳送空的檔案',
  );
  expect(await offersOnServer()).toEqual([]);
});

test('check 4: a 600 MiB video shows that it exceeds 500 MiB', async () => {
  const {sender} = await openPairedDevices();
  const video = onDisk(aFile('long.mp4'));
  truncateSync(video, 600 * MIB);
  await sender.pick('照片或影片', video);
  expect(await sender.page.getByRole('alert').innerText()).toContain(
    '檔案超過 500 MiB',
  );
});

test('check 5: a declined photo shows as declined, and both histories log it', async () => {
  const {sender, recipient} = await openPairedDevices();
  await sender.offer(aFile('beach.jpg', 10_000_000), '照片或影片');
  await recipient.tap('拒絕');
  await sender.read('已拒絕');
  await sender.tap('關閉');
  expect(await sender.readHistoryRow('beach.jpg')).toMatch(
    /^傳送.*Recipient.*已拒絕$/,
  );
  expect(await recipient.readHistoryRow('beach.jpg')).toMatch(
    /^接收.*Sender.*已拒絕$/,
  );
});

test('check 6: an accepted file of 100 MiB completes, lies in the folder and is identical', async () => {
  const {sender, recipient} = await openPairedDevices();
  const file = aFile('花蓮旅行.mov', 100 * MIB);
  await sendAndAccept({sender, recipient}, file);
  await Promise.all([
    sender.read('已完成'),
    recipient.read('已通過完整性檢查'),
  ]);
  expect(await recipient.filePaths()).toEqual(['/received/花蓮旅行.mov']);
  expect(sha256((await recipient.download()).bytes)).toBe(sha256(file.bytes));
});

test('check 7: one corrupted byte fails the integrity check, and no file remains', async () => {
  const {sender, recipient} = await openPairedDevices({corruptOneByte: 'on'});
  await sendAndAccept({sender, recipient}, aFile('a.pdf', 3 * MIB));
  await Promise.all([
    recipient.read('完整性檢查失敗'),
    sender.read('完整性檢查失敗'),
  ]);
  expect(await recipient.filePaths()).toEqual([]);
  expect(await recipient.control('儲存或分享檔案').count()).toBe(0);
});

test('check 8: the text "hello" arrives as a dated .txt file', async () => {
  const {sender, recipient} = await openPairedDevices();
  await sender.tap('傳送文字');
  await sender.control('文字內容', 'textbox').fill('hello');
  await sender.tap('傳送');
  await sender.read('確認傳送');
  await sender.tap('傳送');
  await recipient.tap('接受');
  const {name, bytes} = await recipient.download();
  expect(name).toMatch(/^text-\d{8}-\d{6}\.txt$/);
  expect(bytes.toString()).toBe('hello');
});

test('the offer is gone from the server once the transfer has ended', async () => {
  const devices = await openPairedDevices();
  await sendAndAccept(devices, aFile());
  await eventually(async () => expect(await offersOnServer()).toEqual([]));
});

test('a photo shows its thumbnail before sending and after receiving', async () => {
  const {sender, recipient} = await openPairedDevices();
  const widthOfThumbnailOn = ({page}) =>
    page
      .getByAltText('圖片預覽')
      .evaluate(image => image.decode().then(() => image.naturalWidth));
  await sender.pick(
    '照片或影片',
    onDisk({name: 'shot.png', bytes: await sender.page.screenshot()}),
  );
  expect(await widthOfThumbnailOn(sender)).toBe(390);
  await sender.tap('傳送');
  await recipient.tap('接受');
  expect(await widthOfThumbnailOn(recipient)).toBe(390);
});

test('a double tap on Accept does not land on the Cancel button that replaces it', async () => {
  const {sender, recipient} = await openPairedDevices();
  await sender.offer(aFile('a.mp4', 20 * MIB));
  await recipient.control('接受').dblclick({delay: 60});
  expect((await recipient.download()).name).toBe('a.mp4');
});
