import {createStore} from 'zustand/vanilla';
import type {Services, Subnet} from '../services';
import {createQueue} from '../utils';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 8_000;

interface ConnectionState {
  status: 'connecting' | 'online' | 'noWifi' | 'serviceDown';
  subnet: Subnet | null;
  /** Waits for the outcome of connecting, and tries afresh after an outage. */
  isOnline(): Promise<boolean>;
}

export type ConnectionStore = ReturnType<typeof createConnectionStore>;

export function selectIsOffline({status}: ConnectionState): boolean {
  return status === 'noWifi' || status === 'serviceDown';
}

export function createConnectionStore(
  {backend, foreground, network}: Services,
  goOnline: () => Promise<void>,
) {
  const enqueue = createQueue();
  let latestAttempt = 0;
  let retryDelayMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<ConnectionState>(() => ({
    status: 'connecting',
    subnet: null,
    isOnline,
  }));

  function isOnline(): Promise<boolean> {
    retryNow();
    return new Promise(resolve => {
      const unsubscribe = store.subscribe(settle);
      function settle({status}: ConnectionState) {
        if (status !== 'connecting') {
          unsubscribe();
          resolve(status === 'online');
        }
      }
      settle(store.getState());
    });
  }

  /** Whatever an earlier attempt still reports no longer counts. */
  function dropAttempts(): number {
    clearTimeout(retryTimer);
    latestAttempt += 1;
    return latestAttempt;
  }

  async function connect() {
    const attempt = dropAttempts();
    const succeeded = await enqueue(goOnline).then(
      () => true,
      () => false,
    );
    if (attempt !== latestAttempt) {
      return;
    }
    if (succeeded) {
      retryDelayMs = FIRST_RETRY_MS;
      store.setState({status: 'online'});
    } else {
      retryLater();
    }
  }

  function retryNow() {
    if (store.getState().status === 'serviceDown') {
      store.setState({status: 'connecting'});
      connect();
    }
  }

  function retryLater() {
    dropAttempts();
    store.setState({status: 'serviceDown'});
    retryTimer = setTimeout(connect, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, LONGEST_RETRY_MS);
  }

  network.subscribe(({isLocal, subnet}) => {
    store.setState({status: isLocal ? 'connecting' : 'noWifi', subnet});
    if (isLocal) {
      connect();
    } else {
      dropAttempts();
    }
  });
  backend.onUnreachable(() => {
    if (store.getState().status === 'online') {
      retryLater();
    }
  });
  foreground.subscribe(isActive => {
    if (isActive) {
      retryNow();
    }
  });

  return store;
}
