import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, setDoc, setLogLevel} from 'firebase/firestore';
import {readFileSync} from 'node:fs';

const HOUR = 3_600_000;
let environment;

/** Each test starts with the live session `s` and the expired session `old`. */
export function setUpRules() {
  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({
      projectId: 'demo-sidepass',
      firestore: {rules},
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    const roles = {hostId: 'host', guestId: 'guest'};
    await writeAsServer('sessions/s', {
      ...roles,
      expiresAt: new Date(Date.now() + HOUR),
    });
    await writeAsServer('sessions/old', {
      ...roles,
      expiresAt: new Date(Date.now() - HOUR),
    });
  });
  afterAll(() => environment.cleanup());
}

/** `nobody` is not signed in. */
export function firestoreOf(who) {
  const context =
    who === 'nobody'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(who);
  return context.firestore();
}

export const docAs = (who, path) => doc(firestoreOf(who), path);

export function writeAsServer(path, data) {
  return environment.withSecurityRulesDisabled(context =>
    setDoc(doc(context.firestore(), path), data),
  );
}

export function verdictOn(access) {
  return access.then(
    () => 'allowed',
    error => (error.code === 'permission-denied' ? 'denied' : error),
  );
}
