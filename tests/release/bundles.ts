import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './expo';

/** Every file that went into the bundles in a folder. */
export function sourcesIn(folder) {
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);
}

/** The top folders of the repository that they came from. Metro's own preamble has no path. */
export function foldersOf(sources) {
  return [...new Set(sources.flatMap((source) => /^\/([^/]+)\//.exec(source)?.[1] ?? []))].sort();
}

/** The app exports for each platform, with that platform's own adapters and nothing from dev/. */
export async function assertCleanExport(platforms, flags = []) {
  const output = mkdtempSync(join(tmpdir(), 'island-ride-export-'));
  try {
    await runExpo('app', [
      ...['export', '--source-maps', '--output-dir', output, ...flags],
      ...platforms.flatMap((platform) => ['--platform', platform]),
    ]);
    for (const platform of platforms) {
      const sources = sourcesIn(join(output, '_expo/static/js', platform));
      const adapter = `/app/src/adapters/tokenStore${platform === 'web' ? '.web' : ''}.ts`;
      assert.deepEqual(foldersOf(sources), ['app', 'core', 'node_modules']);
      assert.ok(sources.includes(adapter), `The ${platform} bundle lacks ${adapter}`);
    }
  } finally {
    rmSync(output, { recursive: true, force: true });
  }
}
