import fc from 'fast-check';
import {formatInvite, parseInvite} from '../../src/pairing';
import {damagedText} from '../support/junk';

const invite = {code: 'K7QM', deviceId: '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b'};
const URI = `sidepass://pair?c=K7QM&d=${invite.deviceId}`;

test('writes the code and the device into the link', () => {
  expect(formatInvite(invite)).toBe(URI);
});

test.each([URI, `${URI}\n`, URI.toUpperCase(), URI.replace('pair?', 'pair/?')])(
  'reads %j',
  uri => {
    expect(parseInvite(uri)).toEqual(invite);
  },
);

test.each([
  'https://example.com',
  `https://example.com/?next=${URI}`,
  'sidepass://pair?c=K7QM',
  URI.replace('K7QM', 'K0QM'),
  URI.replace('K7QM', '%ZZ'),
  `${URI}0`,
])('rejects %j', uri => {
  expect(parseInvite(uri)).toBeNull();
});

test('accepts no junk that is not an invite in another case or spacing', () => {
  const property = fc.property(damagedText(URI), text => {
    const parsed = parseInvite(text);
    const tidied = text.trim().replace('pair/', 'pair').toLowerCase();
    expect(
      parsed === null || formatInvite(parsed).toLowerCase() === tidied,
    ).toBe(true);
  });
  fc.assert(property, {seed: 1, numRuns: 1000});
});
