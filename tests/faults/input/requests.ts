import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { malformedJson, spoil, toJson } from './spoiling';

const FORM = 'multipart/form-data; boundary=edge';
const asText = (value) => (typeof value === 'string' ? value : (toJson(value) ?? ''));

/** A lone surrogate becomes the bytes that a careless encoder would write. */
const inAddress = (value) =>
  asText(value)
    .split(/[\ud800-\udfff]/u)
    .map(encodeURIComponent)
    .join('%ED%A0%BD');

const part = (disposition, content) => [
  `--edge\r\ncontent-disposition: form-data; ${disposition}\r\n\r\n`,
  content,
  '\r\n',
];

function toForm(fields, extra = []) {
  const parts = fields.flatMap(([name, value]) =>
    value instanceof File
      ? part(`name="${name}"; filename="${value.name}"\r\ncontent-type: ${value.type}`, value)
      : part(`name="${name}"`, asText(value)),
  );
  return new Blob([...parts, ...extra, '--edge--\r\n']);
}

/**
 * Every bad request that can be made of a route's valid input. Those marked `isValid` are only
 * odd: the server may take them, but must not fail.
 */
export function* badRequests({ method, path, input: schema, maxBytes, access }, sample) {
  const isInPath = (field) => path.includes(`{${field}}`);
  const isForm = Object.values(sample).some((value) => value instanceof File);
  const fieldsOf = (input) =>
    Object.entries(input).filter(([field, value]) => !isInPath(field) && value !== undefined);

  function encode(input) {
    const address = path.replace(/\{(\w+)\}/g, (_, field) => inAddress(input[field]));
    const fields = fieldsOf(input);
    if (method === 'GET') {
      const query = fields.map(([field, value]) => `${field}=${inAddress(value)}`);
      return { method, path: `${address}?${query.join('&')}` };
    }
    const headers = { 'content-type': isForm ? FORM : 'application/json' };
    const body = isForm ? toForm(fields) : toJson(Object.fromEntries(fields));
    return { method, path: address, headers, body };
  }

  const valid = encode(sample);
  const but = (fault, { headers, ...changes }) => ({
    ...valid,
    ...changes,
    headers: { ...valid.headers, ...headers },
    fault,
  });

  for (const { fault, field, input, isValid } of schema ? spoil(schema, sample) : []) {
    // Outside JSON everything is text, and a text field may take a number's digits.
    const sent = asText(input[field]);
    const asWords = { ...input, [field]: sent.toWellFormed() };
    const travelsAsText = method === 'GET' || isForm || isInPath(field);
    yield {
      ...encode(input),
      fault,
      isValid: isValid || (travelsAsText && (!sent || !schema(asWords).issues)),
    };
  }

  if (access !== 'anyone') {
    for (const token of ['', 'a.b.c', '\xff\xfe', 'e30.e30.', 'a'.repeat(8000)]) {
      yield but(`the token "${token.slice(0, 9)}"`, {
        headers: { authorization: `Bearer ${token}` },
      });
    }
    for (const key of ['', 'k'.repeat(8000)]) {
      yield but(`a key of ${key.length} letters`, { headers: { 'idempotency-key': key } });
    }
  }
  const oddHeaders = [
    'accept',
    'accept-encoding',
    'accept-language',
    'idempotency-key',
    'if-none-match',
    'range',
    'x-forwarded-for',
  ];
  yield but('odd headers', {
    headers: Object.fromEntries(oddHeaders.map((name) => [name, '\xff%00;q=-1e999,,"'])),
    isValid: true,
  });

  if (method === 'GET') {
    for (const [field] of fieldsOf(sample)) {
      yield but(`${field} twice`, { path: `${valid.path}&${field}=a`, isValid: true });
    }
    return;
  }

  const tooMuch = 'a'.repeat(maxBytes + 1);
  const headerAlone = { headers: { 'content-length': 2 * maxBytes }, body: '' };
  const fields = fieldsOf(sample);
  const form = (fault, body, type = FORM) =>
    but(fault, { headers: { 'content-type': type }, body });
  const aFile = (content) => part('name="file"; filename="a"', content);

  yield but('an unknown content type', { headers: { 'content-type': 'application/xml' } });
  yield form('a form with no boundary', toForm(fields), 'multipart/form-data');
  yield form('a form with another boundary', toForm(fields), `${FORM}s`);
  yield form('a form cut off in a file', toForm([], aFile('a'.repeat(99))).slice(0, -50));
  yield form('a form cut off in a heading', toForm([], aFile('a')).slice(0, 30));
  yield form('a form with too many files', toForm(fields, [...aFile('a'), ...aFile('b')]));
  yield form('a form with too many fields', toForm([...fields, ...Array(99).fill(['a', 'b'])]));
  yield form('a form with a built-in name', toForm([...fields, ['__proto__', 'a']]));
  yield form(
    'a form with broken JSON',
    toForm(fields, part('name="a"\r\ncontent-type: application/json', '{')),
  );
  yield form('an oversize file', toForm([], aFile(tooMuch)));
  if (isForm) return;

  yield but('an oversize body, announced', headerAlone);
  yield but('an oversize body, unannounced', {
    headers: { 'transfer-encoding': 'chunked' },
    body: valid.body.padEnd(maxBytes + 1),
  });
  for (const [fault, body] of Object.entries(malformedJson(sample, maxBytes)))
    yield but(fault, { body });
}

/** `fetch` would mend or refuse many of these requests. */
export async function send(serverUrl, token, { method, path, headers, body = '' }) {
  const bytes = Buffer.from(body instanceof Blob ? await body.arrayBuffer() : body);
  const length = headers?.['transfer-encoding'] ? {} : { 'content-length': bytes.length };
  return new Promise((resolve) => {
    const all = { authorization: `Bearer ${token}`, ...length, ...headers };
    const sending = request(serverUrl, { method, path, headers: all, timeout: 20_000 });
    sending
      .on('response', async (answer) =>
        resolve({ status: answer.statusCode, said: await text(answer).catch(String) }),
      )
      .on('timeout', () => sending.destroy(new Error('No answer')))
      .on('error', (error) => resolve({ status: 0, said: error.message }))
      .end(bytes);
  });
}
