import type { Type } from 'arktype';

/**
 * Who may call a route.
 * - `account`: anybody signed in. The operation still checks whose record it is.
 * - `customer`: an account that may book, so one with a profile and no suspension.
 * - `driver`: an account that has applied to drive. Approval is checked where work is taken on,
 *   so that a trip under way can finish after a suspension.
 */
export type Access = 'anyone' | 'account' | 'customer' | 'driver' | 'operator';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

const MAX_BODY_BYTES = 64 * 1024;

interface RouteDetails<Input, Output> {
  summary: string;
  /** Path parameters together with the query (GET) or the body. */
  input?: Input;
  /** Fields that it does not declare are never sent. With none, the answer is 204. */
  output?: Output;
  maxBytes?: number;
  /** The answer's Cache-Control. By default nothing may keep it. */
  cache?: string;
}

export interface RouteSpec<Who extends Access = Access> extends RouteDetails<Type, Type> {
  access: Who;
  method: Method;
  path: `/${string}`;
  maxBytes: number;
}

/** `Sent` is the input as a client writes it, and `Received` as its handler gets it. */
export interface Route<Who extends Access, Sent, Received, Answer> {
  spec: RouteSpec<Who>;
  /** Only for the type checker. */
  types?: { sent: Sent; received: Received; answer: Answer };
}

interface Shape<In = unknown, Out = In> {
  inferIn: In;
  infer: Out;
}

/** The only way to declare a route, so none exists that does not say who may call it. */
export function route<
  Who extends Access,
  Input extends Shape = Shape<void>,
  Output extends Shape = Shape<void>,
>(
  access: Who,
  address: `${Method} /${string}`,
  details: RouteDetails<Input, Output>,
): NoInfer<Route<Who, Input['inferIn'], Input['infer'], Output['infer']>>;
export function route(
  access: Access,
  address: string,
  details: RouteDetails<Shape, Shape>,
): object {
  const [method, path] = address.split(' ');
  return { spec: { access, method, path, maxBytes: MAX_BODY_BYTES, ...details } };
}
