import { assertCleanExport } from './bundles';

// Like the type check, this compiles the app and runs none of it, so it belongs to `npm run check`.
await assertCleanExport(['ios', 'android'], ['--no-minify', '--no-bytecode']);
console.log('The iOS and Android bundles export, with nothing from dev/');
