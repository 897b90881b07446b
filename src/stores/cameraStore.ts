import {createStore} from 'zustand/vanilla';
import type {Services} from '../services';

interface CameraState {
  offersScan: boolean;
  access: 'asking' | 'granted' | 'denied' | 'unavailable';
  /** Prompts if it has to, so call it only when the user wants to scan. */
  requestAccess(): Promise<void>;
  reportFailure(): void;
}

export function createCameraStore({camera, device, foreground}: Services) {
  const isDesktop = device.platform === 'desktop';

  const store = createStore<CameraState>(set => ({
    offersScan: !isDesktop,
    access: 'asking',

    async requestAccess() {
      set({access: 'asking'});
      set({access: await askForAccess().catch(() => 'unavailable' as const)});
      await refresh();
    },

    reportFailure: () => set({access: 'unavailable'}),
  }));

  async function askForAccess() {
    if (!(await camera.isPresent())) {
      return 'unavailable';
    }
    return (await camera.requestPermission()) ? 'granted' : 'denied';
  }

  // The user may have been in Settings, or have plugged a camera in.
  async function refresh(): Promise<void> {
    const wasDenied = store.getState().access === 'denied';
    if (wasDenied && (await camera.getPermission()) === 'granted') {
      store.setState({access: 'granted'});
    }
    if (isDesktop) {
      const isPresent = await camera.isPresent().catch(() => false);
      store.setState({
        offersScan: isPresent && (await camera.getPermission()) !== 'denied',
      });
    }
  }

  foreground.subscribe(isActive => {
    if (isActive) {
      refresh();
    }
  });
  refresh();

  return store;
}
