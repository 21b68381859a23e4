import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps the messages it receives. */
export async function startSmtpInbox(port = 0) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text, headers }) => {
        messages.push({
          to: session.envelope.rcptTo.map(({ address }) => address).join(),
          subject,
          text,
          headers,
        });
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-session resets its connection.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return {
    port: smtpServer.server.address().port,
    messages,
    getLatestCode: (email) =>
      messages.findLast(({ to, text }) => to === email && /\d{6}/.test(text))?.text.match(/\d{6}/)[0],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
