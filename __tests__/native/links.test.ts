import {setImmediate} from 'node:timers/promises';
import {Linking} from 'react-native';
import {createLinks} from '../../src/native/links';

const INVITE = 'sidepass://pair?c=AB23';

async function urlsSeenBy(links, launchUrl) {
  const urls = [];
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  links.subscribe(url => urls.push(url));
  await setImmediate();
  return urls;
}

test('reports the link of a cold start', async () => {
  expect(await urlsSeenBy(createLinks(), INVITE)).toEqual([INVITE]);
});

test('reports the link of a warm start, and nothing for a plain launch', async () => {
  const urls = await urlsSeenBy(createLinks(), null);
  Linking.addEventListener.mock.lastCall[1]({url: INVITE});
  expect(urls).toEqual([INVITE]);
});

test('does not repeat the launch link for a recreated activity', async () => {
  const links = createLinks();
  await urlsSeenBy(links, INVITE);
  expect(await urlsSeenBy(links, INVITE)).toEqual([]);
});
