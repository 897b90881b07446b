import {createStore} from 'zustand/vanilla';

export type Notice =
  | 'copied'
  | 'deleteFailed'
  | 'fileMissing'
  | 'invalidInvite'
  | 'keepOpen'
  | 'offerWithdrawn'
  | 'openFailed'
  | 'saveFailed'
  | 'shareFailed'
  | 'transferRunning';

interface NoticeState {
  /** Wrapped, so that the same notice twice counts as a change. */
  shown: {notice: Notice} | null;
  show(notice: Notice): void;
  dismiss(): void;
}

export type NoticeStore = ReturnType<typeof createNoticeStore>;

export function createNoticeStore() {
  return createStore<NoticeState>(set => ({
    shown: null,
    show: notice => set({shown: {notice}}),
    dismiss: () => set({shown: null}),
  }));
}
