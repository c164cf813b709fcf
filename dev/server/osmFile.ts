import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import type { Point } from '@island-ride/core/places';
import { PbfWriter } from 'pbf';

// Field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format.

type Tags = Record<string, string>;

interface Node extends Point {
  tags?: Tags;
}

export interface Way {
  tags?: Tags;
  /** Ways join where they have a point at the same position. */
  points: Node[];
}

interface Extract {
  nodes?: Node[];
  ways?: Way[];
  multipolygons?: { tags: Tags; outer: Way[]; inner?: Way[] }[];
}

const BLOCK_SIZE = 8000;
const UNITS_IN_A_DEGREE = 1e7;
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };
const WAY_MEMBER = 1;

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function deltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function fileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

/** Each element's id is its place in `elements`, counted from 1. */
function dataBlocks<Element extends { tags?: Tags }>(
  kind: keyof typeof GROUP_FIELDS,
  elements: Element[],
  writeRest: (pbf: PbfWriter, element: Element, stringId: (text: string) => number) => void,
): Buffer[] {
  return Array.from({ length: Math.ceil(elements.length / BLOCK_SIZE) }, (_, block) => {
    const strings = new Map([['', 0]]);
    function stringId(text: string): number {
      const id = strings.get(text) ?? strings.size;
      strings.set(text, id);
      return id;
    }
    const encode = (element: Element, id: number): Uint8Array =>
      message((pbf) => {
        if (kind === 'node') pbf.writeSVarintField(1, id);
        else pbf.writeVarintField(1, id);
        pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(stringId));
        pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(stringId));
        writeRest(pbf, element, stringId);
      });

    const skipped = block * BLOCK_SIZE;
    const group = message((pbf) => {
      elements.slice(skipped, skipped + BLOCK_SIZE).forEach((element, index) => {
        pbf.writeBytesField(GROUP_FIELDS[kind], encode(element, skipped + index + 1));
      });
    });
    const table = message((pbf) => strings.forEach((_id, text) => pbf.writeStringField(1, text)));
    const content = message((pbf) => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    });
    return fileBlock('OSMData', content);
  });
}

/** Writes an invented map as an OpenStreetMap `.osm.pbf`, for tests and benchmarks. */
export async function writeExtract(path: string, extract: Extract): Promise<void> {
  const relations = (extract.multipolygons ?? []).map(({ tags, outer, inner = [] }) => ({
    tags: { type: 'multipolygon', ...tags },
    members: [...outer, ...inner],
    roles: [...outer.map(() => 'outer'), ...inner.map(() => 'inner')],
  }));
  const ways = [...(extract.ways ?? []), ...relations.flatMap(({ members }) => members)];

  const units = (degrees: number): number => Math.round(degrees * UNITS_IN_A_DEGREE);
  const positionOf = ({ lat, lon }: Point): string => `${units(lat)} ${units(lon)}`;
  const nodes = new Map<string, Node>();
  for (const node of [...ways.flatMap(({ points }) => points), ...(extract.nodes ?? [])]) {
    nodes.set(positionOf(node), { ...nodes.get(positionOf(node)), ...node });
  }
  const nodeIds = new Map([...nodes.keys()].map((position, index) => [position, index + 1]));

  const header = message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  await writeFile(path, [
    fileBlock('OSMHeader', header),
    ...dataBlocks('node', [...nodes.values()], (pbf, { lat, lon }) => {
      pbf.writeSVarintField(8, units(lat));
      pbf.writeSVarintField(9, units(lon));
    }),
    ...dataBlocks('way', ways, (pbf, { points }) => {
      pbf.writePackedSVarint(8, deltas(points.map((point) => nodeIds.get(positionOf(point)) ?? 0)));
    }),
    ...dataBlocks('relation', relations, (pbf, { members, roles }, stringId) => {
      pbf.writePackedVarint(8, roles.map(stringId));
      pbf.writePackedSVarint(9, deltas(members.map((way) => ways.indexOf(way) + 1)));
      pbf.writePackedVarint(10, Array<number>(members.length).fill(WAY_MEMBER));
    }),
  ]);
}
