import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../support/build';
import { runExpo } from './expo';

/** Every file that went into the bundles in a folder. */
function sourcesIn(folder) {
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);
}

/** The top folders of the repository that they came from. Metro's own preamble has no path. */
function foldersOf(sources) {
  return [...new Set(sources.flatMap((source) => /^\/([^/]+)\//.exec(source)?.[1] ?? []))].sort();
}

// The web's modules are in Metro's cache, minified, from the build. The phones' are not.
test.each([
  [['web'], []],
  [['ios', 'android'], ['--no-minify']],
])(
  'the app exports for %s, with nothing from dev/',
  async (platforms, flags) => {
    const output = mkdtempSync(join(tmpdir(), 'island-ride-export-'));
    onTestFinished(() => rmSync(output, { recursive: true }));
    await runExpo('app', [
      'export',
      '--source-maps',
      '--no-bytecode',
      '--output-dir',
      output,
      ...flags,
      ...platforms.flatMap((platform) => ['--platform', platform]),
    ]);

    for (const platform of platforms) {
      const sources = sourcesIn(join(output, '_expo/static/js', platform));
      expect(foldersOf(sources), platform).toEqual(['app', 'core', 'node_modules']);
      expect(sources).toContain(
        `/app/src/adapters/tokenStore${platform === 'web' ? '.web' : ''}.ts`,
      );
    }
  },
  400_000,
);

test("the server's bundle holds nothing from dev/", () => {
  const sources = sourcesIn(join(ROOT, 'server/dist')).map((file) => join('/server/dist', file));
  expect(foldersOf(sources)).toEqual(['core', 'server']);
});
