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
  const revealedStage = useRef<TransferStage>('idle');

  useEffect(() => {
    const isSameStage = stage === revealedStage.current;
    revealedStage.current = stage;
    // A resize or a new link shows it again, but not over a screen in use.
    if (stage === 'idle' || (isSameStage && !navigation.isFocused())) {
      return;
    }
    if (isWide) {
      navigation.navigate('Tabs', {screen: 'Share'}, {pop: true});
    } else {
      navigation.navigate('Transfer');
    }
  }, [stage, isWide, isLinkOpen, navigation]);
}
