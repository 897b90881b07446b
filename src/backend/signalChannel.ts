import {
  addDoc,
  collection,
  deleteDoc,
  type DocumentData,
  type Firestore,
  onSnapshot,
  query,
  type QuerySnapshot,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import type {
  SignalChannel,
  SignalListener,
  SignalMessage,
  Unsubscribe,
} from '../services';
import {createQueue, resolvesWithin} from '../utils';
import {type Reachability, SERVER_DEADLINE_MS} from './Reachability';

interface ChannelOptions {
  firestore: Firestore;
  reachability: Reachability;
  sessionId: string;
  deviceId: string;
}

export function openSignalChannel(
  {firestore, reachability, sessionId, deviceId}: ChannelOptions,
  listener: SignalListener,
): SignalChannel {
  const signals = collection(firestore, 'sessions', sessionId, 'signals');
  // One write at a time, so that no two signals share a `createdAt`.
  const enqueue = createQueue();
  let stopListening: Unsubscribe;
  let isClosed = false;

  // A signal written while a listener attaches can stay undelivered until the
  // next write, so writes wait for the first snapshot from the server.
  const attached = new Promise<void>(resolve => {
    const fromPeer = query(signals, where('from', '!=', deviceId));
    stopListening = onSnapshot(
      fromPeer,
      {includeMetadataChanges: true},
      {
        next(snapshot) {
          if (!snapshot.metadata.fromCache) {
            resolve();
          }
          if (!isClosed) {
            addedInOrder(snapshot).forEach(signal => listener.onSignal(signal));
          }
        },
        error() {
          resolve();
          listener.onRefused();
        },
      },
    );
  });
  enqueue(() => attached);

  async function write(signal: SignalMessage) {
    const adding = addDoc(signals, {
      ...signal,
      from: deviceId,
      createdAt: serverTimestamp(),
    });
    if (!(await resolvesWithin(adding, SERVER_DEADLINE_MS))) {
      reachability.reportLost();
    }
    const added = await adding;
    return {delete: () => deleteDoc(added)};
  }

  return {
    send: signal => enqueue(() => write(signal)),
    close() {
      isClosed = true;
      attached.then(stopListening);
    },
  };
}

// Sorted here, because ordering the query would need a composite index.
function addedInOrder(snapshot: QuerySnapshot): DocumentData[] {
  return snapshot
    .docChanges()
    .filter(change => change.type === 'added')
    .map(change => change.doc.data())
    .sort((a, b) => a.createdAt.toMillis() - b.createdAt.toMillis());
}
