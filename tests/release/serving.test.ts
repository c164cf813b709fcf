import { join } from 'node:path';
import { createHttp, serveAppLinks } from '@island-ride/server/http/index';
import { createLog } from '@island-ride/server/adapters/log';
import { systemClock } from '@island-ride/server/adapters/systemClock';
import { expect, test } from 'vitest';
import { ROOT } from '../support/build';
import { worldForTest } from '../support/test';

const bareHttp = (settings) =>
  createHttp({ clock: systemClock, log: createLog('silent') }, settings);

test('pages, scripts and large answers are compressed, and kept as long as is safe', async () => {
  const { url } = await worldForTest({ webClient: join(ROOT, 'app/dist') });
  async function get(path, headers) {
    const answer = await fetch(url + path, {
      headers: { 'accept-encoding': 'gzip, br', ...headers },
    });
    return {
      ...Object.fromEntries(answer.headers),
      status: answer.status,
      text: await answer.text(),
    };
  }

  const page = await get('/app/console/tours');
  expect(page).toMatchObject({
    'cache-control': 'no-cache',
    'content-encoding': 'br',
    'content-security-policy': expect.stringContaining("script-src 'self';"),
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
    'referrer-policy': 'no-referrer',
    'x-frame-options': 'SAMEORIGIN',
  });
  const again = await get('/app', { 'if-none-match': page.etag, 'cache-control': 'max-age=0' });
  expect(again.status).toBe(304);
  expect((await get('/service-worker.js'))['cache-control']).toBe('no-cache');

  const script = page.text.match(/\/_expo\/[^"]+\.js/g).at(-1);
  for (const path of [script, '/map/worker.mjs']) {
    const plain = await get(path, { 'accept-encoding': 'identity' });
    for (const encoding of ['br', 'gzip']) {
      const { text, ...headers } = await get(path, { 'accept-encoding': encoding });
      expect(text === plain.text).toBe(true);
      expect(headers).toMatchObject({
        'content-encoding': encoding,
        'content-type': expect.stringContaining('javascript'),
        'cache-control': 'public, max-age=31536000, immutable',
        vary: expect.stringMatching(/accept-encoding/i),
      });
    }
  }
  expect((await get('/openapi.json'))['content-encoding']).toBe('br');
  expect(await get('/health')).not.toHaveProperty('content-encoding');
  expect((await get('/_expo/static/js/web/gone.js')).status).toBe(404);
});

test.each([
  [undefined, '127.0.0.1'],
  ['10.0.0.0/24', '127.0.0.1'],
  ['10.0.0.0/24, 127.0.0.1', '203.0.113.7'],
])('with TRUST_PROXY=%s, a forwarded request is taken to come from %s', async (trustProxy, ip) => {
  const http = (await bareHttp({ trustProxy })).get('/', (request) => request.ip);
  const headers = { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' };
  expect((await http.inject({ url: '/', headers })).body).toBe(ip);
});

test('the server vouches for the phone apps that its settings name', async () => {
  const http = await bareHttp({});
  serveAppLinks(http, {
    iosAppId: 'ABCDE12345.kn.islandride.app',
    androidApp: 'kn.islandride.app, 1a:2b',
  });
  const read = async (name) => (await http.inject(`/.well-known/${name}`)).json();

  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.kn.islandride.app'], components: [{ '/': '/app/*' }] },
  ]);
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'kn.islandride.app', sha256_cert_fingerprints: ['1A:2B'] } },
  ]);
});
