import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that can go away and come back. It refuses `nobody@`. */
export async function startMailServer() {
  let smtp;
  const server = {
    port: 0,
    received: [],
    async up() {
      smtp = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 50,
        onRcptTo: ({ address }, _, done) =>
          done(address.startsWith('nobody@') ? new Error('No such user') : undefined),
        onData: (stream, _, done) =>
          void simpleParser(stream).then((mail) => done(void server.received.push(mail)), done),
      });
      smtp.on('error', () => {});
      await once(smtp.listen(server.port, '127.0.0.1'), 'listening');
      server.port = smtp.server.address().port;
    },
    down: () => new Promise((resolve) => smtp.close(resolve)),
    to: (address) => server.received.filter((mail) => mail.to.text === address),
  };
  await server.up();
  return server;
}
