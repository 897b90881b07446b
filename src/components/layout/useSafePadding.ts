import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardOpen} from './useIsKeyboardOpen';

export function useSafePadding() {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // An open keyboard covers the home bar.
    paddingBottom: useIsKeyboardOpen() ? 0 : insets.bottom,
  };
}
