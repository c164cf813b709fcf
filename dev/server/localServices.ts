import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { buffer, json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { MailSender } from '@island-ride/server/ports';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from './settings';

/** Something on loopback for a production adapter to talk to. */
interface LocalService {
  url: string;
  close: () => void;
}

async function listen(scheme: string, server: Server): Promise<LocalService> {
  await once(server.listen(0, LOOPBACK), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `${scheme}://${LOOPBACK}:${port}`, close: () => server.close() };
}

/** By default the library waits 100 ms to catch spammers. Its types do not have this option yet. */
const NO_PAUSE = { greetingDelay: 0 };

/** A real SMTP server, which accepts a mail once `mailbox` has. */
export function startSmtpServer(mailbox: MailSender): Promise<LocalService> {
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    ...NO_PAUSE,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) =>
          mailbox.send({ to: String(envelope.rcptTo[0]?.address), subject, text }),
        )
        .then(() => done(), done);
    },
  });
  // A sender that is killed hangs up in mid-mail.
  smtp.on('error', () => undefined);
  return listen('smtp', smtp.server);
}

export interface ExpoMessage {
  to: string;
  title: string;
  body: string;
  channelId: string;
}

/** Expo's push service as its SDK reads it. It accepts every message, and has no receipts yet. */
export function startPushService(received: ExpoMessage[]): Promise<LocalService> {
  async function answer(request: IncomingMessage): Promise<object> {
    if (request.url?.endsWith('/getReceipts')) return {};
    const isZipped = request.headers['content-encoding'] === 'gzip';
    const messages = (await json(
      isZipped ? request.pipe(createGunzip()) : request,
    )) as ExpoMessage[];
    return messages.map((message) => ({ status: 'ok', id: String(received.push(message)) }));
  }
  return listen(
    'http',
    createServer((request, response) => {
      answer(request).then(
        (data) => response.end(JSON.stringify({ data })),
        () => response.destroy(),
      );
    }),
  );
}
