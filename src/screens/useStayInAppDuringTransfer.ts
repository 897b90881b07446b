import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {BackHandler} from 'react-native';
import {
  selectIsTransferring,
  useNoticeStore,
  useTransferStore,
} from '../stores';

/** On the first screen, Android's back button would leave the app. */
export function useStayInAppDuringTransfer(): void {
  const isFocused = useIsFocused();
  const isTransferring = useTransferStore(selectIsTransferring);
  const showNotice = useNoticeStore(state => state.show);

  useEffect(() => {
    if (isFocused && isTransferring) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          showNotice('keepOpen');
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isFocused, isTransferring, showNotice]);
}
