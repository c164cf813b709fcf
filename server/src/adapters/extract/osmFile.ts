import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { isNearIslands, type Point } from '@island-ride/core/places';
import { OSMTransform } from 'osm-pbf-parser-node';

export type Tags = Partial<Record<string, string>>;

export interface OsmNode extends Point {
  tags?: Tags;
}

export interface OsmWay {
  tags: Tags;
  /** Ways that meet share the same object. A node that the extract cut off is undefined. */
  nodes: (OsmNode | undefined)[];
}

export interface OsmMultipolygon {
  tags: Tags;
  members: { role: string; way: OsmWay }[];
}

export interface OsmData {
  namedNodes: OsmNode[];
  ways: OsmWay[];
  multipolygons: OsmMultipolygon[];
}

type Element = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
  | { type?: undefined }
);

/** Keeps only what lies around the islands, so that an extract of the whole region also fits. */
export async function readOsmFile(path: string): Promise<OsmData> {
  const nodes = new Map<number, OsmNode>();
  const ways = new Map<number, OsmWay>();
  const namedNodes: OsmNode[] = [];
  const multipolygons: OsmMultipolygon[] = [];

  function keep(element: Element): void {
    if (element.type === 'node' && isNearIslands(element)) {
      nodes.set(element.id, element);
      if (element.tags?.name) namedNodes.push(element);
    } else if (element.type === 'way' && element.refs.some((id) => nodes.has(id))) {
      const { id, tags = {}, refs } = element;
      ways.set(id, { tags, nodes: refs.map((ref) => nodes.get(ref)) });
    } else if (element.type === 'relation' && element.tags?.type === 'multipolygon') {
      const members = element.members.flatMap(({ type, ref, role }) => {
        const way = type === 'way' && ways.get(ref);
        return way ? { role, way } : [];
      });
      if (members.length > 0) multipolygons.push({ tags: element.tags, members });
    }
  }

  // The parser throws from `write` on a broken file, which `pipeline` catches only behind an iterator.
  await pipeline(
    createReadStream(path).iterator(),
    new OSMTransform(),
    async (blocks: AsyncIterable<Element[]>) => {
      for await (const block of blocks) block.forEach(keep);
    },
  );
  return { namedNodes, ways: [...ways.values()], multipolygons };
}

export function pointsOf(way: OsmWay): OsmNode[] {
  return way.nodes.filter((node) => node !== undefined);
}
