import {
  call,
  connect,
  db,
  newIdentity,
  setCount,
  signedInDevice,
  setUpEmulators,
} from '../support/emulators';

setUpEmulators();

const statusOf = async (identity, options) =>
  (await call('issueToken', identity, options)).status;

test('signs a device in under its own id', async () => {
  const {clients, deviceId} = await signedInDevice();
  expect(clients.auth.currentUser.uid).toBe(deviceId);
});

test('signs it in again with the same secret', async () => {
  const {deviceId, secret} = await signedInDevice();
  expect(await statusOf({deviceId, secret})).toBe('OK');
});

test('refuses someone who knows only the device id', async () => {
  const {deviceId} = await signedInDevice();
  const signingIn = connect().backend.signIn({...newIdentity(), deviceId});
  await expect(signingIn).rejects.toMatchObject({problem: 'secretMismatch'});
});

test('lets only one of two racing first calls win', async () => {
  const {deviceId} = newIdentity();
  const statuses = await Promise.all(
    [1, 2].map(() => statusOf({...newIdentity(), deviceId})),
  );
  expect(statuses.sort()).toEqual(['OK', 'PERMISSION_DENIED']);
});

test('stores nothing that works as the secret', async () => {
  const {deviceId} = await signedInDevice();
  const stored = (await db.doc(`secrets/${deviceId}`).get()).data();
  expect(Object.keys(stored)).toEqual(['hash']);
  expect(await statusOf({deviceId, secret: stored.hash.toString('hex')})).toBe(
    'PERMISSION_DENIED',
  );
});

test.each([
  {secret: undefined},
  {secret: 'short'},
  {deviceId: '../codes/AB23'},
])('rejects %j', async changes => {
  expect(await statusOf({...newIdentity(), ...changes})).toBe(
    'INVALID_ARGUMENT',
  );
});

describe('after 200 new identities from one address', () => {
  async function exhaustLimit(forwardedFor) {
    const known = newIdentity();
    await statusOf(newIdentity(), {forwardedFor});
    await setCount('newIdentityByAddress', 199);
    expect(await statusOf(known, {forwardedFor})).toBe('OK');
    return known;
  }

  test.each([
    ['that address', '203.0.113.7', 'RESOURCE_EXHAUSTED'],
    [
      'that address behind a forged one',
      '198.51.100.1, 203.0.113.7',
      'RESOURCE_EXHAUSTED',
    ],
    ['another address', '203.0.113.8', 'OK'],
  ])('a new one from %s (%s) is %s', async (_, forwardedFor, status) => {
    await exhaustLimit('203.0.113.7');
    expect(await statusOf(newIdentity(), {forwardedFor})).toBe(status);
  });

  test('the rest of its IPv6 /64 is refused too', async () => {
    await exhaustLimit('2001:db8::1');
    expect(await statusOf(newIdentity(), {forwardedFor: '2001:db8::2'})).toBe(
      'RESOURCE_EXHAUSTED',
    );
  });

  test('a known device there still signs in', async () => {
    const known = await exhaustLimit('203.0.113.7');
    expect(await statusOf(known, {forwardedFor: '203.0.113.7'})).toBe('OK');
  });
});
