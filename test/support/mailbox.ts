import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

/** A real SMTP server on loopback, which keeps what it is sent. */
export const startMailbox = async () => {
  const mails: {to: string[]; body: string}[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, {envelope}, done) =>
      text(stream).then(body => {
        mails.push({to: envelope.rcptTo.map(({address}) => address), body});
        done();
      }),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
      MAIL_FROM: 'cards@example.com',
    },
    /** The code in the latest mail to this address. */
    codeFor: (email: string) =>
      mails.findLast(mail => mail.to.join() === email)?.body.match(/ is (\d{8})\./)?.[1],
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
};
