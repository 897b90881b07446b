import React from 'react';
import {useDraftStore, useTransferStore} from '../../stores';
import {hasEnded} from '../../transfer';
import {Preparing} from './Preparing';
import {SendConfirm} from './SendConfirm';
import {TransferProgress} from './TransferProgress';
import {TransferResult} from './TransferResult';

/** A screen of its own on a phone, and beside Share in a wide window. */
export const TransferPanel: React.FC<{whenIdle?: React.ReactNode}> = ({
  whenIdle,
}) => {
  const current = useTransferStore(state => state.current);
  const draft = useDraftStore(state => state.draft);
  const preparedBytes = useDraftStore(state => state.preparedBytes);

  if (current && hasEnded(current.record.state)) {
    return <TransferResult record={current.record} />;
  }
  if (current) {
    return <TransferProgress status={current} />;
  }
  if (draft && preparedBytes !== null) {
    return <Preparing draft={draft} preparedBytes={preparedBytes} />;
  }
  return draft ? <SendConfirm draft={draft} /> : whenIdle;
};
