import {db, setUpEmulators} from '../support/emulators';
import {openDevice, openPairedDevices, setUpPreview} from '../support/preview';

setUpEmulators();
setUpPreview();

const openTwo = () => Promise.all([openDevice('Alpha'), openDevice('Bravo')]);
const checkNumbersOf = (...devices) =>
  Promise.all(devices.map(device => device.read(/^核對碼 \d{4}$/)));

function recordCallables({page}) {
  const names = [];
  page.on('request', request => {
    if (request.method() === 'POST' && request.url().includes('/asia-east1/')) {
      names.push(request.url().split('/').at(-1));
    }
  });
  return names;
}

test("check 1: B types A's code, and both show the other as paired", async () => {
  const [a, b] = await openTwo();
  await b.enterCode((await a.showCode()).toLowerCase());
  const [onA, onB] = await checkNumbersOf(a, b);
  expect(onA).toBe(onB);
  expect(await a.page.innerText('body')).toMatch(/已配對[^]*Bravo\n已加密/);
  expect(await b.page.innerText('body')).toMatch(/已配對[^]*Alpha\n已加密/);
});

test('check 2: B scans the QR code that A draws, and no image is stored', async () => {
  const [a, b] = await openTwo();
  await a.showCode();
  const photo = await a.control('配對用的 QR 碼', 'img').screenshot();
  await b.set({
    cameraPicture: `data:image/png;base64,${photo.toString('base64')}`,
  });
  await b.tap('掃描 QR 碼');
  const [onA, onB] = await checkNumbersOf(a, b);
  expect(onA).toBe(onB);
  expect(await b.filePaths()).toEqual([]);
});

test('check 11: a desktop with no camera shows manual entry and no Scan button', async () => {
  const desktop = await openDevice('Mac', {platform: 'desktop', camera: 'off'});
  await desktop.read('沒有找到其他裝置');
  expect(await desktop.control('輸入配對碼', 'textbox').isEditable()).toBe(
    true,
  );
  expect(await desktop.control('掃描 QR 碼').count()).toBe(0);
});

test('the link in a shared invite pairs an app that it launches', async () => {
  const a = await openDevice('Alpha');
  await a.showCode();
  await a.tap('分享邀請連結');
  const message = await a.page.evaluate(() => navigator.clipboard.readText());
  const b = await openDevice('Bravo', {link: /sidepass:\S+/.exec(message)[0]});
  const [onA, onB] = await checkNumbersOf(a, b);
  expect(onA).toBe(onB);
});

test('a tap on a nearby device pairs', async () => {
  const [a, b] = await openTwo();
  await b.tap('Alpha');
  const [onA, onB] = await checkNumbersOf(a, b);
  expect(onA).toBe(onB);
});

test('pairing costs one callable and four signal writes', async () => {
  const [a, b] = await openTwo();
  await a.control('Bravo').waitFor();
  const code = await a.showCode();
  const callables = recordCallables(b);
  await b.enterCode(code);
  await checkNumbersOf(a, b);
  expect(callables).toEqual(['resolveCode']);
  expect((await db.collectionGroup('signals').get()).size).toBeLessThanOrEqual(
    4,
  );
});

test('a restart keeps the sign-in', async () => {
  const a = await openDevice('Alpha');
  await a.showCode();
  const callables = recordCallables(a);
  await a.page.reload();
  await a.showCode();
  expect(callables).toEqual(['createCode']);
});

test('a third device is told busy', async () => {
  const {recipient} = await openPairedDevices();
  const third = await openDevice('Third');
  await third.enterCode(await recipient.showCode());
  expect(await third.page.getByRole('alert').innerText()).toContain(
    '對方忙碌中',
  );
});

test('disconnecting tells the peer', async () => {
  const {sender, recipient} = await openPairedDevices();
  await sender.tap('中斷連線');
  expect(await recipient.page.getByRole('alert').innerText()).toContain(
    '對方已結束配對',
  );
});
