import {createStore} from 'zustand/vanilla';
import type {Pairing} from '../pairing';
import type {TransferRecord, Transfers} from '../transfer';

export type OpenSheet =
  | {kind: 'myCode'}
  | {kind: 'rename'}
  | {kind: 'record'; record: TransferRecord}
  | {kind: 'deleteFile'; record: TransferRecord};

interface SheetState {
  sheet: OpenSheet | null;
  open(sheet: OpenSheet): void;
  close(): void;
}

export function createSheetStore(pairing: Pairing, transfers: Transfers) {
  const store = createStore<SheetState>(set => ({
    sheet: null,
    open: sheet => set({sheet}),
    close: () => set({sheet: null}),
  }));

  pairing.events.on('paired', () => {
    const {sheet, close} = store.getState();
    if (sheet?.kind === 'myCode') {
      close();
    }
  });
  // An accepted transfer comes to the front, unless that would lose typed text.
  transfers.events.on('stateChange', ({record}) => {
    const {sheet, close} = store.getState();
    if (record.state === 'accepted' && sheet?.kind !== 'rename') {
      close();
    }
  });

  return store;
}
