import {useEffect, useRef} from 'react';
import {useIsWide, useStackNavigation} from '../components/layout';
import {type TransferStage, useTransferStage} from '../components/transfer';
import {useSessionStore} from '../stores';

/** Brings each new stage of a transfer into view, wherever the user is. */
export function useRevealTransfer(): void {
  const navigation = useStackNavigation();
  const stage = useTransferStage();
  const isWide = useIsWide();
  const isLinkOpen = useSessionStore(state => state.isLinkOpen);
  const canSend = stage === 'confirm' && isLinkOpen;
  const revealedStage = useRef<TransferStage>('idle');

  useEffect(() => {
    const isSameStage = stage === revealedStage.current;
    revealedStage.current = stage;
    // A resize, or a link for a waiting pick, shows the same stage again, but
    // not over another screen that is in use.
    if (stage === 'idle' || (isSameStage && !navigation.isFocused())) {
      return;
    }
    if (isWide) {
      navigation.navigate('Tabs', {screen: 'Share'}, {pop: true});
    } else {
      navigation.navigate('Transfer');
    }
  }, [stage, isWide, canSend, navigation]);
}
