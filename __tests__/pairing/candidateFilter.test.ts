import {
  isLocalCandidate,
  keepLocalCandidates,
} from '../../src/pairing/candidateFilter';

const at = address =>
  `candidate:842163049 1 udp 2122260223 ${address} 54400 typ host generation 0`;
const campus = {address: '203.0.113.20', mask: '255.255.255.0'};

test.each([
  '10.1.2.3',
  '172.16.0.1',
  '192.168.1.7',
  '169.254.3.4',
  'fe80::1',
  'fd12:3456::1',
  '1f4712db-ea17-4bcf-a596-105139dfd8bf.local',
])('lets %s through', address => {
  expect(isLocalCandidate(at(address), null)).toBe(true);
});

test.each([
  '203.0.113.7',
  '172.32.0.1',
  '100.64.0.1',
  '127.0.0.1',
  '012.1.2.3',
  '2001:db8::1',
  '::ffff:203.0.113.7',
  'example.com',
  'a.local.example.com',
  '10.1.2.3.example.com',
])('holds %s back', address => {
  expect(isLocalCandidate(at(address), null)).toBe(false);
});

test("lets a public address in the device's own subnet through", () => {
  expect(isLocalCandidate(at('203.0.113.7'), campus)).toBe(true);
});

test('holds a public address in another subnet back', () => {
  expect(isLocalCandidate(at('198.51.100.7'), campus)).toBe(false);
});

test('does not take an unknown mask for the whole internet', () => {
  expect(
    isLocalCandidate(at('198.51.100.7'), {...campus, mask: '0.0.0.0'}),
  ).toBe(false);
});

test('holds back a second candidate that hides behind a local one', () => {
  expect(
    isLocalCandidate(`${at('10.1.2.3')}\r\na=${at('203.0.113.7')}`, null),
  ).toBe(false);
});

test('removes only the far candidates from a description', () => {
  const local = `v=0\r\na=${at('10.1.2.3')}\r\n`;
  const description = `${local}a=${at('203.0.113.7')}\r\na=mid:0\r\n`;
  expect(keepLocalCandidates(description, null)).toBe(`${local}a=mid:0\r\n`);
});
