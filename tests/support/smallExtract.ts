import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeExtract } from '@island-ride/dev/server/osmFile';
import { loadExtract } from '@island-ride/server/adapters/extract/index';

const at = (lat, lon) => ({ lat, lon });

function square(lat, lon, side) {
  const corners = [
    at(lat, lon),
    at(lat, lon + side),
    at(lat + side, lon + side),
    at(lat + side, lon),
  ];
  return [...corners, corners[0]];
}

/** Where the extract puts a hotel whose bundled pin is approximate. */
export const OCEAN_TERRACE = at(17.2912, -62.7318);

/** The server's ports for a made-up corner of Basseterre. */
export async function smallExtractPorts() {
  const folder = await mkdtemp(join(tmpdir(), 'extract-'));
  const path = join(folder, 'small.osm.pbf');
  await writeExtract(path, {
    nodes: [
      { ...OCEAN_TERRACE, tags: { tourism: 'hotel', name: 'Ocean Terrace Inn' } },
      { ...at(17.298, -62.724), tags: { shop: 'bakery', name: 'Breadfruit Bakery' } },
    ],
    ways: [
      {
        tags: { highway: 'primary', name: 'Tamarind Road' },
        points: [at(17.299, -62.74), at(17.299, -62.723), at(17.299, -62.705)],
      },
      { tags: { highway: 'residential' }, points: [at(17.299, -62.723), at(17.295, -62.723)] },
      { tags: { landuse: 'residential' }, points: square(17.296, -62.732, 0.008) },
      { tags: { natural: 'water' }, points: square(17.3, -62.718, 0.003) },
    ],
  });
  try {
    return await loadExtract(path);
  } finally {
    await rm(folder, { recursive: true });
  }
}
