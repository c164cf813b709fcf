import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

function exportWebClient() {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    ['--max-semi-space-size=128', expo, 'export', '--platform', 'web'],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/**
 * Keeps what the page has just loaded anyway, and the riders' screens that features put off in an
 * `everyday.ts`. The map, the driver's screens and the console are kept once they are opened.
 */
async function writeServiceWorker() {
  const page = await readFile('dist/index.html', 'utf8');
  await generateSW({
    swDest: 'dist/service-worker.js',
    globDirectory: 'dist',
    globPatterns: [
      '{index.html,manifest.json,favicon.ico,icons/192.png}',
      ...page.match(/_expo\/static\/[^"]+/g),
      '_expo/static/js/web/everyday-*.js',
    ],
    dontCacheBustURLsMatching: /^_expo\//,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: [/^\/(app\b|\?|$)/],
    runtimeCaching: [
      {
        urlPattern: ({ sameOrigin, url }) =>
          sameOrigin && /^\/(_expo\/|assets\/|map\/worker\.mjs)/.test(url.pathname),
        handler: 'CacheFirst',
        options: { cacheName: 'on-demand', expiration: { maxEntries: 60 } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

exportWebClient();
await writeServiceWorker();
await Promise.all(
  (await readdir('dist', { recursive: true }))
    .filter((file) => /\.(html|js|css|json|ico|wav)$/.test(file))
    .map((file) => precompress(`dist/${file}`)),
);
