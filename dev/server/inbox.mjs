import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a free loopback port. It relays nothing, and passes `{ to, subject, text }` to `onMail`. */
export async function startInbox(onMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then(({ subject, text }) => onMail({ to: session.envelope.rcptTo[0].address, subject, text }))
        .then(() => callback(), callback);
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { port: server.address().port, stop: () => new Promise((resolve) => smtpServer.close(resolve)) };
}
