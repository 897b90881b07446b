import crypto from 'node:crypto';
import {createCode} from '../../functions/src/createCode';
import {MINUTE} from '../support/clock';
import {
  call,
  db,
  setCount,
  signedInDevice,
  setUpEmulators,
} from '../support/emulators';

setUpEmulators();

const storedCodes = async () =>
  (await db.collection('codes').get()).docs.map(({id}) => id);
const ownerOf = async code =>
  (await db.doc(`codes/${code}`).get()).get('deviceId');
const giveToOther = (code, lifeMs) =>
  db
    .doc(`codes/${code}`)
    .set({deviceId: 'other', expiresAt: new Date(Date.now() + lifeMs)});

/** Runs the function in this process, drawing AAAA and then BBBB. */
function createCodeWithLoadedDice() {
  const draws = [0, 0, 0, 0, 1, 1, 1, 1];
  jest.spyOn(crypto, 'randomInt').mockImplementation(() => draws.shift());
  return createCode.run({auth: {uid: 'me'}, data: {deviceId: 'me'}});
}

test('gives four characters that cannot be mistaken for one another', async () => {
  const {backend} = await signedInDevice();
  expect((await backend.createCode()).code).toMatch(/^[A-HJ-NP-Z2-9]{4}$/);
});

test('gives a code ten minutes', async () => {
  const {backend} = await signedInDevice();
  const {issuedAt, expiresAt} = await backend.createCode();
  expect(Date.parse(expiresAt) - Date.parse(issuedAt)).toBe(10 * MINUTE);
});

test("ends the caller's earlier code", async () => {
  const {backend} = await signedInDevice();
  await backend.createCode();
  const {code} = await backend.createCode();
  expect(await storedCodes()).toEqual([code]);
});

test('leaves an earlier code alone once another device has it', async () => {
  const {backend} = await signedInDevice();
  const {code} = await backend.createCode();
  await giveToOther(code, MINUTE);
  await backend.createCode();
  expect(await ownerOf(code)).toBe('other');
});

test('draws again on a clash with a live code', async () => {
  await giveToOther('AAAA', MINUTE);
  expect((await createCodeWithLoadedDice()).code).toBe('BBBB');
});

test('reuses an expired code', async () => {
  await giveToOther('AAAA', -MINUTE);
  expect((await createCodeWithLoadedDice()).code).toBe('AAAA');
});

test('refuses a caller who is not signed in', async () => {
  expect(await call('createCode', {deviceId: 'anyone'})).toEqual({
    status: 'UNAUTHENTICATED',
  });
});

test("refuses to make a code in another device's name", async () => {
  const caller = await signedInDevice();
  expect(await call('createCode', {deviceId: 'other'}, caller)).toEqual({
    status: 'PERMISSION_DENIED',
  });
});

test('allows a device 30 calls in ten minutes', async () => {
  const {backend} = await signedInDevice();
  await backend.createCode();
  await setCount('createCodeByDevice', 29, {minutesAgo: 9});
  await expect(backend.createCode()).resolves.toHaveProperty('code');
  await expect(backend.createCode()).rejects.toMatchObject({
    problem: 'tooManyAttempts',
  });
});

test('forgets calls that are more than ten minutes old', async () => {
  const {backend} = await signedInDevice();
  await backend.createCode();
  await setCount('createCodeByDevice', 30, {minutesAgo: 11});
  await expect(backend.createCode()).resolves.toHaveProperty('code');
});
