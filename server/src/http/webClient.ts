import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The client's pages lie under `/app`, since the API has `/rides/{id}` and its like. */
export async function serveWebClient(http: FastifyInstance, root: string): Promise<void> {
  await http.register(fastifyStatic, { root, wildcard: false, index: false });
  http.get('/', (_request, reply) => reply.redirect('/app'));
  for (const page of ['/app', '/app/*']) {
    http.get(page, (_request, reply) => reply.sendFile('index.html'));
  }
}
