import React from 'react';
import {useDraftStore, useTransferStore} from '../../stores';
import {Preparing} from './Preparing';
import {SendConfirm} from './SendConfirm';
import {TransferProgress} from './TransferProgress';
import {TransferResult} from './TransferResult';
import {useTransferStage} from './useTransferStage';

/** A screen of its own on a phone, and beside Share in a wide window. */
export const TransferPanel: React.FC<{whenIdle?: React.ReactNode}> = ({
  whenIdle,
}) => {
  const current = useTransferStore(state => state.current);
  const draft = useDraftStore(state => state.draft);

  switch (useTransferStage()) {
    case 'idle':
      return whenIdle;
    case 'confirm':
      return draft && <SendConfirm draft={draft} />;
    case 'preparing':
      return draft && <Preparing draft={draft} />;
    case 'running':
      return current && <TransferProgress status={current} />;
    case 'result':
      return current && <TransferResult record={current.record} />;
  }
};
