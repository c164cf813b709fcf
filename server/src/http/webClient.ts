import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { addPageHeaders } from './securityHeaders';

/** The client's pages lie under `/app`, since the API has `/rides/{id}` and its like. */
export async function serveWebClient(http: FastifyInstance, root: string): Promise<void> {
  await http.register(async (pages) => {
    await addPageHeaders(pages, http.getDecorator<Settings>('settings'));
    await pages.register(fastifyStatic, { root, wildcard: false, index: false });
    pages.get('/', (_request, reply) => reply.redirect('/app'));
    for (const page of ['/app', '/app/*']) {
      pages.get(page, (_request, reply) => reply.sendFile('index.html'));
    }
  });
}
