import {createStore} from 'zustand/vanilla';
import type {Pairing} from '../pairing';
import type {PickProblem, Services} from '../services';
import {
  discardFile,
  hashFile,
  MAX_TEXT_LENGTH,
  type OutgoingFile,
  type Transfers,
} from '../transfer';
import {countCodePoints, createUpdateGate} from '../utils';
import {type DraftSource, obtainFile} from './obtainFile';
import type {TransferStore} from './transferStore';

export type DraftProblem = PickProblem | 'readFailed';
export type TextProblem = 'textEmpty' | 'textTooLong';

/** The chosen file. It outlives a failed send, so a retry needs no new pick. */
export interface Draft extends OutgoingFile {
  source: DraftSource;
  sha256: string | null;
  /** The device that the user agreed to send it to. */
  confirmedPeerId: string | null;
}

interface DraftState {
  draft: Draft | null;
  isPicking: boolean;
  /** Null unless the draft is being hashed. */
  preparedBytes: number | null;
  problem: DraftProblem | null;
  /** Kept until it has arrived, so that leaving the screen loses nothing. */
  text: string;
  pickFile(): void;
  pickMedia(): void;
  setText(text: string): void;
  pickText(): TextProblem | null;
  send(): Promise<void>;
  retry(): void;
  discard(): void;
  closeResult(): void;
  dismissProblem(): void;
}

export function createDraftStore(
  services: Services,
  {
    pairing,
    transfers,
    transfer,
  }: {pairing: Pairing; transfers: Transfers; transfer: TransferStore},
) {
  let preparation = new AbortController();

  const store = createStore<DraftState>((set, get) => ({
    draft: null,
    isPicking: false,
    preparedBytes: null,
    problem: null,
    text: '',
    pickFile: () => pick({kind: 'file'}),
    pickMedia: () => pick({kind: 'media'}),
    setText: text => set({text}),

    pickText() {
      const {text} = get();
      if (text === '') {
        return 'textEmpty';
      }
      if (countCodePoints(text) > MAX_TEXT_LENGTH) {
        return 'textTooLong';
      }
      pick({kind: 'text', text});
      return null;
    },

    async send() {
      const {draft, isPicking, preparedBytes} = get();
      const isBusy = isPicking || preparedBytes !== null || transfers.isBusy;
      if (!draft || !pairing.session || isBusy) {
        return;
      }
      preparation = new AbortController();
      const {signal} = preparation;
      set({preparedBytes: 0});
      transfer.getState().closeResult();
      try {
        await offer(draft, pairing.session.origin.peerDeviceId, signal);
        set({preparedBytes: null});
      } catch {
        if (!signal.aborted) {
          get().discard();
          set({problem: 'readFailed'});
        }
      }
    },

    retry() {
      const isSamePeer = pairing.isPairedWith(
        get().draft?.confirmedPeerId ?? null,
      );
      if (isSamePeer && pairing.session?.link.isOpen) {
        get().send();
      } else {
        // This brings back Send confirm, which shows how the peer stands.
        transfer.getState().closeResult();
      }
    },

    discard() {
      const {draft} = get();
      preparation.abort();
      set({draft: null, preparedBytes: null});
      if (draft) {
        discardFile(services.files, draft.path);
      }
    },

    closeResult() {
      const {current, closeResult} = transfer.getState();
      if (current?.record.direction === 'send' && !transfers.isBusy) {
        get().discard();
      }
      closeResult();
    },

    dismissProblem: () => set({problem: null}),
  }));

  async function pick(source: DraftSource): Promise<void> {
    const {isPicking, discard} = store.getState();
    if (isPicking || transfers.isBusy) {
      return;
    }
    store.setState({isPicking: true, problem: null});
    const {file, problem = null} = await obtainFile(services, source);
    if (file) {
      discard();
      transfer.getState().closeResult();
      store.setState({
        draft: {
          ...file,
          source,
          sha256: null,
          confirmedPeerId: null,
        },
      });
    }
    store.setState({isPicking: false, problem});
  }

  async function offer(
    draft: Draft,
    confirmedPeerId: string,
    abort: AbortSignal,
  ): Promise<void> {
    const {path, fileName, mimeType, sizeBytes} = draft;
    const sha256 = draft.sha256 ?? (await hashWithProgress(path, abort));
    const file = await services.files.open(path);
    if (abort.aborted) {
      return;
    }
    store.setState({draft: {...draft, sha256, confirmedPeerId}});
    if (pairing.session && pairing.isPairedWith(confirmedPeerId)) {
      transfers.send(
        pairing.session,
        {fileName, mimeType, sizeBytes, sha256},
        file,
      );
    }
  }

  function hashWithProgress(path: string, abort: AbortSignal): Promise<string> {
    const mayUpdate = createUpdateGate();
    return hashFile(services, path, abort, preparedBytes => {
      if (mayUpdate()) {
        store.setState({preparedBytes});
      }
    });
  }

  transfers.events.on('stateChange', ({record}) => {
    const {draft, text, discard} = store.getState();
    if (record.direction === 'send' && record.state === 'completed') {
      discard();
      if (draft?.source.kind === 'text' && draft.source.text === text) {
        store.setState({text: ''});
      }
    }
  });

  return store;
}
