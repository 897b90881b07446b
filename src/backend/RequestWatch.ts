import {
  collection,
  disableNetwork,
  enableNetwork,
  type Firestore,
  onSnapshot,
  query,
  type QuerySnapshot,
  where,
} from 'firebase/firestore';
import type {PairingRequest, Unsubscribe} from '../services';
import type {Reachability} from './Reachability';

/** Listens for the sessions in which this device is the host. */
export class RequestWatch {
  /** Null until the first snapshot, which holds those from before this launch. */
  private knownIds: Set<string> | null = null;
  private stop: Unsubscribe | null = null;

  constructor(
    private readonly firestore: Firestore,
    private readonly reachability: Reachability,
  ) {}

  async start(
    hostId: string,
    onRequest: (request: PairingRequest) => void,
  ): Promise<void> {
    // A later watch starts from the cache, so at first that proves nothing.
    let cacheMeansOffline = this.stop === null;
    if (this.stop) {
      this.stop();
      // Left alone, Firestore would wait out a back-off of up to a minute.
      await disableNetwork(this.firestore);
      await enableNetwork(this.firestore);
    }
    const sessions = query(
      collection(this.firestore, 'sessions'),
      where('hostId', '==', hostId),
    );
    const firstSnapshot = new Promise<void>((resolve, reject) => {
      const fail = () => reject(this.reachability.reportLost());
      this.stop = onSnapshot(
        sessions,
        {includeMetadataChanges: true},
        {
          next: snapshot => {
            if (!snapshot.metadata.fromCache) {
              cacheMeansOffline = true;
              resolve();
              this.takeNewRequests(snapshot).forEach(onRequest);
            } else if (cacheMeansOffline) {
              fail();
            }
          },
          error: fail,
        },
      );
    });
    await this.reachability.expect(firstSnapshot);
  }

  private takeNewRequests({docs}: QuerySnapshot): PairingRequest[] {
    const {knownIds} = this;
    this.knownIds = new Set(docs.map(session => session.id));
    return docs
      .filter(session => knownIds !== null && !knownIds.has(session.id))
      .map(session => ({
        sessionId: session.id,
        guestId: session.get('guestId'),
      }));
  }
}
