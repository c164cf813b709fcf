import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from '../support/build';
import { assertCleanExport, foldersOf, sourcesIn } from './bundles';

test("the web client's bundles hold nothing from dev/", () => assertCleanExport(['web']));

test("the server's bundle holds nothing from dev/", () => {
  const sources = sourcesIn(join(ROOT, 'server/dist')).map((file) => join('/server/dist', file));
  expect(foldersOf(sources)).toEqual(['core', 'server']);
});
