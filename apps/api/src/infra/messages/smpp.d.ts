declare module 'smpp' {
  import type { EventEmitter } from 'node:events';

  type Command = (
    fields: object,
    onAnswer: (answer: { command_status: number }) => void,
  ) => boolean;

  export interface Session extends EventEmitter {
    bind_transmitter: Command;
    submit_sm: Command;
    send(pdu: unknown): void;
    destroy(): void;
  }

  const smpp: {
    connect(options: object): Session;
    ESME_RINVDSTADR: number;
    ESME_RINVMSGLEN: number;
  };
  export default smpp;
}
