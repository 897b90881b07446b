import type {DocumentSnapshot} from 'firebase-admin/firestore';

/** Gives null for a code that is unknown, or expired and not yet swept. */
export function ownerOfLiveCode(code: DocumentSnapshot): string | null {
  const isLive = code.exists && code.get('expiresAt').toMillis() > Date.now();
  return isLive ? code.get('deviceId') : null;
}
