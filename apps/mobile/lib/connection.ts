import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

/** A phone can have a network and still not reach the server, so both are tracked. */
const useConnection = create(() => ({ hasNetwork: true, serverAnswers: true }));

const online = (state = useConnection.getState()) => state.hasNetwork && state.serverAnswers;

export const isOnline = (): boolean => online();
export const useIsOnline = (): boolean => useConnection(online);

export function reportReachable(serverAnswers: boolean): void {
  if (useConnection.getState().serverAnswers !== serverAnswers) {
    useConnection.setState({ serverAnswers });
  }
}

/** Calls back each time the connection returns. Gives the function that unsubscribes. */
export const onReconnect = (listener: () => void): (() => void) =>
  useConnection.subscribe((state, before) => {
    if (online(state) && !online(before)) listener();
  });

export function watchNetwork(): () => void {
  const apply = ({ isConnected }: NetworkState) =>
    useConnection.setState({ hasNetwork: isConnected !== false, serverAnswers: true });
  void getNetworkStateAsync().then(apply);
  const subscription = addNetworkStateListener(apply);
  return () => subscription.remove();
}
