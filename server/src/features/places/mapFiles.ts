import { openAsBlob } from 'node:fs';
import { createRequire } from 'node:module';
import { refusals } from '@island-ride/core/protocol';
import { notoGlyphFallback } from 'smp-noto-glyphs';
import type { Ports } from '../../ports';

const PROTOBUF = { type: 'application/x-protobuf' };

/** A browser starts a worker only from its page's own origin. */
export function readWorker(): Promise<Blob> {
  const path = createRequire(import.meta.url).resolve('maplibre-gl/dist/maplibre-gl-worker.mjs');
  return openAsBlob(path, { type: 'text/javascript' });
}

export async function readGlyphs(font: string, range: string): Promise<Blob> {
  const answer = notoGlyphFallback(font, range);
  // The library compresses only its answer for a range that it lacks, which is empty.
  const isEmpty = answer.headers.has('content-encoding');
  return new Blob(isEmpty ? [] : [await answer.arrayBuffer()], PROTOBUF);
}

export function readTile(
  streetMap: Ports['streetMap'],
  { z, x, y }: Record<'z' | 'x' | 'y', number>,
): Blob {
  if (!streetMap) throw refusals.NOT_FOUND();
  return new Blob([new Uint8Array(streetMap.tile(z, x, y) ?? [])], PROTOBUF);
}
