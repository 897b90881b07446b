import fc from 'fast-check';
import {parseNearbyRecord, toNearbyRecord} from '../../src/pairing';
import {damagedValue} from '../support/junk';

const announcement = {
  deviceId: '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b',
  code: 'K7QM',
  displayName: '🎂'.repeat(32),
  platform: 'tablet',
};
const record = toNearbyRecord(announcement);

test('reads back what a device announces', () => {
  expect(parseNearbyRecord(record, '192.168.1.7')).toMatchObject({
    ...announcement,
    lanAddress: '192.168.1.7',
  });
});

test("keeps the display name out of Bonjour's 63-byte service name", () => {
  expect(record.name).toBe('sidepass-3f2b8c1e-K7QM');
});

test("ignores the library's permission probe, which has no TXT", () => {
  expect(parseNearbyRecord({name: 'rnzeroconf-1', txt: {}}, null)).toBeNull();
});

test('gives nothing or a usable device for junk', () => {
  const property = fc.property(damagedValue(record), junk => {
    const {code, displayName, platform} =
      parseNearbyRecord(junk, null) ?? announcement;
    expect(code).toMatch(/^[A-Z2-9]{4}$/);
    expect(displayName).toMatch(/^[^\p{Cc}\u202e]{1,32}$/u);
    expect(platform).toBe('tablet');
  });
  fc.assert(property, {seed: 2, numRuns: 1000});
});
