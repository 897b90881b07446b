import {groupByDay} from '../../src/utils';

const at = (...localTime) => ({
  startedAt: new Date(...localTime).toISOString(),
});

test('starts a new section exactly at local midnight', () => {
  const [noon, midnight, justBefore] = [
    at(2027, 0, 1, 12),
    at(2027, 0, 1),
    at(2026, 11, 31, 23, 59, 59, 999),
  ];
  expect(groupByDay([noon, midnight, justBefore])).toEqual([
    {day: '2027-01-01', data: [noon, midnight]},
    {day: '2026-12-31', data: [justBefore]},
  ]);
});

test('gives no section for no records', () => {
  expect(groupByDay([])).toEqual([]);
});
