import {MIB} from '../../src/utils';
import {setUpEmulators} from '../support/emulators';
import {eventually} from '../support/eventually';
import {aFile, sha256} from '../support/files';
import {
  openDevice,
  openPairedDevices,
  sendAndAccept,
  setUpPreview,
} from '../support/preview';

setUpEmulators();
setUpPreview();

const PHONE = {width: 390, height: 844};
const SIDEWAYS = {width: 844, height: 390};
const TABLET = {width: 1180, height: 820};
const DARK_THEME_TEXT = 'rgb(243, 245, 250)';

const titleColorOn = device =>
  device
    .control('順手傳', 'heading')
    .evaluate(title => getComputedStyle(title).color);

async function resizeThrough(device, sizes) {
  for (const size of sizes) {
    await device.page.setViewportSize(size);
    await device.page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

test('check 12: the app turns dark at once and stays dark after a restart', async () => {
  const device = await openDevice('Alpha');
  expect(await titleColorOn(device)).not.toBe(DARK_THEME_TEXT);
  await device.tap('設定', 'tab');
  await device.tap('深色', 'radio');
  expect(await titleColorOn(device)).toBe(DARK_THEME_TEXT);
  await device.page.reload();
  expect(await titleColorOn(device)).toBe(DARK_THEME_TEXT);
});

test.each([
  ['header', TABLET],
  ['bottom bar', PHONE],
  ['bottom bar', SIDEWAYS],
])('the tabs are in the %s at %j', async (place, size) => {
  const device = await openDevice('Alpha');
  await resizeThrough(device, [size]);
  await eventually(async () => {
    const {y} = await device.control('記錄', 'tab').boundingBox();
    expect(y < 60 ? 'header' : 'bottom bar').toBe(place);
  });
});

test('a wide window shows Share beside Progress, with the pick actions disabled', async () => {
  const {sender} = await openPairedDevices();
  await resizeThrough(sender, [TABLET]);
  await sender.offer(aFile());
  await sender.read('等待對方接受');
  expect((await sender.control('取消').boundingBox()).x).toBeGreaterThan(
    TABLET.width / 2,
  );
  expect(await sender.control('選擇檔案').isDisabled()).toBe(true);
});

test('resizing in mid-transfer loses nothing', async () => {
  const {sender, recipient} = await openPairedDevices();
  const file = aFile('a.mp4', 30 * MIB);
  await sendAndAccept({sender, recipient}, file);
  await Promise.all(
    [sender, recipient].map(device =>
      resizeThrough(device, [TABLET, SIDEWAYS, TABLET, PHONE]),
    ),
  );
  await sender.read('已通過完整性檢查');
  expect(sha256((await recipient.download()).bytes)).toBe(sha256(file.bytes));
});

test('resizing keeps a result and its Retry', async () => {
  const {sender, recipient} = await openPairedDevices();
  await sender.offer(aFile());
  await recipient.tap('拒絕');
  await sender.read('已拒絕');
  await resizeThrough(sender, [TABLET, PHONE]);
  await sender.tap('再試一次');
  expect(await recipient.page.getByRole('dialog').innerText()).toContain(
    'a.pdf',
  );
});

test('resizing in mid-sentence loses nothing', async () => {
  const {sender} = await openPairedDevices();
  await sender.tap('傳送文字');
  await sender.control('文字內容', 'textbox').fill('週六十點');
  await resizeThrough(sender, [TABLET, SIDEWAYS]);
  await sender.page.keyboard.type('在車站集合');
  expect(await sender.control('文字內容', 'textbox').inputValue()).toBe(
    '週六十點在車站集合',
  );
});
