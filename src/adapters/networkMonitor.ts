import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/devices/network';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo would otherwise poll a Google address. The app probes its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null until the state is known.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
