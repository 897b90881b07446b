import {createStore} from 'zustand/vanilla';
import {
  type CodeProblem,
  findCodeProblem,
  type NearbyDevice,
  type Pairing,
  type PairingTarget,
  parseInvite,
  type Peer,
  readCodeInput,
} from '../pairing';
import type {NoticeStore} from './noticeStore';
import {
  requestPairing,
  type RequestContext,
  type RequestProblem,
} from './requestPairing';

export type PairingProblem = CodeProblem | RequestProblem;

const WORTH_RETRYING: PairingProblem[] = [
  'busy',
  'noAnswer',
  'serviceUnreachable',
  'unreachable',
];

interface SessionState {
  peer: Peer | null;
  checkNumber: string | null;
  isLinkOpen: boolean;
  isRequesting: boolean;
  problem: PairingProblem | null;
  retryTarget: PairingTarget | null;
  /** A request that waits for the user to agree to leave the present peer. */
  switchTarget: PairingTarget | null;
  pairByCode(text: string): void;
  pairByLink(url: string): void;
  /** Returns false if the QR code is not an invite. */
  pairByScan(text: string): boolean;
  pairWithNearby(device: NearbyDevice): void;
  confirmSwitch(): void;
  keepPeer(): void;
  retry(): void;
  cancelRequest(): void;
  dismissProblem(): void;
  disconnect(): void;
}

export function selectSessionState({
  peer,
  isLinkOpen,
  isRequesting,
}: SessionState) {
  if (peer) {
    return isLinkOpen ? 'paired' : 'disconnected';
  }
  return isRequesting ? 'pairing' : 'idle';
}

export function createSessionStore(
  context: RequestContext & {notices: NoticeStore},
) {
  const {pairing, transfers, notices} = context;
  let currentRequest = new AbortController();

  const store = createStore<SessionState>((set, get) => ({
    ...describeSession(pairing),
    isRequesting: false,
    problem: null,
    retryTarget: null,
    switchTarget: null,

    pairByCode(text) {
      const input = readCodeInput(text);
      const problem = findCodeProblem(input.code);
      if (problem) {
        showProblem(problem);
      } else if (!get().isRequesting) {
        pair({...input, discoveredVia: 'code', lanAddress: null});
      }
    },

    pairByLink(url) {
      const invite = parseInvite(url);
      if (invite) {
        pair({...invite, discoveredVia: 'link', lanAddress: null});
      } else {
        notices.getState().show('invalidInvite');
      }
    },

    pairByScan(text) {
      const invite = parseInvite(text);
      if (invite) {
        pair({...invite, discoveredVia: 'qr', lanAddress: null});
      }
      return invite !== null;
    },

    pairWithNearby({code, deviceId, lanAddress}) {
      if (!get().isRequesting) {
        pair({code, deviceId, lanAddress, discoveredVia: 'nearby'});
      }
    },

    confirmSwitch() {
      const {switchTarget} = get();
      set({switchTarget: null});
      if (switchTarget) {
        request(switchTarget);
      }
    },

    keepPeer: () => set({switchTarget: null}),

    retry() {
      const {retryTarget} = get();
      if (retryTarget) {
        pair(retryTarget);
      }
    },

    cancelRequest() {
      currentRequest.abort();
      set({isRequesting: false});
    },

    dismissProblem: () => showProblem(null),

    disconnect: () => pairing.session?.leave(),
  }));

  function showProblem(
    problem: PairingProblem | null,
    target: PairingTarget | null = null,
  ): void {
    const canRetry = problem !== null && WORTH_RETRYING.includes(problem);
    store.setState({problem, retryTarget: canRetry ? target : null});
  }

  function pair(target: PairingTarget): void {
    const wouldLeavePeer =
      store.getState().isLinkOpen && !pairing.isPairedWith(target.deviceId);
    if (transfers.isBusy) {
      notices.getState().show('transferRunning');
    } else if (wouldLeavePeer) {
      store.setState({switchTarget: target});
    } else {
      request(target);
    }
  }

  async function request(target: PairingTarget): Promise<void> {
    currentRequest.abort();
    currentRequest = new AbortController();
    const {signal} = currentRequest;
    store.setState({isRequesting: true, problem: null, retryTarget: null});
    const problem = await requestPairing(context, target, signal);
    if (!signal.aborted) {
      store.setState({isRequesting: false});
      showProblem(problem, target);
    }
  }

  pairing.events.on('change', () => store.setState(describeSession(pairing)));
  pairing.events.on('lost', showProblem);
  pairing.events.on('paired', () => {
    store.setState(describeSession(pairing));
    showProblem(null);
  });

  return store;
}

function describeSession({session}: Pairing) {
  return {
    peer: session?.peer ?? null,
    checkNumber: session?.link.checkNumber ?? null,
    isLinkOpen: session?.link.isOpen ?? false,
  };
}
