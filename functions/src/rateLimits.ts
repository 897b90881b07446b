import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import type {CallableRequest} from 'firebase-functions/https';
import ipaddr from 'ipaddr.js';
import {counters, MINUTE_MS} from './project';
import {refusal} from './requests';
import {sha256} from './sha256';

const WINDOW_MINUTES = 10;

const CALLS_PER_WINDOW = {
  createCodeByDevice: 30,
  resolveCodeByDevice: 20,
  resolveCodeByAddress: 200,
  newIdentityByAddress: 200,
};

/** Adds one and then reads, which holds the limit without a transaction. */
export async function countCall(
  limit: keyof typeof CALLS_PER_WINDOW,
  subject: string,
): Promise<void> {
  const counter = counters.doc(`${limit}-${sha256(subject).toString('hex')}`);
  const thisMinute = Math.floor(Date.now() / MINUTE_MS);
  await counter.set(
    {
      callsByMinute: {[thisMinute]: FieldValue.increment(1)},
      expiresAt: Timestamp.fromMillis(
        (thisMinute + WINDOW_MINUTES + 1) * MINUTE_MS,
      ),
    },
    {merge: true},
  );

  const callsByMinute: Record<string, number> = (await counter.get()).get(
    'callsByMinute',
  );
  let calls = 0;
  for (const [minute, count] of Object.entries(callsByMinute)) {
    if (Number(minute) >= thisMinute - WINDOW_MINUTES) {
      calls += count;
    } else {
      await counter.update(`callsByMinute.${minute}`, FieldValue.delete());
    }
  }
  if (calls > CALLS_PER_WINDOW[limit]) {
    throw refusal('tooManyAttempts', 'Too many attempts');
  }
}

export function callerAddress({rawRequest}: CallableRequest): string {
  // A caller can forge the first entries. Google's front end appends the last.
  const last = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  if (!last || !ipaddr.isValid(last)) {
    return 'unknown';
  }
  const address = ipaddr.process(last);
  // One IPv6 subscriber holds a whole /64.
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
    : address.toString();
}
