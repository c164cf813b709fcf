import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { SMTPServer } from 'smtp-server';
import { startProxy } from './proxy';

async function behindProxy(server, received) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxy = await startProxy({ host: '127.0.0.1', port: server.address().port });
  function close() {
    proxy.close();
    server.close();
  }
  return { ...proxy, received, close };
}

/** `received` lists the address of each e-mail. */
export function startSmtp() {
  const received = [];
  const smtp = new SMTPServer({
    logger: false,
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      stream.resume().on('end', () => {
        received.push(envelope.rcptTo[0].address);
        done();
      });
    },
  });
  return behindProxy(smtp.on('error', () => undefined).server, received);
}

/** A stand-in for Expo's push service, which takes and delivers every push. */
export function startExpo() {
  const received = [];
  const server = createServer(async (request, response) => {
    const isZipped = request.headers['content-encoding'] === 'gzip';
    const sent = await json(isZipped ? request.pipe(createGunzip()) : request).catch(() => []);
    if (!sent.ids) received.push(...sent);
    const data = sent.ids
      ? Object.fromEntries(sent.ids.map((id) => [id, { status: 'ok' }]))
      : sent.map(({ to }) => ({ status: 'ok', id: to }));
    response.end(JSON.stringify({ data }));
  });
  return behindProxy(server, received);
}
