import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { expect, test } from 'vitest';
import { OPEN_SEA } from '../../support/places';
import { at, load, way } from './smallMap';

const square = (tags, x, y, side) =>
  way(tags, [x, y], [x + side, y], [x + side, y + side], [x, y + side], [x, y]);

const VILLAGE = {
  nodes: [
    at(0.2, 0.2, { place: 'village', name: 'Mango Walk', alt_name: 'The Walk;Mango' }),
    at(0.3, 0.3, { natural: 'peak', name: 'Monkey Peak' }),
    { ...OPEN_SEA, tags: { tourism: 'attraction', name: 'The Wreck' } },
  ],
  ways: [
    way({ highway: 'primary', name: 'Cane Road' }, [0, 0], [0.2, 0]),
    way({ highway: 'primary', name: 'Cane Road' }, [0.2, 0], [0.4, 0]),
    way({ highway: 'footway' }, [0, 0], [0, 0.4]),
    way({ waterway: 'stream' }, [0.1, 0], [0.1, 0.4]),
    square({ natural: 'water' }, 0, 0.1, 0.2),
    square({ tourism: 'hotel', name: 'Windmill Inn' }, 0.2, 0.2, 0.1),
  ],
  multipolygons: [
    {
      tags: { landuse: 'forest' },
      outer: [way({}, [0, 0], [0.4, 0], [0.4, 0.4]), way({}, [0, 0], [0, 0.4], [0.4, 0.4])],
      inner: [square({}, 0.1, 0.1, 0.2)],
    },
    { tags: { landuse: 'farmland' }, outer: [way({}, [0, 0], [0.3, 0.1])] },
  ],
};

/** What the tile over the village holds at a zoom. */
function drawn(streetMap, z) {
  const { lat, lon } = at(0.2, 0.2);
  const x = Math.floor(((lon + 180) / 360) * 2 ** z);
  const y = Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z);
  const { layers } = new VectorTile(new PbfReader(streetMap.tile(z, x, y)));
  const shapesOf = (layer) =>
    Array.from({ length: layer.length }, (_, index) => layer.feature(index)).map((shape) => ({
      ...shape.properties,
      rings: shape.loadGeometry().length,
    }));
  return Object.fromEntries(Object.entries(layers).map(([name, layer]) => [name, shapesOf(layer)]));
}

test('tiles hold named roads, water and land use, with footpaths only close up', async () => {
  const { streetMap } = await load(VILLAGE);
  const mainRoad = { class: 'major', name: 'Cane Road', rings: 1 };
  expect(drawn(streetMap, 13)).toEqual({
    roads: [mainRoad, mainRoad, { class: 'path', rings: 1 }],
    waterways: [{ class: 'stream', rings: 1 }],
    water: [{ class: 'water', rings: 1 }],
    landuse: [{ class: 'forest', rings: 2 }],
  });
  expect(drawn(streetMap, 11).roads).toEqual([mainRoad, mainRoad]);
  expect(streetMap.tile(13, 0, 0)).toBeNull();
});

test('each named place and street that a taxi can reach is listed once', async () => {
  const { places } = (await load(VILLAGE)).streetMap;
  expect(places).toMatchObject([
    { name: 'Mango Walk', aliases: ['The Walk', 'Mango'], key: 'place', value: 'village' },
    { name: 'Cane Road', key: 'highway' },
    { name: 'Windmill Inn', value: 'hotel', lat: expect.closeTo(at(0.25, 0.25).lat, 5) },
  ]);
});
