import {onCall} from 'firebase-functions/https';
import {z} from 'zod';
import {ownerOfLiveCode} from './liveCode';
import {codes, devices, FUNCTION_OPTIONS, MINUTE_MS, sessions} from './project';
import {callerAddress, countCall} from './rateLimits';
import {parseData, refusal, requireCallerId} from './requests';

const SESSION_LIFETIME_MS = 12 * 60 * MINUTE_MS;

const dataSchema = z.object({
  code: z.string().regex(/^[A-Z0-9]{4}$/),
  /** Given by an invite or a nearby record, whose code may have moved on. */
  deviceId: z.string().nullish(),
});

/** The only way to a session, and so to the roles of host and guest. */
export const resolveCode = onCall(FUNCTION_OPTIONS, async request => {
  const guestId = requireCallerId(request);
  const {code, deviceId: expectedId} = parseData(request, dataSchema);
  // In this order, so that one device cannot use up its whole network's calls.
  await countCall('resolveCodeByDevice', guestId);
  await countCall('resolveCodeByAddress', callerAddress(request));

  const hostId = ownerOfLiveCode(await codes.doc(code).get());
  if (!hostId || (expectedId && expectedId !== hostId)) {
    throw refusal('codeNotFound', 'Code not found');
  }
  if (hostId === guestId) {
    throw refusal('ownCode', "This is the caller's own code");
  }

  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
  const [host, session] = await Promise.all([
    devices.doc(hostId).get(),
    sessions.add({hostId, guestId, expiresAt}),
  ]);
  return {
    deviceId: hostId,
    displayName: host.get('displayName'),
    platform: host.get('platform'),
    sessionId: session.id,
  };
});
