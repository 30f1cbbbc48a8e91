import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  code: string;
}

export interface MailCatcher {
  url: string;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that hands over each mail and delivers none. */
export async function startMailCatcher(
  onMail: (mail: CaughtMail) => void,
): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, done) {
      simpleParser(stream).then(({subject = '', text}) => {
        const code = text?.match(/^\d+$/m)?.[0] ?? '';
        onMail({to: envelope.rcptTo[0].address, subject, code});
        done();
      }, done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
