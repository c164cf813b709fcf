import { randomUUID } from 'node:crypto';
import { FRIGATE_BAY, PORT_ZANTE } from '../../support/places';

/** A text field takes the first of these that its schema allows. */
const TEXTS = [
  'Plain words',
  '2027-01-12T14:00:00Z',
  '2027-01-12',
  '09:00',
  '+18694652521',
  '25.00',
  'someone@example.com',
  '123456',
  'words',
  '0-255',
  'a'.repeat(22),
  'a'.repeat(32),
  'a'.repeat(43),
  '',
];

export const shapeOf = (schema) => schema.in.toJsonSchema({ fallback: ({ base }) => base });

export const branchesOf = (shape) => shape.anyOf ?? shape.oneOf;

/** A copy of `value` with something else at `path`. */
export function withAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = withAt(value[key], rest, replacement);
  if (copy[key] === undefined) delete copy[key];
  return copy;
}

/** The path of every field, at every depth. */
export function pathsIn(value) {
  if (typeof value !== 'object' || value === null || value instanceof File) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...pathsIn(child).map((path) => [key, ...path]),
  ]);
}

function fill(shape, path, known) {
  const name = path.at(-1) ?? '';
  if (shape.format === 'uuid') return known[name] ?? randomUUID();
  if (branchesOf(shape)) return fill(branchesOf(shape)[0], path, known);
  if ('const' in shape || shape.enum) return shape.const ?? shape.enum.at(-1);
  if (shape.type === 'boolean') return true;
  if (shape.type === 'string') return known[name] ?? TEXTS[0];
  if (shape.type === 'array') {
    const items = shape.prefixItems ?? Array(shape.minItems || 1).fill(shape.items);
    return items.map((item) => fill(item, path, known));
  }
  if (shape.type === 'object') {
    const fields = Object.entries(shape.properties ?? {});
    return Object.fromEntries(
      fields.map(([key, field]) => [key, fill(field, [...path, key], known)]),
    );
  }
  if (!shape.type) return known.file;
  const place = path.includes('dropoff') ? FRIGATE_BAY : PORT_ZANTE;
  return place[name.slice(-3).toLowerCase()] ?? Math.max(shape.minimum ?? 1, 1);
}

/** A value that the schema allows, with every optional field. `known` gives texts by field name. */
export function sampleOf(schema, known, shape = shapeOf(schema)) {
  let sample = fill(shape, [], known);
  for (const text of TEXTS) {
    for (const { path } of schema(sample).issues ?? []) sample = withAt(sample, [...path], text);
  }
  const { issues } = schema(sample);
  if (issues) throw new Error(`Add a valid example to TEXTS: ${issues.join('; ')}`);
  return sample;
}
