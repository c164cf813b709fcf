import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../../support/build';

/** There it finds the server's own versions of its libraries. */
export const SERVER_PROGRAM = join(ROOT, 'server/node_modules/.cache/serverProcess.mjs');

/** Vitest runs this once. Bundled, a server process starts in a third of the time. */
export async function setup() {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['tests/faults/support/serverProcess.ts'],
    outfile: SERVER_PROGRAM,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@island-ride/core': './core/src', '@island-ride/server': './server/src' },
  });
}
