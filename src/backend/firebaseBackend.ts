import {signInWithCustomToken} from 'firebase/auth';
import {doc, setDoc} from 'firebase/firestore';
import {httpsCallable} from 'firebase/functions';
import {z} from 'zod';
import {type Backend, BackendError} from '../services';
import type {FirebaseClients} from './firebaseClients';
import {Reachability, SERVER_DEADLINE_MS} from './Reachability';
import {RequestWatch} from './RequestWatch';
import {openSignalChannel} from './signalChannel';

// A missing function is "not found" too, so the error's code says too little.
const refusalSchema = z.object({
  details: z.object({
    problem: z.enum([
      'codeNotFound',
      'ownCode',
      'secretMismatch',
      'tooManyAttempts',
    ]),
  }),
});

export function createFirebaseBackend({
  auth,
  firestore,
  functions,
}: FirebaseClients): Backend {
  const reachability = new Reachability();
  const requests = new RequestWatch(firestore, reachability);

  function ownId(): string {
    if (!auth.currentUser) {
      throw reachability.reportLost();
    }
    return auth.currentUser.uid;
  }

  async function call<Reply>(name: string, data: object): Promise<Reply> {
    const callable = httpsCallable<object, Reply>(functions, name, {
      timeout: SERVER_DEADLINE_MS,
    });
    try {
      return (await callable(data)).data;
    } catch (error) {
      const refusal = refusalSchema.safeParse(error).data;
      throw refusal
        ? new BackendError(refusal.details.problem)
        : reachability.reportLost();
    }
  }

  return {
    async signIn({deviceId, secret}) {
      await reachability.expect(auth.authStateReady());
      if (auth.currentUser?.uid !== deviceId) {
        const {token} = await call<{token: string}>('issueToken', {
          deviceId,
          secret,
        });
        await reachability.expect(signInWithCustomToken(auth, token));
      }
    },
    saveCard: async card =>
      reachability.expect(setDoc(doc(firestore, 'devices', ownId()), card)),
    createCode: async () => call('createCode', {deviceId: ownId()}),
    resolveCode: (code, deviceId) => call('resolveCode', {code, deviceId}),
    watchRequests: async onRequest => requests.start(ownId(), onRequest),
    openSignals: (sessionId, listener) =>
      openSignalChannel(
        {firestore, reachability, sessionId, deviceId: ownId()},
        listener,
      ),
    onUnreachable: listener => reachability.events.on('lost', listener),
  };
}
