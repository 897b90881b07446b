import {Linking} from 'react-native';
import type {Links} from '../services';

export function createLinks(): Links {
  let usedLaunchUrl: string | null = null;

  return {
    subscribe(listener) {
      Linking.getInitialURL().then(url => {
        // Android gives the same link again whenever it recreates the activity.
        if (url && url !== usedLaunchUrl) {
          usedLaunchUrl = url;
          listener(url);
        }
      });
      const subscription = Linking.addEventListener('url', ({url}) =>
        listener(url),
      );
      return () => subscription.remove();
    },
    open: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
  };
}
