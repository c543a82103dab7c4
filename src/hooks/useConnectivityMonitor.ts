import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';

import { useConnectivity } from '@/stores/connectivity';

export function useConnectivityMonitor(): void {
  // isInternetReachable is false on a network that reaches only a self-hosted server.
  const isOnline = useNetworkState().isConnected !== false;
  useEffect(() => useConnectivity.setState({ isOnline }), [isOnline]);
}
