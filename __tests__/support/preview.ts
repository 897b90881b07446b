import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {launchChromium} from './chromium';

let browser;
let context;
let folder;

/** Each test gets fresh installs, in a browser that runs the real screens. */
export function setUpPreview() {
  beforeAll(async () => {
    browser = await launchChromium();
    folder = mkdtempSync(join(tmpdir(), 'sidepass-'));
  });
  beforeEach(async () => {
    context = await browser.newContext({
      viewport: {width: 390, height: 844},
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    // Enough for 100 MiB on a busy computer with two cores.
    context.setDefaultTimeout(120_000);
  });
  afterEach(() => context.close());
  afterAll(async () => {
    await browser.close();
    rmSync(folder, {recursive: true});
  });
}

export function onDisk({name, bytes}) {
  const path = join(folder, name);
  writeFileSync(path, bytes);
  return path;
}

export async function openDevice(name, options = {}) {
  const page = await context.newPage();
  await page.goto(
    `${process.env.PREVIEW_URL}?${new URLSearchParams({
      device: name,
      ...options,
    })}`,
  );
  return new PreviewDevice(page);
}

export async function openPairedDevices(recipientOptions) {
  const [sender, recipient] = await Promise.all([
    openDevice('Sender'),
    openDevice('Recipient', recipientOptions),
  ]);
  await sender.enterCode(await recipient.showCode());
  await Promise.all([sender.read('已配對'), recipient.read('已配對')]);
  return {sender, recipient};
}

export async function sendAndAccept({sender, recipient}, file) {
  await sender.offer(file);
  await recipient.tap('接受');
}

class PreviewDevice {
  constructor(page) {
    this.page = page;
  }

  control(name, role = 'button') {
    return this.page.getByRole(role, {name, exact: true});
  }

  async tap(name, role) {
    // Chromium draws a tab that is behind another only once a second.
    await this.page.bringToFront();
    await this.control(name, role).click();
  }

  /** Waits until the text is on screen, and returns it. */
  read(text) {
    return this.page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .last()
      .textContent();
  }

  set(switches) {
    return this.page.evaluate(
      state => window.previewSwitches.setState(state),
      switches,
    );
  }

  filePaths() {
    return this.page.evaluate(() => window.previewFiles.paths);
  }

  async showCode() {
    await this.tap('分享我的配對碼');
    const label = await this.control(/^配對碼 /, 'img').getAttribute(
      'aria-label',
    );
    return label.replace(/配對碼| /g, '');
  }

  async enterCode(code) {
    await this.control('輸入配對碼', 'textbox').fill(code);
    await this.tap('配對');
  }

  async pick(action, path) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(action),
    ]);
    await chooser.setFiles(path);
  }

  async offer(file, action = '選擇檔案') {
    await this.pick(action, onDisk(file));
    await this.tap('傳送');
  }

  async download(action = '儲存或分享檔案') {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap(action),
    ]);
    const path = await download.path();
    return {
      name: download.suggestedFilename(),
      path,
      bytes: readFileSync(path),
    };
  }

  /** What a screen reader says of the file's row in History. */
  async readHistoryRow(fileName) {
    await this.tap('記錄', 'tab');
    return this.control(new RegExp(fileName)).getAttribute('aria-label');
  }
}
