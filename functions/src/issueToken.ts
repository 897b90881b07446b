import {timingSafeEqual} from 'node:crypto';
import {onCall} from 'firebase-functions/https';
import {z} from 'zod';
import {auth, db, FUNCTION_OPTIONS, secrets} from './project';
import {callerAddress, countCall} from './rateLimits';
import {parseData, refusal} from './requests';
import {sha256} from './sha256';

const dataSchema = z.object({
  deviceId: z.uuid().lowercase(),
  secret: z.string().regex(/^[0-9a-f]{64}$/),
});

/** A device id is in every QR code, so only its secret signs a device in. */
export const issueToken = onCall(FUNCTION_OPTIONS, async request => {
  const {deviceId, secret} = parseData(request, dataSchema);
  const hash = sha256(secret);
  let knownHash: Buffer | undefined = (await secrets.doc(deviceId).get()).get(
    'hash',
  );
  if (!knownHash) {
    await countCall('newIdentityByAddress', callerAddress(request));
    knownHash = await register(deviceId, hash);
  }
  if (!timingSafeEqual(hash, knownHash)) {
    throw refusal('secretMismatch', 'The secret does not match');
  }
  return {token: await auth.createCustomToken(deviceId)};
});

/** Returns the hash that won, since two first calls can race. */
function register(deviceId: string, hash: Buffer): Promise<Buffer> {
  return db.runTransaction(async transaction => {
    const stored = await transaction.get(secrets.doc(deviceId));
    if (stored.exists) {
      return stored.get('hash');
    }
    transaction.create(stored.ref, {hash});
    return hash;
  });
}
