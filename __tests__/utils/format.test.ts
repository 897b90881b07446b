import {
  formatBytes,
  formatBytesOf,
  formatCountdown,
  MIB,
  percentOf,
} from '../../src/utils';

test.each([
  [5, '5 B'],
  [1536, '1.5 KiB'],
  [2_516_582, '2.4 MiB'],
  [500 * MIB, '500 MiB'],
])('shows %i bytes as %s', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});

test("shows progress in the total's unit", () => {
  expect(formatBytesOf(MIB / 2, 320 * MIB)).toBe('0.5 / 320 MiB');
});

test('shows 100 % only for everything', () => {
  expect([percentOf(9999, 10_000), percentOf(10_000, 10_000)]).toEqual([
    99, 100,
  ]);
});

test.each([
  [600_000, '10:00'],
  [61_001, '1:02'],
  [-5, '0:00'],
])('counts %i ms down as %s', (ms, text) => {
  expect(formatCountdown(ms)).toBe(text);
});
