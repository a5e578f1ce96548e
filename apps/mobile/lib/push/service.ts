import type { LiveMessage, Notice } from '@latchway/shared/contracts/live';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onReconnect, reportReachable } from '@/lib/connection';
import { readStream } from './stream';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

export interface PushService {
  /** Starts receiving, and gives the token that names this subscription. */
  register(): Promise<string>;
  /** Gives the function that unsubscribes. */
  onNotice(listener: (notice: Notice) => void): () => void;
}

/** Push over the API's own event stream. What was missed while away is replayed on reconnect. */
export class LivePushService implements PushService {
  private readonly listeners = new Set<(notice: Notice) => void>();
  private readonly storageKey: string;
  private lastSequence: number | undefined;
  private failures = 0;
  private isClosed = false;
  private connection?: AbortController;
  private wake?: () => void;

  constructor(
    private readonly session: { token: string; userId: string },
    private readonly onChange: () => void,
  ) {
    this.storageKey = `latchway.notices.${session.userId}`;
  }

  async register(): Promise<string> {
    const saved = await AsyncStorage.getItem(this.storageKey);
    if (saved !== null) this.lastSequence = Number(saved);
    void this.stayConnected();
    return this.storageKey;
  }

  onNotice(listener: (notice: Notice) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): void {
    this.isClosed = true;
    this.connection?.abort();
    this.wake?.();
  }

  private async stayConnected(): Promise<void> {
    const stopWatching = onReconnect(() => this.wake?.());
    while (!this.isClosed) {
      this.connection = new AbortController();
      await readStream({
        token: this.session.token,
        after: this.lastSequence,
        connection: this.connection,
        onMessage: (message) => this.receive(message),
      }).catch(() => {
        // One drop is routine; a second failure in a row means that the server is out of reach.
        if (!this.isClosed && this.failures > 0) reportReachable(false);
      });
      if (!this.isClosed) await this.pause();
    }
    stopWatching();
  }

  /** The jitter spreads the reconnections that follow a server restart. */
  private pause(): Promise<void> {
    const longest = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, longest * (0.5 + Math.random() / 2));
      this.wake = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  private receive(message: LiveMessage): void {
    if (message.type === 'ready') {
      this.failures = 0;
      reportReachable(true);
      // A first connection starts from now; later ones advance only as notices arrive.
      if (this.lastSequence === undefined) this.advanceTo(message.sequence);
    } else if (message.type === 'notice' && message.notice.sequence > (this.lastSequence ?? 0)) {
      this.advanceTo(message.notice.sequence);
      for (const listener of this.listeners) listener(message.notice);
    }
    this.onChange();
  }

  private advanceTo(sequence: number): void {
    this.lastSequence = sequence;
    void AsyncStorage.setItem(this.storageKey, String(sequence));
  }
}
