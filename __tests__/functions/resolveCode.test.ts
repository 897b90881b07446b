import {
  call,
  db,
  setCount,
  signedInDevice,
  setUpEmulators,
} from '../support/emulators';

setUpEmulators();

async function hostAndGuest() {
  const [host, guest] = await Promise.all([
    signedInDevice('Host'),
    signedInDevice('Guest'),
  ]);
  const {code} = await host.backend.createCode();
  return {host, guest, code};
}

const problemOf = promise =>
  promise.then(
    () => null,
    error => error.problem,
  );

test("gives the host's id, name and platform", async () => {
  const {host, guest, code} = await hostAndGuest();
  expect(await guest.backend.resolveCode(code, null)).toEqual({
    deviceId: host.deviceId,
    displayName: 'Host',
    platform: 'phone',
    sessionId: expect.any(String),
  });
});

test('opens a session of twelve hours with both roles', async () => {
  const {host, guest, code} = await hostAndGuest();
  const {sessionId} = await guest.backend.resolveCode(code, host.deviceId);
  const {expiresAt, ...roles} = (
    await db.doc(`sessions/${sessionId}`).get()
  ).data();
  expect(roles).toEqual({hostId: host.deviceId, guestId: guest.deviceId});
  expect((expiresAt.toMillis() - Date.now()) / 3_600_000).toBeCloseTo(12, 1);
});

test('does not use the code up', async () => {
  const {guest, code} = await hostAndGuest();
  await guest.backend.resolveCode(code, null);
  expect(await problemOf(guest.backend.resolveCode(code, null))).toBeNull();
});

test('does not find an unknown code', async () => {
  const {backend} = await signedInDevice();
  expect(await problemOf(backend.resolveCode('AB23', null))).toBe(
    'codeNotFound',
  );
});

test('does not find an expired code', async () => {
  const {guest, code} = await hostAndGuest();
  await db.doc(`codes/${code}`).update({expiresAt: new Date(Date.now() - 1)});
  expect(await problemOf(guest.backend.resolveCode(code, null))).toBe(
    'codeNotFound',
  );
});

test('does not find a code that now belongs to another device than the invite names', async () => {
  const {guest, code} = await hostAndGuest();
  expect(await problemOf(guest.backend.resolveCode(code, 'former-owner'))).toBe(
    'codeNotFound',
  );
});

test("refuses the caller's own code", async () => {
  const {host, code} = await hostAndGuest();
  expect(await problemOf(host.backend.resolveCode(code, null))).toBe('ownCode');
});

test('opens nothing for a device id alone', async () => {
  const {host, guest} = await hostAndGuest();
  expect(await call('resolveCode', {deviceId: host.deviceId}, guest)).toEqual({
    status: 'INVALID_ARGUMENT',
  });
});

test('refuses a caller who is not signed in', async () => {
  const {code} = await hostAndGuest();
  expect(await call('resolveCode', {code})).toEqual({
    status: 'UNAUTHENTICATED',
  });
});

test('allows a device 20 guesses in ten minutes', async () => {
  const {backend} = await signedInDevice();
  const problems = [];
  while (problems.length < 21) {
    problems.push(await problemOf(backend.resolveCode('AB23', null)));
  }
  expect(problems).toEqual([
    ...Array(20).fill('codeNotFound'),
    'tooManyAttempts',
  ]);
});

test('holds that limit against guesses that come at once', async () => {
  const {backend} = await signedInDevice();
  const guess = () => problemOf(backend.resolveCode('AB23', null));
  await guess();
  await setCount('resolveCodeByDevice', 19);
  const problems = await Promise.all([guess(), guess(), guess(), guess()]);
  expect(
    problems.filter(problem => problem === 'tooManyAttempts').length,
  ).toBeGreaterThanOrEqual(3);
});

test('allows an address 200 guesses in ten minutes', async () => {
  const guessAsNewDevice = async () =>
    problemOf((await signedInDevice()).backend.resolveCode('AB23', null));
  await guessAsNewDevice();
  await setCount('resolveCodeByAddress', 199);
  expect([await guessAsNewDevice(), await guessAsNewDevice()]).toEqual([
    'codeNotFound',
    'tooManyAttempts',
  ]);
});
