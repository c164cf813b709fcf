import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, Geometry } from 'geojson';
import type { StreetMap } from '../../ports';
import type { OsmData, Tags } from './osmFile';
import { asArea, wayAsLine } from './shapes';

const MAX_ZOOM = 15;

/** For each class of a layer, the `key=value` tags that put a shape in it. The first to fit wins. */
type Classes = Record<string, RegExp>;

const ROADS: Classes = {
  major: /^highway=(motorway|trunk|primary)(_link)?$/,
  secondary: /^highway=(secondary|tertiary)(_link)?$/,
  street: /^highway=(unclassified|residential|living_street|road)$/,
  service: /^highway=service$/,
  path: /^highway=(track|path|footway|pedestrian|steps|cycleway|bridleway)$/,
};
const LAND_USES: Classes = {
  airport: /^aeroway=aerodrome$/,
  town: /^landuse=(residential|commercial|retail)$/,
  industry: /^landuse=(industrial|quarry|landfill|port)$/,
  farm: /^landuse=(farmland|farmyard|orchard|allotments)$/,
  forest: /^(landuse=forest|natural=wood)$/,
  grass:
    /^(landuse=(grass|meadow|cemetery|recreation_ground)|natural=(grassland|scrub|heath|wetland)|leisure=(park|golf_course|pitch))$/,
  sand: /^natural=(beach|sand)$/,
};
const WATER: Classes = { water: /^(natural=water|landuse=(reservoir|basin|salt_pond))$/ };
const WATERWAYS: Classes = { stream: /^waterway=(river|stream|canal)$/ };

/** Further out, these are too fine to see and would only cost a rider data. */
const FIRST_ZOOMS = new Map<unknown, number>([
  ['street', 11],
  ['service', 13],
  ['path', 13],
]);

function tileLayer<Shape extends { tags: Tags }>(
  shapes: Shape[],
  classes: Classes,
  draw: (shape: Shape) => Geometry | undefined,
): GeoJSONVT {
  const patterns = Object.entries(classes);
  const features = shapes.flatMap((shape): Feature[] => {
    const tags = Object.entries(shape.tags).map((tag) => tag.join('='));
    const [kind] = patterns.find(([, pattern]) => tags.some((tag) => pattern.test(tag))) ?? [];
    const geometry = kind && draw(shape);
    if (!geometry) return [];
    const { name } = shape.tags;
    return [{ type: 'Feature', geometry, properties: { class: kind, ...(name && { name }) } }];
  });
  return new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: MAX_ZOOM, indexMaxZoom: 0 },
  );
}

export function createTiles({ ways, multipolygons }: OsmData): Omit<StreetMap, 'places'> {
  const areas = [...multipolygons, ...ways];
  const layers = Object.entries({
    landuse: tileLayer(areas, LAND_USES, asArea),
    water: tileLayer(areas, WATER, asArea),
    waterways: tileLayer(ways, WATERWAYS, wayAsLine),
    roads: tileLayer(ways, ROADS, wayAsLine),
  });

  return {
    maxZoom: MAX_ZOOM,
    tile(z, x, y) {
      if (z > MAX_ZOOM) return null;
      const drawn = layers.flatMap(([name, layer]) => {
        const features = layer
          .getTile(z, x, y)
          ?.features.filter(({ tags }) => z >= (FIRST_ZOOMS.get(tags?.class) ?? 0));
        return features?.length ? [[name, { features }] as const] : [];
      });
      if (drawn.length === 0) return null;
      return fromGeojsonVt(Object.fromEntries(drawn), { version: 2, extent: 4096 });
    },
  };
}
