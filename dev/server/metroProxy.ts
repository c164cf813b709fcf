import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { createProxyServer } from 'httpxy';

const METRO_ROUTE =
  /^\/(app|assets|_expo|hot|message|inspector|status|symbolicate|open-stack-frame)([/?]|$)/;
const FILE = /^[^?]*\.\w+(\?|$)/;

/** Serves the client from the API's own origin, as production does, with reloading on edits. */
export function serveFromMetro(http: FastifyInstance, target: string): void {
  const proxy = createProxyServer({ target }).on('error', (_error, request) => {
    request?.socket.destroy();
  });

  function passToMetro(request: FastifyRequest, reply: FastifyReply, keep: () => void): void {
    const { url, headers, raw } = request;
    // A development build on a phone asks for its manifest at the root.
    if (!METRO_ROUTE.test(url) && !FILE.test(url) && !headers['expo-platform']) return keep();
    reply.hijack();
    const passing = request.ws ? proxy.ws(raw, raw.socket, {}) : proxy.web(raw, reply.raw);
    passing.catch(() => raw.socket.destroy());
  }

  http.all('/*', { onRequest: passToMetro }, ({ url }, reply) =>
    url === '/' ? reply.redirect('/app') : reply.callNotFound(),
  );
}
