import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StackFrame, useIsWide, useStackNavigation} from '../components/layout';
import {TransferPanel, useTransferStage} from '../components/transfer';
import {useDraftStore, useSessionStore, useTransferStore} from '../stores';

export const TransferScreen: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const stage = useTransferStage();
  const isWide = useIsWide();
  const direction = useTransferStore(
    state => state.current?.record.direction ?? 'send',
  );
  const isLinkOpen = useSessionStore(state => state.isLinkOpen);
  const discard = useDraftStore(state => state.discard);
  const closeResult = useDraftStore(state => state.closeResult);

  useEffect(() => {
    // In a wide window, Share shows the same panel.
    if (stage === 'idle' || isWide) {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      return;
    }
    if (stage === 'result') {
      return navigation.addListener('beforeRemove', closeResult);
    }
    // Going back keeps a running transfer, and a pick that waits for a link.
    if (stage !== 'running' && isLinkOpen) {
      return navigation.addListener('beforeRemove', discard);
    }
  }, [stage, isWide, isLinkOpen, navigation, closeResult, discard]);

  const titles = {
    idle: '',
    confirm: t('transfer.confirmTitle'),
    preparing: t('transfer.preparing'),
    running: t(`transfer.${direction}.running`),
    result: t(`transfer.${direction}.result`),
  };

  return (
    <StackFrame title={titles[stage]}>
      <TransferPanel />
    </StackFrame>
  );
};
