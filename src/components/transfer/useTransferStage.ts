import {useDraftStore, useTransferStore} from '../../stores';
import {hasEnded} from '../../transfer';

export type TransferStage =
  | 'idle'
  | 'confirm'
  | 'preparing'
  | 'running'
  | 'result';

export function useTransferStage(): TransferStage {
  const transferState = useTransferStore(state => state.current?.record.state);
  const hasDraft = useDraftStore(state => state.draft !== null);
  const isPreparing = useDraftStore(state => state.isPreparing);

  if (transferState) {
    return hasEnded(transferState) ? 'result' : 'running';
  }
  if (hasDraft) {
    return isPreparing ? 'preparing' : 'confirm';
  }
  return 'idle';
}
