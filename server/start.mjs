import { existsSync } from 'node:fs';

const BUILT = ['./dist/main.js', '../app/dist/service-worker.js'];

if (!BUILT.every((file) => existsSync(new URL(file, import.meta.url)))) {
  console.error('There is no complete build to start. Run this first: npm run build');
  process.exit(1);
}
await import(BUILT[0]);
