import { basename } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { addPageHeaders } from './securityHeaders';

const CONTENT_HASH = /[-.][\da-f]{32}[.@]/;

function cacheRuleFor(path: string): string {
  return CONTENT_HASH.test(basename(path)) ? 'public, max-age=31536000, immutable' : 'no-cache';
}

/** The client's pages lie under `/app`, since the API has `/rides/{id}` and its like. */
export async function serveWebClient(http: FastifyInstance, root: string): Promise<void> {
  await http.register(async (pages) => {
    await addPageHeaders(pages, http.getDecorator<Settings>('settings'));
    await pages.register(fastifyStatic, {
      root,
      wildcard: false,
      index: false,
      preCompressed: true,
      globIgnore: ['**/*.{br,gz}'],
      setHeaders: (reply, path) => void reply.header('cache-control', cacheRuleFor(path)),
    });
    pages.get('/', (_request, reply) => reply.redirect('/app'));
    for (const page of ['/app', '/app/*']) {
      pages.get(page, (_request, reply) => reply.sendFile('index.html'));
    }
  });
}
