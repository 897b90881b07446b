import {splitAtLinks} from '../../src/utils';

const linksIn = text =>
  splitAtLinks(text)
    .filter(part => part.isLink)
    .map(part => part.text);

test.each([
  ['地圖在這裡：https://example.com/map，記得看', 'https://example.com/map'],
  ['See http://example.com/a?b=1&c=2.', 'http://example.com/a?b=1&c=2'],
  ['(https://example.com/a)', 'https://example.com/a'],
  ['「https://example.com/台灣」', 'https://example.com/台灣'],
  ['https://example.com/Tea_(drink)\nnext', 'https://example.com/Tea_(drink)'],
])('finds the link in %j', (text, link) => {
  expect(linksIn(text)).toEqual([link]);
});

test.each([
  'file:///etc/passwd',
  'sidepass://pair?c=AB23',
  'tel:110',
  'https://',
])('leaves %j as plain text', text => {
  expect(linksIn(text)).toEqual([]);
});

test('loses no character', () => {
  const text = ' a https://example.com/x. b\nhttp://example.org!';
  expect(
    splitAtLinks(text)
      .map(part => part.text)
      .join(''),
  ).toBe(text);
});
