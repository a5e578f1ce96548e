export interface Transport<Message> {
  /** `id` is the same on every attempt. Any error but `Rejected` is worth another try. */
  send(message: Message, id: string): Promise<void>;
  close(): void;
}

/** The other side will never take this message. */
export class Rejected extends Error {}

export const TIMEOUT_MS = 15_000;
