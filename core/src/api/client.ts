import { createORPCClient } from '@orpc/client';
import type { RouterContractClient } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi/fetch';
import { type } from 'arktype';
import { Refusal, refusals } from '../protocol';
import { type Contract, contract } from './contract';

/** Every answer carries the server's clock in this header, in milliseconds. */
export const SERVER_TIME_HEADER = 'server-time';

export const RefusalBody = type({
  code: 'string',
  message: 'string',
  'data?': 'Record<string, unknown>',
});

export interface CallContext {
  idempotencyKey?: string;
}

export type ApiClient = RouterContractClient<Contract, CallContext>;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

interface Connection {
  serverUrl: string;
  fetch: Fetch;
  token: () => string | null;
}

/** A typed client whose calls reject with a `Refusal` when the server turns them down. */
export function createApiClient({ serverUrl, fetch, token }: Connection): ApiClient {
  return createORPCClient(
    new OpenAPILink<CallContext>(contract, {
      origin: serverUrl,
      fetch: (url, init) => fetch(url, init),
      headers: ({ context }) => {
        const bearer = token();
        return {
          authorization: bearer ? `Bearer ${bearer}` : undefined,
          'idempotency-key': context.idempotencyKey,
        };
      },
      // Any other body is a reverse proxy's, answering while the server is down.
      errorResponseBodyDecoder: (body, { status }) =>
        RefusalBody.allows(body)
          ? new Refusal(status, body.code, body.message, body.data)
          : refusals.UNAVAILABLE(),
    }),
  );
}
