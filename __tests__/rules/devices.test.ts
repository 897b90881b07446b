import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  setDoc,
} from 'firebase/firestore';
import {
  docAs,
  firestoreOf,
  setUpRules,
  verdictOn,
  writeAsServer,
} from '../support/firestoreRules';

setUpRules();

const card = {displayName: '客廳的 iPad', platform: 'tablet'};

describe.each([
  ['host', 'allowed'],
  ['guest', 'denied'],
  ['nobody', 'denied'],
])("on the host's card, %s is %s", (who, verdict) => {
  test('to create it', async () => {
    expect(await verdictOn(setDoc(docAs(who, 'devices/host'), card))).toBe(
      verdict,
    );
  });

  test.each([
    ['read', getDoc],
    ['update', ref => setDoc(ref, {...card, displayName: 'New'})],
    ['delete', deleteDoc],
  ])('to %s it', async (_, access) => {
    await writeAsServer('devices/host', card);
    expect(await verdictOn(access(docAs(who, 'devices/host')))).toBe(verdict);
  });
});

test('listing devices is denied', async () => {
  expect(
    await verdictOn(getDocs(collection(firestoreOf('host'), 'devices'))),
  ).toBe('denied');
});

test.each([
  ['a name of 32 emoji', 'allowed', {displayName: '🎂'.repeat(32)}],
  ['a name of 33 letters', 'denied', {displayName: 'a'.repeat(33)}],
  ['an empty name', 'denied', {displayName: ''}],
  ['a name of spaces', 'denied', {displayName: ' \u3000 '}],
  ['a name that is no text', 'denied', {displayName: 7}],
  ['an unknown platform', 'denied', {platform: 'toaster'}],
  ['a role of its own making', 'denied', {role: 'admin'}],
])('a card with %s is %s', async (_, verdict, changes) => {
  expect(
    await verdictOn(
      setDoc(docAs('host', 'devices/host'), {...card, ...changes}),
    ),
  ).toBe(verdict);
});
