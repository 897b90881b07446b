import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  docAs,
  firestoreOf,
  setUpRules,
  verdictOn,
} from '../support/firestoreRules';

setUpRules();

test.each([
  ['host', 'allowed'],
  ['guest', 'allowed'],
  ['stranger', 'denied'],
  ['nobody', 'denied'],
])('reading a session as %s is %s', async (who, verdict) => {
  expect(await verdictOn(getDoc(docAs(who, 'sessions/s')))).toBe(verdict);
});

test.each([
  ['host', 'allowed'],
  ['guest', 'denied'],
  ['stranger', 'denied'],
])("listing the host's sessions as %s is %s", async (who, verdict) => {
  const sessions = query(
    collection(firestoreOf(who), 'sessions'),
    where('hostId', '==', 'host'),
  );
  expect(await verdictOn(getDocs(sessions))).toBe(verdict);
});

describe.each(['host', 'guest'])('the %s', who => {
  test('cannot create a session', async () => {
    const session = {
      hostId: 'host',
      guestId: 'guest',
      expiresAt: new Date(2100, 0),
    };
    expect(await verdictOn(setDoc(docAs(who, 'sessions/new'), session))).toBe(
      'denied',
    );
  });

  test.each([
    ['give a role away', ref => updateDoc(ref, {guestId: 'stranger'})],
    [
      'extend the session',
      ref => updateDoc(ref, {expiresAt: new Date(2100, 0)}),
    ],
    ['delete the session', deleteDoc],
  ])('cannot %s', async (_, access) => {
    expect(await verdictOn(access(docAs(who, 'sessions/s')))).toBe('denied');
  });
});
