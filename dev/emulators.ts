import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import firebaseJson from '../firebase.json';
import {
  createFirebaseBackend,
  type FirebaseClients,
  type FirebaseSettings,
} from '../src/backend';
import type {Backend} from '../src/services';

/** Firebase never contacts the cloud for a project id that starts with `demo-`. */
export const emulatorSettings: FirebaseSettings = {
  apiKey: 'demo-key',
  projectId: 'demo-sidepass',
  appId: 'demo-app',
};

/** Call it in the tick that opens the clients, before Auth restores a sign-in. */
export function createEmulatedBackend(
  clients: FirebaseClients,
  host: string,
): Backend {
  const {auth, firestore, functions} = firebaseJson.emulators;
  connectAuthEmulator(clients.auth, `http://${host}:${auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, host, firestore.port);
  connectFunctionsEmulator(clients.functions, host, functions.port);
  return createFirebaseBackend(clients);
}
