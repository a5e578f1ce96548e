import { network } from '../network';

export const getNetworkStateAsync = async () => ({ isConnected: network.isConnected });

export function addNetworkStateListener(listener: (state: { isConnected: boolean }) => void) {
  network.listeners.add(listener);
  return { remove: () => network.listeners.delete(listener) };
}
