import { createHash } from 'node:crypto';
import { type Contract, type ListedRoute, listRoutes } from '@island-ride/core/api';
import { requiredText } from '@island-ride/core/protocol';
import { JsonSchemaCoercer, StandardJsonSchemaConverter } from '@orpc/json-schema';
import { type } from 'arktype';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { stringify } from 'safe-stable-stringify';
import { type Authenticate, checkAccess } from '../caller';
import { validate } from '../input';
import type { Attempt, Call, Handlers } from './handlers';
import { DATA_HEADERS } from './securityHeaders';

type Handler = (call: Call<unknown, unknown>) => unknown;

const KeyHeader = type({ 'Idempotency-Key': requiredText(200) });

function inputReader({ input, method }: ListedRoute): (request: FastifyRequest) => unknown {
  if (!input) return () => undefined;
  const schema = input.onDeepUndeclaredKey('delete');
  if (method !== 'GET') {
    return ({ body, params }) => validate(schema, { ...(body as object), ...(params as object) });
  }
  // A query has only strings, so its numbers and booleans are found from the schema.
  const coercer = new JsonSchemaCoercer();
  const shape = new StandardJsonSchemaConverter().convert(input, 'input');
  return ({ query, params }) =>
    validate(schema, coercer.coerce(shape, { ...(query as object), ...(params as object) }));
}

/** Compiling these is most of a server's start, so servers in one process share them. */
const ROUTES = listRoutes().map((route) => ({
  ...route,
  readInput: inputReader(route),
  output: route.output?.onDeepUndeclaredKey('delete'),
}));

function readAttempt(
  { caller, headers, routeOptions }: FastifyRequest,
  input: unknown,
): Attempt | undefined {
  const key = headers['idempotency-key'];
  if (!caller || key === undefined) return undefined;
  return {
    userId: caller.id,
    key: validate(KeyHeader, { 'Idempotency-Key': key })['Idempotency-Key'],
    fingerprint: createHash('sha256')
      .update(stringify([routeOptions.url, input]))
      .digest(),
  };
}

/** A `File` is offered for saving under its name; a nameless `Blob` is shown in place. */
async function sendBlob(reply: FastifyReply, blob: Blob): Promise<Buffer> {
  if (blob instanceof File) {
    reply.header('content-disposition', `attachment; filename="${encodeURIComponent(blob.name)}"`);
  }
  reply.type(blob.type);
  return Buffer.from(await blob.arrayBuffer());
}

/** A driver's phone gets one every 5 s, and it has no content for those headers to guard. */
function sendNothing(reply: FastifyReply): FastifyReply {
  for (const name of Object.keys(DATA_HEADERS)) reply.removeHeader(name);
  return reply.status(204).send();
}

/** Gives each route of the contract its access check, size limit, validation and handler. */
export function registerRoutes(
  http: FastifyInstance,
  handlers: Handlers<Contract>,
  authenticate: Authenticate,
): void {
  for (const route of ROUTES) {
    const { access, method, path, maxBytes, keys, readInput, output, cache = 'no-store' } = route;
    const handle = keys.reduce<object>(
      (group, key) => Reflect.get(group, key) as object,
      handlers,
    ) as Handler;

    http.route({
      method,
      url: path.replace(/\{(\w+)\}/g, ':$1'),
      bodyLimit: maxBytes,
      // This runs before the body is read, so a stranger cannot make the server take an upload.
      async onRequest(request) {
        if (access === 'anyone') return;
        const token = request.headers.authorization?.replace(/^Bearer /i, '');
        request.caller = checkAccess(access, token ? await authenticate(token) : null);
      },
      async handler(request, reply) {
        const input = readInput(request);
        const attempt = readAttempt(request, input);
        const answer = await handle({ input, attempt, caller: request.caller, ip: request.ip });
        reply.header('cache-control', cache);
        if (!output) return sendNothing(reply);
        return answer instanceof Blob ? sendBlob(reply, answer) : output.assert(answer);
      },
    });
  }
}
