import {createStore} from 'zustand/vanilla';
import type {Unsubscribe} from '../../src/services';

export const DEFAULT_SWITCHES = {
  wifi: true,
  foreground: true,
  camera: true,
  cameraPermission: true,
  localNetworkPermission: true,
  corruptOneByte: false,
};

export type SwitchName = keyof typeof DEFAULT_SWITCHES;
export const SWITCH_NAMES = Object.keys(DEFAULT_SWITCHES) as SwitchName[];

/** The world around a previewed device. The stage and the tests set it. */
export const switches = createStore(() => ({
  ...DEFAULT_SWITCHES,
  /** The URL of the picture in front of the camera. */
  cameraPicture: null as string | null,
}));

declare global {
  interface Window {
    previewSwitches?: typeof switches;
  }
}
window.previewSwitches = switches;

export function onSwitch(
  name: SwitchName,
  listener: (isOn: boolean) => void,
): Unsubscribe {
  return switches.subscribe((state, previous) => {
    if (state[name] !== previous[name]) {
      listener(state[name]);
    }
  });
}
