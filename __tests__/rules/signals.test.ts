import {
  collection,
  deleteDoc,
  getDocs,
  serverTimestamp,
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

const transferId = '0b9f6a52-1c3d-4e5f-8a6b-7c8d9e0f1a2b';
const leave = {
  type: 'cancel',
  from: 'guest',
  transferId: null,
  payload: {},
  createdAt: serverTimestamp(),
};

const hello = changes => ({
  type: 'hello',
  payload: {
    version: 1,
    name: '🎂'.repeat(32),
    platform: 'phone',
    attempt: 1,
    descriptions: ['v=0\r\n', 'v=0\r\n'],
    ...changes,
  },
});
const offer = changes => ({
  type: 'offer',
  transferId,
  payload: {
    fileName: 'a.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1,
    sha256: 'a'.repeat(64),
    ...changes,
  },
});
const candidates = entries => ({
  type: 'candidate',
  payload: {attempt: 1, candidates: entries},
});

function verdictOnWriting(who, changes, sessionId = 's') {
  return verdictOn(
    setDoc(docAs(who, `sessions/${sessionId}/signals/x`), {
      ...leave,
      ...changes,
    }),
  );
}

describe.each([
  ['host', 's', 'allowed'],
  ['guest', 's', 'allowed'],
  ['stranger', 's', 'denied'],
  ['nobody', 's', 'denied'],
  ['guest', 'old', 'denied'],
  ['guest', 'missing', 'denied'],
])('%s in the session "%s" is %s', (who, sessionId, verdict) => {
  test('to read signals', async () => {
    const signals = collection(
      firestoreOf(who),
      `sessions/${sessionId}/signals`,
    );
    expect(await verdictOn(getDocs(signals))).toBe(verdict);
  });

  test('to write a signal of its own', async () => {
    expect(await verdictOnWriting(who, {from: who}, sessionId)).toBe(verdict);
  });
});

test("a member cannot write in its peer's name", async () => {
  expect(await verdictOnWriting('host', {from: 'guest'})).toBe('denied');
});

test('a signal cannot be updated, even by its owner', async () => {
  await writeAsServer('sessions/s/signals/x', leave);
  expect(await verdictOnWriting('guest', {type: 'decline'})).toBe('denied');
});

test.each([
  ['guest', 'allowed'],
  ['host', 'denied'],
  ['stranger', 'denied'],
])("deleting the guest's signal as %s is %s", async (who, verdict) => {
  await writeAsServer('sessions/s/signals/x', leave);
  expect(await verdictOn(deleteDoc(docAs(who, 'sessions/s/signals/x')))).toBe(
    verdict,
  );
});

test.each([
  ['a hello', hello()],
  ['a hello that asks for a link', hello({descriptions: []})],
  ['a hello of another version', hello({version: 2})],
  ['candidates', candidates(['candidate:1\ncandidate:2', 'candidate:3'])],
  ['lanes with no candidates', candidates(['', '', '', ''])],
  ['an offer of one byte', offer()],
  ['an offer of 500 MiB', offer({sizeBytes: 524_288_000})],
  ['an accept', {type: 'accept', transferId}],
  ['a decline', {type: 'decline', transferId}],
  ['a busy answer to a request', {type: 'decline', payload: {reason: 'busy'}}],
  ['a cancel with a reason', {transferId, payload: {reason: 'integrity'}}],
  ['a done', {type: 'done', transferId}],
])('%s is allowed', async (_, signal) => {
  expect(await verdictOnWriting('guest', signal)).toBe('allowed');
});

test.each([
  ['an unknown type', {type: 'chunk'}],
  ['an extra field', {bytes: 'AAAA'}],
  ['a time of its own choosing', {createdAt: new Date(2020, 0)}],
  ['a payload that is no map', {payload: 'AAAA'}],
  ['a reason that is too long', {payload: {reason: 'a'.repeat(65)}}],
  [
    'a hello over 32 KiB',
    hello({descriptions: ['a'.repeat(17_000), 'a'.repeat(17_000)]}),
  ],
  ['a hello with an extra key', hello({bytes: 'AAAA'})],
  [
    'a hello that hides data in a map',
    hello({descriptions: [{bytes: 'a'.repeat(40_000)}]}),
  ],
  ['candidates over 32 KiB in UTF-8', candidates(['字'.repeat(11_000)])],
  ['candidates that are no text', candidates([1])],
  ['an offer of nothing', offer({sizeBytes: 0})],
  ['an offer of one byte too many', offer({sizeBytes: 524_288_001})],
  ['an offer with a malformed hash', offer({sha256: 'abc'})],
  ['an offer that carries content', offer({content: 'AAAA'})],
  ['an offer with a huge name', offer({fileName: 'a'.repeat(1025)})],
  ['an offer with no transfer id', {...offer(), transferId: null}],
  [
    'an accept with a payload',
    {type: 'accept', transferId, payload: {bytes: 'AAAA'}},
  ],
])('%s is denied', async (_, signal) => {
  expect(await verdictOnWriting('guest', signal)).toBe('denied');
});
