import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {NodePeer} from '../../dev/nodePeer/NodePeer';
import {MIB} from '../../src/utils';
import {launchChromium} from '../support/chromium';
import {noise, sha256} from '../support/files';

const bytes = noise(10 * MIB + 1);
const server = createServer((request, response) =>
  response.end(request.url === '/file' ? bytes : '<!DOCTYPE html>'),
);
let browser;
let folder;
let app;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  browser = await launchChromium();
});
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'sidepass-'));
});
afterEach(() => {
  app.stop();
  rmSync(folder, {recursive: true});
});
afterAll(async () => {
  await browser.close();
  server.close();
});

describe.each([
  ['guest', 'host'],
  ['host', 'guest'],
])(
  'a one-lane web page as %s, and the app on libwebrtc as %s',
  (webRole, appRole) => {
    async function pair() {
      const page = await browser.newPage();
      await page.goto(`http://127.0.0.1:${server.address().port}/`);
      await page.addScriptTag({path: join(__dirname, 'webPeer.js')});
      await page.exposeFunction('sendSignal', signal =>
        app.tell({type: 'signal', signal}),
      );
      app = new NodePeer(appRole, folder);
      app.on('signal', ({signal}) =>
        page.evaluate(message => window.deliver(message), signal),
      );
      const [link, webCheckNumber] = await Promise.all([
        app.next('link'),
        page.evaluate(role => window.pair(role), webRole),
      ]);
      return {page, link, webCheckNumber};
    }

    test('pair over one lane with the same check number', async () => {
      const {link, webCheckNumber} = await pair();
      expect(link).toMatchObject({
        peer: {platform: 'web'},
        laneCount: 1,
        checkNumber: webCheckNumber,
      });
    });

    test('move a file to the page', async () => {
      const {page} = await pair();
      const path = join(folder, 'a.bin');
      writeFileSync(path, bytes);
      app.tell({type: 'send', path});
      const [{record}, receivedHash] = await Promise.all([
        app.next('ended'),
        page.evaluate(() => window.receiveFile()),
      ]);
      expect([record.state, receivedHash]).toEqual([
        'completed',
        sha256(bytes),
      ]);
    });

    test('move a file to the app', async () => {
      const {page} = await pair();
      await page.evaluate(() => window.sendFile('/file', '報價單.pdf'));
      expect(sha256(readFileSync(join(folder, '報價單.pdf')))).toBe(
        sha256(bytes),
      );
    });
  },
);
