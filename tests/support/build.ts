import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Vitest runs this once before the tests that need the production build. */
export function setup() {
  // Vitest's NODE_ENV of "test" would make Babel compile the app for Jest.
  execFileSync('npm', ['run', 'build'], {
    cwd: ROOT,
    env: { ...process.env, NODE_ENV: 'production' },
    encoding: 'utf8',
  });
}
