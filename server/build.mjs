import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const libraries = ['package.json', '../core/package.json']
  .flatMap((manifest) => Object.keys(JSON.parse(readFileSync(manifest, 'utf8')).dependencies))
  .filter((name) => name !== '@island-ride/core');

// Only our own TypeScript is bundled. Libraries load from node_modules, as their authors intend.
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: libraries,
});
