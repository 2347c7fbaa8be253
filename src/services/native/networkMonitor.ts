import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../device';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo otherwise probes a Google address on iOS, and the app makes no request by default.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
