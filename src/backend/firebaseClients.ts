import {initializeApp} from 'firebase/app';
import {type Auth, initializeAuth, type Persistence} from 'firebase/auth';
import {type Firestore, getFirestore} from 'firebase/firestore';
import {type Functions, getFunctions} from 'firebase/functions';
import type {FirebaseSettings} from './settings';

const REGION = 'asia-east1';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** `appName` keeps the sign-ins of several devices in one process apart. */
export function openFirebase(
  settings: FirebaseSettings,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(settings, appName);
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app, REGION),
  };
}
