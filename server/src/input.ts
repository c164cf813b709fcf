import { refusals } from '@island-ride/core/protocol';
import { type Type, type } from 'arktype';

const MAX_NESTING = 16;
const MAX_CAUSES = 5;

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((child) => nestsDeeperThan(levels - 1, child));
}

export function parseJson(text: string): object {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    throw refusals.INVALID_INPUT({ cause: 'it is not JSON' });
  }
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw refusals.INVALID_INPUT({ cause: 'it must be a JSON object' });
  }
  if (nestsDeeperThan(MAX_NESTING, value)) {
    throw refusals.INVALID_INPUT({ cause: `it nests deeper than ${MAX_NESTING} levels` });
  }
  return value;
}

/** Returns the input as the schema reads it, or refuses it and names the fields at fault. */
export function validate<Schema extends Type>(schema: Schema, input: unknown): Schema['infer'] {
  const result = schema(input);
  if (!(result instanceof type.errors)) return result;
  const causes = result.issues
    .slice(0, MAX_CAUSES)
    .map(({ path, message }) => `${path.join('.')} ${message}`.trim());
  throw refusals.INVALID_INPUT({ cause: causes.join('; ') });
}
