import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {Foreground, Network, NetworkState} from '../services';

function toNetworkState({type, details}: NetInfoState): NetworkState {
  const isLocal = type !== 'none' && type !== 'cellular';
  const hasSubnet = type === 'wifi' || type === 'ethernet';
  if (hasSubnet && details.ipAddress && details.subnet) {
    return {
      isLocal,
      subnet: {address: details.ipAddress, mask: details.subnet},
    };
  }
  return {isLocal, subnet: null};
}

export function createNetwork(foreground: Foreground): Network {
  // The probe would call Google. Firebase's errors say "no internet" instead.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // A change of network while the app is away can pass without an event.
  foreground.subscribe(isActive => {
    if (isActive) {
      NetInfo.refresh();
    }
  });

  return {
    subscribe(listener) {
      let reported = '';
      return NetInfo.addEventListener(info => {
        const state = toNetworkState(info);
        if (JSON.stringify(state) !== reported) {
          reported = JSON.stringify(state);
          listener(state);
        }
      });
    },
  };
}
