import { refusals } from '@island-ride/core/protocol';
import type { onRequestHookHandler } from 'fastify';
import { LOOPBACK } from './settings';

/**
 * The panel hands out sessions and Metro hands out source code, so no other site that is open in
 * the browser may reach them: neither by calling across origins, nor by pointing its name here.
 */
export function ownPagesOnly(publicUrl: string): onRequestHookHandler {
  const names = ['localhost', LOOPBACK, new URL(publicUrl).hostname];
  return ({ host, hostname, headers: { origin } }, _reply, done) => {
    const isOwn = names.includes(hostname) && (origin === undefined || origin === `http://${host}`);
    done(isOwn ? undefined : refusals.FORBIDDEN());
  };
}
