import { get } from 'node:http';
import { network } from '../../network';

/** The part of `expo/fetch` that the event stream uses, over a real socket. */
export function fetch(url: string, init: { headers: Record<string, string>; signal: AbortSignal }) {
  return new Promise((resolve, reject) => {
    if (!network.isConnected) throw new Error('The network is down');
    const request = get(url, { headers: init.headers, agent: false }, (response) => {
      const chunks = response[Symbol.asyncIterator]();
      resolve({
        status: response.statusCode,
        ok: response.statusCode === 200,
        body: { getReader: () => ({ read: () => chunks.next() }) },
      });
    });
    const cut = () => request.destroy();
    const cutWhenDown = () => network.isConnected || cut();
    network.listeners.add(cutWhenDown);
    init.signal.addEventListener('abort', cut);
    request.on('error', reject).on('close', () => network.listeners.delete(cutWhenDown));
  });
}
