import {AppState} from 'react-native';
import type {Foreground} from '../services';

// iOS says "inactive" for system prompts and Control Centre, while the app runs on.
const isActiveIn = (state: string) => state !== 'background';

export const foreground: Foreground = {
  isActive: () => isActiveIn(AppState.currentState),

  subscribe(listener) {
    let wasActive = foreground.isActive();
    const subscription = AppState.addEventListener('change', state => {
      if (isActiveIn(state) !== wasActive) {
        wasActive = isActiveIn(state);
        listener(wasActive);
      }
    });
    return () => subscription.remove();
  },

  isCovered: () => AppState.currentState === 'inactive',

  onUncovered(listener) {
    let wasCovered = foreground.isCovered();
    const subscription = AppState.addEventListener('change', state => {
      if (wasCovered && state === 'active') {
        listener();
      }
      wasCovered = state === 'inactive';
    });
    return () => subscription.remove();
  },
};
