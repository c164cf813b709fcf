import type { MapSource } from '@island-ride/core/places';
import { MINUTE } from '@island-ride/core/time';
import type { StyleSpecification } from 'maplibre-gl';
import { useEffect, useMemo, useState } from 'react';
import { islandStyle } from './style/islandStyle';
import { inGrey, usePalette } from './style/palettes';

const RETRY_AFTER = 2 * MINUTE;

interface MapStyle {
  style: string | StyleSpecification;
  /** Where an outside tile source is what failed, the built-in map stands in for a while, in grey. */
  onFailure: () => void;
}

export function useMapStyle(serverUrl: string, { styleUrl, hasStreets }: MapSource): MapStyle {
  const palette = usePalette();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) return;
    const retry = setTimeout(() => setFailed(false), RETRY_AFTER);
    return () => clearTimeout(retry);
  }, [hasFailed]);

  const style = useMemo(() => {
    if (styleUrl && !hasFailed) return styleUrl;
    return islandStyle(styleUrl ? inGrey(palette) : palette, hasStreets ? serverUrl : null);
  }, [styleUrl, hasFailed, palette, hasStreets, serverUrl]);

  return { style, onFailure: () => setFailed(styleUrl !== null) };
}
