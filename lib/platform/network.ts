import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Connection, Network } from '@/lib/dependencies';

// Not `isInternetReachable`: it is true behind an iOS login page, and false on an Android clinic LAN.
function toConnection({ isConnected, type }: NetworkState): Connection {
  return { connected: isConnected === true, wifi: type === NetworkStateType.WIFI };
}

export const network: Network = {
  current: async () => toConnection(await getNetworkStateAsync()),

  subscribe(listener) {
    let last: Connection | undefined;
    const changes = addNetworkStateListener((state) => {
      // Android also reports changes that mean nothing here, such as the signal's strength.
      const next = toConnection(state);
      if (next.connected !== last?.connected || next.wifi !== last.wifi) listener();
      last = next;
    });
    const foreground = AppState.addEventListener('change', (state) => {
      last = undefined;
      if (state === 'active') listener();
    });
    return () => {
      changes.remove();
      foreground.remove();
    };
  },
};
