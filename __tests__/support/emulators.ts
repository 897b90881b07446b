import {deleteApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {setLogLevel, terminate} from 'firebase/firestore';
import {randomBytes, randomUUID} from 'node:crypto';
import {createEmulatedBackend, emulatorSettings} from '../../dev/emulators';
import {db} from '../../functions/src/project';
import {openFirebase} from '../../src/backend';

/** The server's own view, which no rule limits. */
export {db};

const openClients = [];

export function setUpEmulators() {
  setLogLevel('silent');
  beforeEach(() =>
    fetch(
      'http://127.0.0.1:8080/emulator/v1/projects/demo-sidepass/databases/(default)/documents',
      {method: 'DELETE'},
    ),
  );
  afterEach(async () => {
    for (const {firestore} of openClients.splice(0)) {
      await terminate(firestore);
      await deleteApp(firestore.app);
    }
  });
  afterAll(() => db.terminate());
}

export const newIdentity = () => ({
  deviceId: randomUUID(),
  secret: randomBytes(32).toString('hex'),
});

export function connect() {
  const clients = openFirebase(
    emulatorSettings,
    inMemoryPersistence,
    randomUUID(),
  );
  openClients.push(clients);
  return {clients, backend: createEmulatedBackend(clients, '127.0.0.1')};
}

export async function signedInDevice(displayName = 'Device') {
  const identity = newIdentity();
  const {clients, backend} = connect();
  await backend.signIn(identity);
  await backend.saveCard({displayName, platform: 'phone'});
  return {
    ...identity,
    clients,
    backend,
    idToken: await clients.auth.currentUser.getIdToken(),
  };
}

/** Calls over plain HTTP, and gives the result or `{status}` of the error. */
export async function call(name, data, {idToken, forwardedFor} = {}) {
  const response = await fetch(
    `http://127.0.0.1:5001/demo-sidepass/asia-east1/${name}`,
    {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(idToken && {Authorization: `Bearer ${idToken}`}),
        ...(forwardedFor && {'X-Forwarded-For': forwardedFor}),
      },
      body: JSON.stringify({data}),
    },
  );
  const {result, error} = await response.json();
  return error ? {status: error.status} : {status: 'OK', ...result};
}

/** Rewrites what a limit has counted so far, to spare hundreds of calls. */
export async function setCount(limit, calls, {minutesAgo = 0} = {}) {
  const minute = Math.floor(Date.now() / 60_000) - minutesAgo;
  const counters = await db.collection('counters').listDocuments();
  const counter = counters.find(({id}) => id.startsWith(limit));
  await counter.update({callsByMinute: {[minute]: calls}});
}
