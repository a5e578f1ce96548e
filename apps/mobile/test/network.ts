type Listener = (state: { isConnected: boolean }) => void;

/** The phone's connection. While it is down, calls fail and open streams are cut. */
export const network = {
  isConnected: true,
  /** Set to let the next write reach the server but lose its answer on the way back. */
  losesNextAnswer: false,
  listeners: new Set<Listener>(),

  setConnected(isConnected: boolean): void {
    network.isConnected = isConnected;
    for (const listener of network.listeners) listener({ isConnected });
  },
};
