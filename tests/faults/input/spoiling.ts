import { pathsIn, shapeOf, withAt } from './samples';

/** JSON that no JavaScript value turns into. */
class Raw {
  constructor(text) {
    this.text = text;
  }
}

/** No field of any kind may take these. */
const NEVER_VALID = {
  NUL: (valid) => `${typeof valid === 'string' ? valid : 'a'}\0b`,
  'a lone high surrogate': () => 'a\ud83d',
  'a lone low surrogate': () => '\ude95a',
  infinity: () => new Raw('1e999'),
  'deep nesting': () => new Raw(`${'['.repeat(1500)}${']'.repeat(1500)}`),
};

/** Whether these are valid depends on the field, so its schema is asked. */
const SELDOM_VALID = {
  nothing: undefined,
  null: null,
  true: true,
  'a list': ['a', 1],
  'an object': { toString: 1, length: 1e9 },
  'no text': '',
  'odd text': `%_\\'";--$1{}<b>`,
  'long text': '9'.repeat(3000),
  'a built-in name': '__proto__',
  'a huge amount': '99999999999999999999.99',
  'a negative amount': '-1.00',
  'a day that never was': '2027-02-31',
  'a far day': '2999-12-31',
  'a far time': '2999-12-31T23:59:59-23:59',
  'minus one': -1,
  'a fraction': 0.5,
  'more than 32 bits': 2 ** 31,
  'more than 64 bits': 1e300,
};

export function toJson(value) {
  let raw;
  const text = JSON.stringify(value, (_, part) =>
    part instanceof Raw && (raw = part) ? '\x01' : part,
  );
  return raw ? text.replace('"\\u0001"', raw.text) : text;
}

/**
 * The sample with one field spoiled, in every way. Other optional fields are left out, since some
 * exclude each other. `isValid` says that the schema still allows the result.
 */
export function* spoil(schema, sample) {
  const shape = shapeOf(schema);
  const required = shape.properties ? (shape.required ?? []) : Object.keys(sample);
  for (const path of pathsIn(sample)) {
    const base = Object.fromEntries([...required, path[0]].map((field) => [field, sample[field]]));
    const valid = path.reduce((value, key) => value[key], sample);
    const spoiled = (name, value) => ({
      fault: `${name} as ${path.join('.')}`,
      field: path[0],
      input: withAt(base, path, value),
    });
    for (const [name, make] of Object.entries(NEVER_VALID)) {
      yield { ...spoiled(name, make(valid)), isValid: false };
    }
    for (const [name, value] of Object.entries(SELDOM_VALID)) {
      const variant = spoiled(name, value);
      yield { ...variant, isValid: !schema(variant.input).issues };
    }
  }
}

/** Whole bodies or messages that are wrong, whatever their fields. */
export function malformedJson(sample, maxBytes) {
  const padded = (extra) => toJson({ ...sample, extra });
  const depth = Math.floor(Math.min(maxBytes, 60_000) / 8);
  return {
    'cut-off JSON': toJson(sample).slice(0, -1),
    'a bare list': '[]',
    'a bare null': 'null',
    'a bare text': '"a"',
    'bytes that are not UTF-8': Buffer.from([0xff, 0xfe, 0x00, 0x7b]),
    'an extra field nested deeply': padded(
      new Raw(`${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`),
    ),
  };
}
