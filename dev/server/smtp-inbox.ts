import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  signInCode: string | undefined;
}

export interface SmtpInbox {
  url: string;
  port: number;
  stop(): Promise<void>;
}

/** An SMTP server on loopback that passes each mail to `onMail` and delivers none. */
export async function startSmtpInbox(
  onMail: (mail: ReceivedMail) => void,
  requestedPort = 0,
): Promise<SmtpInbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const receiveMail = async (): Promise<void> => {
        const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
        onMail({
          to: session.envelope.rcptTo[0].address,
          subject,
          text,
          signInCode: /\d{6}/.exec(text)?.[0],
        });
      };
      receiveMail().then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(requestedPort, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
