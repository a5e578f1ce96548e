import { liveMessage, openLiveStream, type LiveMessage } from '@latchway/shared/contracts/live';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { serverUrl } from '@/lib/api';
import { endSession } from '@/lib/session';
import { currentLanguage } from '@/lib/text';

/** The server sends a heartbeat well within this, so silence means that the connection is dead. */
const SILENCE_MS = 70_000;

interface StreamOptions {
  token: string;
  after: number | undefined;
  connection: AbortController;
  onMessage: (message: LiveMessage) => void;
}

/** Reads one connection to the event stream until it ends, fails or is aborted. */
export async function readStream({ token, after, connection, onMessage }: StreamOptions) {
  const watch = () => setTimeout(() => connection.abort(), SILENCE_MS);
  let watchdog = watch();
  try {
    const query = after === undefined ? '' : `?after=${after}`;
    const response = await fetch(`${serverUrl}/v1${openLiveStream.path}${query}`, {
      signal: connection.signal,
      headers: {
        Accept: 'text/event-stream',
        'Accept-Language': currentLanguage(),
        Authorization: `Bearer ${token}`,
      },
    });
    if (response.status === 401) endSession(token);
    if (!response.ok || !response.body) return;

    const parser = createParser({
      onEvent: ({ data }) => {
        // A newer server may send kinds of message that this app doesn't know.
        const message = liveMessage.safeParse(JSON.parse(data)).data;
        if (message) onMessage(message);
      },
    });
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(watchdog);
      watchdog = watch();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(watchdog);
    connection.abort();
  }
}
