import {sweep} from '../../functions/src/sweep';
import {MINUTE} from '../support/clock';
import {db, setUpEmulators} from '../support/emulators';

setUpEmulators();

const expiring = inMs => ({expiresAt: new Date(Date.now() + inMs)});
const pathsIn = async group =>
  (await db.collectionGroup(group).get()).docs.map(({ref}) => ref.path);

test.each(['sessions', 'codes', 'codePointers', 'counters'])(
  'deletes the expired %s only',
  async collection => {
    await db.doc(`${collection}/old`).set(expiring(-MINUTE));
    await db.doc(`${collection}/live`).set(expiring(MINUTE));
    await sweep.run({});
    expect(await pathsIn(collection)).toEqual([`${collection}/live`]);
  },
);

test("deletes an expired session's signals with it", async () => {
  await db.doc('sessions/old').set(expiring(-MINUTE));
  await db.doc('sessions/old/signals/x').set({type: 'offer'});
  await db.doc('sessions/live').set(expiring(MINUTE));
  await db.doc('sessions/live/signals/x').set({type: 'offer'});
  await sweep.run({});
  expect(await pathsIn('signals')).toEqual(['sessions/live/signals/x']);
});

test('goes on past its first page', async () => {
  const batch = db.batch();
  Array.from({length: 130}, (_, id) =>
    batch.set(db.doc(`codes/${id}`), expiring(-MINUTE)),
  );
  await batch.commit();
  await sweep.run({});
  expect(await pathsIn('codes')).toEqual([]);
});
