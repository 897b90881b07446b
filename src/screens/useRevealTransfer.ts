import {useEffect, useRef} from 'react';
import {useIsWide, useStackNavigation} from '../components/layout';
import {type TransferStage, useTransferStage} from '../components/transfer';

/** Brings each new stage of a transfer into view, wherever the user is. */
export function useRevealTransfer(): void {
  const navigation = useStackNavigation();
  const stage = useTransferStage();
  const isWide = useIsWide();
  const revealedStage = useRef<TransferStage>('idle');

  useEffect(() => {
    const isOnlyResized = stage === revealedStage.current;
    revealedStage.current = stage;
    // A resize must not pull the user out of a screen such as Text compose.
    if (stage === 'idle' || (isOnlyResized && !navigation.isFocused())) {
      return;
    }
    if (isWide) {
      navigation.navigate('Tabs', {screen: 'Share'}, {pop: true});
    } else {
      navigation.navigate('Transfer');
    }
  }, [stage, isWide, navigation]);
}
