import type {
  Foreground,
  Links,
  Network,
  SystemTheme,
  WakeLock,
} from '../../../src/services';
import {onSwitch, switches} from '../switches';

export const foreground: Foreground = {
  isActive: () => switches.getState().foreground,
  subscribe: listener => onSwitch('foreground', listener),
  isCovered: () => false,
  onUncovered: () => () => {},
};

export const network: Network = {
  subscribe(listener) {
    const report = () =>
      listener({isLocal: switches.getState().wifi, subnet: null});
    queueMicrotask(report);
    return onSwitch('wifi', report);
  },
};

export function createLinks(launchLink: string | null): Links {
  return {
    subscribe(listener) {
      if (launchLink) {
        listener(launchLink);
      }
      return () => {};
    },
    async open(url) {
      window.open(url, '_blank', 'noopener');
    },
    // As if the user went to Settings, allowed everything and came back.
    async openSettings() {
      switches.setState({
        foreground: false,
        cameraPermission: true,
        localNetworkPermission: true,
      });
      switches.setState({foreground: true});
    },
  };
}

export const systemTheme: SystemTheme = {
  follow(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};

/** A computer's screen does not lock in the middle of a transfer. */
export const wakeLock: WakeLock = {setHeld() {}};
