import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import type {Mail} from '@ustapad/backend/mail/mailer';
import {simpleParser} from 'mailparser';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';

export interface Inbox {
  url: string;
  mails: Mail[];
  close(): Promise<void>;
}

/** A real SMTP server on a loopback port, which keeps what it is sent. */
export async function startInbox(options?: SMTPServerOptions): Promise<Inbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...options,
    onData(stream, {envelope}, done) {
      const to = envelope.rcptTo.map(recipient => recipient.address).join();
      // Parsing fails when a sender is killed in the middle of a mail.
      simpleParser(stream).then(({subject = '', text = ''}) => {
        mails.push({to, subject, text});
        done();
      }, done);
    },
  });
  // A sender that breaks off is told so itself, and must not stop the inbox.
  smtp.on('error', () => undefined);
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
