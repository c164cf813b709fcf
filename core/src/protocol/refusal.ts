export type RefusalData = Record<string, unknown>;

/** A request that the server understood and turned down. Nothing was changed. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly data?: RefusalData,
  ) {
    super(message);
  }
}

/** After any other failure a write may or may not have happened, so it is sent again unchanged. */
export function isDefinite(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status < 500;
}

export function fillIn(template: string, data: RefusalData = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) => String(data[name]));
}

type Refusals<Code extends string> = Record<Code, (data?: RefusalData) => Refusal>;

/** Turns a table of codes into functions that make each refusal. `{name}` is filled from its data. */
export function defineRefusals<Code extends string>(
  table: Record<Code, readonly [status: number, message: string]>,
): Refusals<Code> {
  const makers = Object.entries<(typeof table)[Code]>(table).map(([code, [status, template]]) => [
    code,
    (data?: RefusalData) => new Refusal(status, code, fillIn(template, data), data),
  ]);
  return Object.fromEntries(makers) as Refusals<Code>;
}

export const refusals = defineRefusals({
  INVALID_INPUT: [400, 'The request is not valid: {cause}'],
  NOT_SIGNED_IN: [401, 'Sign in to continue'],
  FORBIDDEN: [403, 'Your account may not do this'],
  NOT_FOUND: [404, 'Not found'],
  PRICE_CHANGED: [409, 'The price is now EC${price}. Nothing was booked'],
  TOO_LARGE: [413, 'The request is larger than {maxBytes} bytes'],
  IDEMPOTENCY_KEY_REUSED: [422, 'This Idempotency-Key was already used for a different request'],
  TOO_MANY_REQUESTS: [429, 'Too many requests. Wait a minute and try again'],
  INTERNAL: [500, 'Something went wrong on our side'],
  UNAVAILABLE: [503, 'The service is briefly unavailable. Try again'],
});
