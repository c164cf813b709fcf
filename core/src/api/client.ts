import { type } from 'arktype';
import { Refusal, refusals, type Route, type RouteSpec } from '../protocol';
import { type Contract, contract } from './contract';

/** Every answer carries the server's clock in this header, in milliseconds. */
export const SERVER_TIME_HEADER = 'server-time';

const RefusalBody = type({
  code: 'string',
  message: 'string',
  'data?': 'Record<string, unknown>',
});

export interface CallContext {
  idempotencyKey?: string;
}

interface CallOptions {
  context?: CallContext;
}

/** One function for each route of a part of the contract. */
type Calls<Group> = {
  [Key in keyof Group]: Group[Key] extends Route<infer _Who, infer Sent, infer _Got, infer Answer>
    ? undefined extends Sent
      ? (input?: Sent, options?: CallOptions) => Promise<Answer>
      : (input: Sent, options?: CallOptions) => Promise<Answer>
    : Calls<Group[Key]>;
};

export type ApiClient = Calls<Contract>;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

interface Connection {
  serverUrl: string;
  fetch: Fetch;
  token: () => string | null;
}

type Input = Record<string, unknown>;

/** The input fills the path. The rest goes as a query, as a form if it has a file, or as JSON. */
function encode(
  { method, path }: RouteSpec,
  input: Input,
): { address: string; body?: string | FormData } {
  const address = path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(input[name])),
  );
  const rest = Object.entries(input).filter(
    ([name, value]) => value !== undefined && !path.includes(`{${name}}`),
  );
  if (rest.length === 0) return { address };
  const fields = rest.filter(([, value]) => value !== null);
  if (method === 'GET') {
    const query = new URLSearchParams(
      fields.map(([name, value]): [string, string] => [name, String(value)]),
    );
    return { address: `${address}?${query.toString()}` };
  }
  if (!fields.some(([, value]) => value instanceof Blob)) {
    return { address, body: JSON.stringify(Object.fromEntries(rest)) };
  }
  const body = new FormData();
  for (const [name, value] of fields)
    body.append(name, value instanceof Blob ? value : String(value));
  return { address, body };
}

async function decode(response: Response): Promise<unknown> {
  const { ok, status, headers } = response;
  if (!ok) {
    const body: unknown = await response.json().catch(() => null);
    // Any other body is a reverse proxy's, answering while the server is down.
    if (!RefusalBody.allows(body)) throw refusals.UNAVAILABLE();
    throw new Refusal(status, body.code, body.message, body.data);
  }
  if (status === 204) return undefined;
  const kind = headers.get('content-type') ?? '';
  const name = /filename="(.*)"/.exec(headers.get('content-disposition') ?? '')?.[1];
  if (name) return new File([await response.blob()], decodeURIComponent(name), { type: kind });
  return kind.startsWith('application/json') ? response.json() : response.blob();
}

/**
 * A typed client whose calls reject with a `Refusal` when the server turns them down. oRPC has one,
 * but Metro would bundle its whole server with it: a tenth of the web client's first download.
 */
export function createApiClient({ serverUrl, fetch, token }: Connection): ApiClient {
  async function call(spec: RouteSpec, input: Input = {}, options?: CallOptions): Promise<unknown> {
    const { address, body } = encode(spec, input);
    const [bearer, key] = [token(), options?.context?.idempotencyKey];
    const headers = {
      ...(typeof body === 'string' && { 'content-type': 'application/json' }),
      ...(bearer && { authorization: `Bearer ${bearer}` }),
      ...(key !== undefined && { 'idempotency-key': key }),
    };
    return decode(await fetch(serverUrl + address, { method: spec.method, headers, body }));
  }

  function callsFor(group: object): object {
    if ('spec' in group) return call.bind(null, group.spec as RouteSpec);
    return Object.fromEntries(
      Object.entries(group).map(([key, child]) => [key, callsFor(child as object)]),
    );
  }
  return callsFor(contract) as ApiClient;
}
