import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeExtract } from '@island-ride/dev/server/osmFile';
import { loadExtract } from '@island-ride/server/adapters/extract/index';
import { onTestFinished } from 'vitest';

/** A point so many kilometres east and north of a spot in the middle of St Kitts. */
export function at(east, north, tags) {
  return { lat: 17.33 + north / 110.67, lon: -62.79 + east / 106.3, ...(tags && { tags }) };
}

export function way(tags, ...corners) {
  return { tags, points: corners.map((corner) => at(...corner)) };
}

export async function scratchFile() {
  const folder = await mkdtemp(join(tmpdir(), 'extract-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return join(folder, 'map.osm.pbf');
}

export async function load(extract) {
  const path = await scratchFile();
  await writeExtract(path, extract);
  return loadExtract(path);
}
