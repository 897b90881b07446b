import {randomInt} from 'node:crypto';
import {HttpsError, onCall} from 'firebase-functions/https';
import {z} from 'zod';
import {ownerOfLiveCode} from './liveCode';
import {codePointers, codes, db, FUNCTION_OPTIONS, MINUTE_MS} from './project';
import {countCall} from './rateLimits';
import {parseData, requireCallerId} from './requests';

const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 4;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_DRAWS = 10;

const dataSchema = z.object({deviceId: z.string()});

interface Claim {
  deviceId: string;
  issuedAt: Date;
  expiresAt: Date;
}

export const createCode = onCall(FUNCTION_OPTIONS, async request => {
  const deviceId = requireCallerId(request);
  if (parseData(request, dataSchema).deviceId !== deviceId) {
    throw new HttpsError('permission-denied', "deviceId is not the caller's");
  }
  await countCall('createCodeByDevice', deviceId);

  const issuedAt = new Date();
  const expiresAt = new Date(issuedAt.getTime() + CODE_LIFETIME_MS);
  for (let draw = 0; draw < MAX_DRAWS; draw += 1) {
    const code = drawCode();
    if (await claim(code, {deviceId, issuedAt, expiresAt})) {
      return {
        code,
        issuedAt: issuedAt.toISOString(),
        expiresAt: expiresAt.toISOString(),
      };
    }
  }
  throw new HttpsError('unavailable', 'No free code was found');
});

function drawCode(): string {
  const drawCharacter = () => ALPHABET.charAt(randomInt(ALPHABET.length));
  return Array.from({length: CODE_LENGTH}, drawCharacter).join('');
}

/** Takes the code and ends the device's earlier one. False on a clash. */
function claim(code: string, details: Claim): Promise<boolean> {
  const {deviceId, expiresAt} = details;
  return db.runTransaction(async transaction => {
    const pointer = await transaction.get(codePointers.doc(deviceId));
    const wanted = await transaction.get(codes.doc(code));
    if (ownerOfLiveCode(wanted)) {
      return false;
    }
    if (pointer.exists) {
      const earlier = await transaction.get(codes.doc(pointer.get('code')));
      // Once expired, the earlier code may have gone to another device.
      if (ownerOfLiveCode(earlier) === deviceId) {
        transaction.delete(earlier.ref);
      }
    }
    transaction.set(wanted.ref, details);
    transaction.set(pointer.ref, {code, expiresAt});
    return true;
  });
}
