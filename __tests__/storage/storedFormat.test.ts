import {World} from '../support';
import version1 from './version1.json';

const [profile, quote, backup, trip] = Object.values(version1).map(text =>
  JSON.parse(text),
);

function launchWith(items) {
  return new World().addDevice({}, ({storage}) => {
    Object.entries(items).forEach(([key, text]) =>
      storage.items.set(key, text),
    );
  });
}

test('opens a version 1 profile whole', async () => {
  const device = await launchWith(version1);
  expect(device.profile.profile).toEqual(profile.profile);
});

test('opens version 1 records whole', async () => {
  const device = await launchWith(version1);
  expect(device.history.records).toEqual([
    trip.record,
    quote.record,
    backup.record,
  ]);
});

test('opens more records than one read holds', async () => {
  const entries = Array.from({length: 450}, (_, id) => [
    `transfer:${id}`,
    JSON.stringify({...trip, record: {...trip.record, id: String(id)}}),
  ]);
  const device = await launchWith(Object.fromEntries(entries));
  expect(device.history.records).toHaveLength(450);
});

describe.each([
  ['cut short', JSON.stringify(quote).slice(0, 40)],
  ['empty', ''],
  ['of a later version', JSON.stringify({...quote, version: 2})],
  [
    'without a date',
    JSON.stringify({...quote, record: {...quote.record, startedAt: 'soon'}}),
  ],
  [
    'pointing out of the folder',
    JSON.stringify({...quote, record: {...quote.record, localFileUri: '..'}}),
  ],
])('a record that is %s', (_, text) => {
  const items = {'transfer:damaged': text, ...version1};

  test('is skipped, and loses no other', async () => {
    const device = await launchWith(items);
    expect(device.history.records).toHaveLength(3);
  });

  test('stays in storage', async () => {
    const device = await launchWith(items);
    expect(device.storage.items.get('transfer:damaged')).toBe(text);
  });
});

test('a damaged profile loses no history', async () => {
  const device = await launchWith({...version1, profile: '{'});
  expect(device.history.records).toHaveLength(3);
});
