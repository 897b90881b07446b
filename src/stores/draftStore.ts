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
import {countCodePoints, createUpdateGate, ignore} from '../utils';
import {type DraftSource, obtainFile} from './obtainFile';
import type {TransferStore} from './transferStore';

export type DraftProblem = PickProblem | 'readFailed';
export type TextProblem = 'textEmpty' | 'textTooLong';

/** The chosen file. It outlives a failed send, so a retry needs no new pick. */
export interface Draft extends OutgoingFile {
  source: DraftSource;
  /** Started at the pick, so it is often ready by the time the user sends. */
  hashing: Promise<string>;
  /** The device that the user agreed to send it to. */
  confirmedPeerId: string | null;
}

interface DraftState {
  draft: Draft | null;
  isPicking: boolean;
  /** The user has sent the draft, and the offer waits for its hash. */
  isPreparing: boolean;
  hashedBytes: number;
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
  let draftLifetime = new AbortController();

  const store = createStore<DraftState>((set, get) => ({
    draft: null,
    isPicking: false,
    isPreparing: false,
    hashedBytes: 0,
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
      const {draft, isPicking, isPreparing} = get();
      const isBusy = isPicking || isPreparing || transfers.isBusy;
      if (!draft || !pairing.session || isBusy) {
        return;
      }
      const {signal} = draftLifetime;
      set({isPreparing: true});
      transfer.getState().closeResult();
      try {
        await offer(draft, pairing.session.origin.peerDeviceId, signal);
        set({isPreparing: false});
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
      draftLifetime.abort();
      set({draft: null, isPreparing: false});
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
      const hashing = startHashing(file.path);
      store.setState({
        draft: {...file, source, hashing, confirmedPeerId: null},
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
    const sha256 = await draft.hashing;
    const file = await services.files.open(path);
    if (abort.aborted) {
      return;
    }
    store.setState({draft: {...draft, confirmedPeerId}});
    if (pairing.session && pairing.isPairedWith(confirmedPeerId)) {
      transfers.send(
        pairing.session,
        {fileName, mimeType, sizeBytes, sha256},
        file,
      );
    }
  }

  function startHashing(path: string): Promise<string> {
    const mayUpdate = createUpdateGate();
    draftLifetime = new AbortController();
    store.setState({hashedBytes: 0});
    const hashing = hashFile(
      services,
      path,
      draftLifetime.signal,
      hashedBytes => {
        if (mayUpdate()) {
          store.setState({hashedBytes});
        }
      },
    );
    // `send` reports a failure, if the draft gets that far.
    hashing.catch(ignore);
    return hashing;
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
