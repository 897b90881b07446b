import {createStore} from 'zustand/vanilla';
import {formatInvite, type Pairing} from '../pairing';
import {backendProblemOf, type IssuedCode, type Services} from '../services';
import {ignore} from '../utils';
import type {NoticeStore} from './noticeStore';
import type {ProfileStore} from './profileStore';

const LONG_ABSENCE_MS = 2 * 60_000;
const RATE_LIMIT_WAIT_MS = 60_000;

export interface PairingCode extends IssuedCode {
  inviteUri: string;
  /** On this device's clock, which may disagree with the server's. */
  renewsAt: number;
}

interface CodeState {
  code: PairingCode | null;
  isRenewing: boolean;
  isRateLimited: boolean;
  /** `outdated`: it was shared, and the code changed before anyone used it. */
  invite: 'none' | 'shared' | 'outdated';
  /** Rejects if there is no code and the service cannot be reached. */
  ensureCode(): Promise<void>;
  regenerate(): void;
  shareInvite(message: string): void;
  forgetInvite(): void;
}

export type CodeStore = ReturnType<typeof createCodeStore>;

export function createCodeStore(
  {backend, foreground, sharing}: Services,
  {
    pairing,
    profile,
    notices,
  }: {pairing: Pairing; profile: ProfileStore; notices: NoticeStore},
) {
  let renewal: Promise<void> | null = null;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let leftAt = Date.now();

  const store = createStore<CodeState>((set, get) => ({
    code: null,
    isRenewing: false,
    isRateLimited: false,
    invite: 'none',

    ensureCode: () => (get().code ? Promise.resolve() : renew()),

    regenerate() {
      set({invite: 'none'});
      renewInBackground();
    },

    shareInvite(message) {
      set({invite: 'shared'});
      sharing
        .shareText(message)
        .catch(() => notices.getState().show('shareFailed'));
    },

    forgetInvite: () => set({invite: 'none'}),
  }));

  function renew(): Promise<void> {
    store.setState({isRenewing: true});
    renewal ??= requestCode().finally(() => {
      renewal = null;
      store.setState({isRenewing: false});
    });
    return renewal;
  }

  function renewInBackground() {
    // The connection store shows the failure, and asks again when it recovers.
    renew().catch(ignore);
  }

  async function requestCode() {
    const askedAt = Date.now();
    try {
      const issued = await backend.createCode();
      const {deviceId} = profile.getState().profile;
      const inviteUri = formatInvite({code: issued.code, deviceId});
      const renewsAt =
        askedAt + Date.parse(issued.expiresAt) - Date.parse(issued.issuedAt);
      store.setState({
        code: {...issued, inviteUri, renewsAt},
        isRateLimited: false,
      });
      expireAt(renewsAt);
    } catch (error) {
      if (backendProblemOf(error) !== 'tooManyAttempts') {
        // The server may have ended the old code before its reply was lost.
        store.setState({code: null});
        throw error;
      }
      store.setState({isRateLimited: true});
      expireAt(store.getState().code?.renewsAt ?? askedAt + RATE_LIMIT_WAIT_MS);
    }
  }

  function expireAt(time: number) {
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(expire, time - Date.now());
  }

  function expire() {
    clearTimeout(expiryTimer);
    store.setState(({invite}) => ({
      code: null,
      invite: invite === 'none' ? 'none' : 'outdated',
    }));
    if (foreground.isActive()) {
      renewInBackground();
    }
  }

  foreground.subscribe(isActive => {
    const now = Date.now();
    const renewsAt = store.getState().code?.renewsAt ?? now;
    if (!isActive) {
      leftAt = now;
    } else if (now - leftAt > LONG_ABSENCE_MS || now >= renewsAt) {
      expire();
    }
  });
  pairing.events.on('paired', store.getState().forgetInvite);

  return store;
}
