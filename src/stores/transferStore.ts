import {createStore} from 'zustand/vanilla';
import type {Services} from '../services';
import {
  hasEnded,
  type TransferRecord,
  type Transfers,
  type TransferStatus,
} from '../transfer';
import type {NoticeStore} from './noticeStore';

interface TransferStoreState {
  /** An offer that waits for this user's answer. */
  incomingOffer: TransferRecord | null;
  /** The transfer on screen: running, or ended and not yet closed. */
  current: TransferStatus | null;
  isCancelling: boolean;
  accept(): void;
  decline(): void;
  cancel(): void;
  closeResult(): void;
}

export type TransferStore = ReturnType<typeof createTransferStore>;

export function selectIsTransferring({
  incomingOffer,
  current,
}: TransferStoreState): boolean {
  return (
    incomingOffer !== null ||
    (current !== null && !hasEnded(current.record.state))
  );
}

export function createTransferStore(
  {foreground, wakeLock}: Services,
  {transfers, notices}: {transfers: Transfers; notices: NoticeStore},
) {
  const store = createStore<TransferStoreState>((set, get) => ({
    incomingOffer: null,
    current: null,
    isCancelling: false,
    accept: () => transfers.accept(),
    decline: () => transfers.decline(),

    cancel() {
      transfers.cancel();
      set({isCancelling: transfers.isBusy});
    },

    closeResult() {
      const {current} = get();
      if (current && hasEnded(current.record.state)) {
        set({current: null});
      }
    },
  }));

  const isOnScreen = ({id}: TransferRecord) =>
    id === store.getState().current?.record.id;

  function showState(status: TransferStatus) {
    const {record} = status;
    if (
      record.direction === 'send' ||
      record.state === 'accepted' ||
      isOnScreen(record)
    ) {
      store.setState(({isCancelling}) => ({
        current: status,
        incomingOffer: null,
        isCancelling: isCancelling && transfers.isBusy,
      }));
    } else if (record.state === 'offered') {
      store.setState({incomingOffer: record});
    } else {
      store.setState({incomingOffer: null});
      if (record.state !== 'declined') {
        notices.getState().show('offerWithdrawn');
      }
    }
  }

  transfers.events.on('stateChange', status => {
    wakeLock.setHeld(transfers.isBusy);
    showState(status);
  });
  transfers.events.on('progress', status => {
    if (isOnScreen(status.record)) {
      store.setState({current: status});
    }
  });
  foreground.subscribe(isActive => transfers.setAway(!isActive));

  return store;
}
