import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { clearMailbox, extractSignInCode, storeMail } from './mailbox';

/** Mail to this domain is rejected, which shows the app's state after a failed send. */
const UNDELIVERABLE_DOMAIN = 'undeliverable.example';

async function receiveMail(stream: Readable, recipients: string[]): Promise<void> {
  const { from, subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
  const mail = { from: from?.address ?? '', recipients, subject, text, html };
  storeMail(mail);

  const code = extractSignInCode(mail);
  const summary = code === null ? subject : `sign-in code ${code}`;
  console.log(`Mail to ${recipients.join(', ')}: ${summary}`);
}

/** Starts a loopback SMTP server that accepts any login, and stores mail instead of relaying it. */
export function startSmtpServer(port: number): SMTPServer {
  clearMailbox();
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth(auth, _session, callback) {
      callback(null, { user: auth.username });
    },
    onRcptTo({ address }, _session, callback) {
      const isUndeliverable = address.endsWith(`@${UNDELIVERABLE_DOMAIN}`);
      callback(isUndeliverable ? new Error(`mailbox ${address} is unavailable`) : null);
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      receiveMail(stream, recipients).then(() => callback(), callback);
    },
  });
  server.on('error', (error) => console.error(`SMTP server on port ${port}: ${error.message}`));
  server.listen(port, '127.0.0.1');
  return server;
}
