// Kept out of index.ts: only Firebase's React Native build has this import.
import {getReactNativePersistence} from 'firebase/auth';
import type {KeyValueStorage} from '../services';
import {type FirebaseClients, openFirebase} from './firebaseClients';
import type {FirebaseSettings} from './settings';

/** Keeps the sign-in across restarts. */
export function openFirebaseOnPhone(
  settings: FirebaseSettings,
  storage: KeyValueStorage,
): FirebaseClients {
  return openFirebase(settings, getReactNativePersistence(storage));
}
