import { SECOND } from '@island-ride/core/time';
import type { FastifyInstance } from 'fastify';

/** By then the app has given up on the request, and will send it again. */
const PATIENCE = 20 * SECOND;

/** Node closes only the connections that are idle at that instant, and would keep the rest alive. */
export function drainOnClose(http: FastifyInstance): void {
  const { server } = http;
  const timers: NodeJS.Timeout[] = [];
  http.addHook('preClose', (done) => {
    timers.push(
      setInterval(() => server.closeIdleConnections(), SECOND / 10),
      setTimeout(() => server.closeAllConnections(), PATIENCE),
    );
    done();
  });
  http.addHook('onClose', (_http, done) => {
    timers.forEach(clearTimeout);
    done();
  });
}
