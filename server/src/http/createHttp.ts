import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { SERVER_TIME_HEADER } from '@island-ride/core/api';
import { refusals } from '@island-ride/core/protocol';
import { MINUTE } from '@island-ride/core/time';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { Caller } from '../caller';
import type { Ports } from '../ports';
import type { Settings } from '../settings';
import { readBodies } from './bodies';
import { drainOnClose } from './draining';
import { answerError } from './errors';
import { DATA_HEADERS } from './securityHeaders';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const ACCOUNT_REQUESTS_A_MINUTE = 6000;
/** A whole cruise ship can share one address. */
const ADDRESS_REQUESTS_A_MINUTE = 120_000;
/** One ride or one driver is smaller, so the busiest answers skip the work. */
const LEAST_COMPRESSED_BYTES = 3000;

export async function createHttp(
  { clock, log }: Ports,
  settings: Settings,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const http = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy ?? false,
    requestTimeout: 5 * MINUTE,
    frameworkErrors: answerError,
  });

  http.decorate('settings', settings);
  http.decorateRequest('caller', null);
  http.setErrorHandler(answerError);
  http.setNotFoundHandler((request, reply) => answerError(refusals.NOT_FOUND(), request, reply));
  drainOnClose(http);
  await readBodies(http);
  await http.register(compress, {
    threshold: LEAST_COMPRESSED_BYTES,
    encodings: ['br', 'gzip'],
    customTypes: /json|^text\/|protobuf/,
    globalDecompression: false,
  });
  await http.register(rateLimit, {
    timeWindow: MINUTE,
    cache: 50_000,
    keyGenerator: ({ caller, ip }) => caller?.id ?? ip,
    max: ({ caller }) => (caller ? ACCOUNT_REQUESTS_A_MINUTE : ADDRESS_REQUESTS_A_MINUTE),
    errorResponseBuilder: () => refusals.TOO_MANY_REQUESTS(),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });

  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DATA_HEADERS).header(SERVER_TIME_HEADER, clock.now().getTime());
    done();
  });
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    // The route's pattern is logged and not the address, which can hold a secret or a search.
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
    done();
  });
  return http;
}
