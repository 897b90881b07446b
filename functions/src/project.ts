import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

export const FUNCTION_OPTIONS = {region: 'asia-east1', maxInstances: 10};
export const MINUTE_MS = 60_000;

const app = initializeApp();
export const auth = getAuth(app);
export const db = getFirestore(app);

export const codes = db.collection('codes');
/** Each device's live code. A query in a transaction deadlocks under load. */
export const codePointers = db.collection('codePointers');
export const counters = db.collection('counters');
export const devices = db.collection('devices');
export const secrets = db.collection('secrets');
export const sessions = db.collection('sessions');
