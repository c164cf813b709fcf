import { MINUTE } from '@island-ride/core/time';
import type { StyleSpecification } from 'maplibre-gl';
import { useEffect, useMemo, useState } from 'react';
import type { MapViewProps } from '../../ports';
import { islandStyle } from './style/islandStyle';
import { inGrey, usePalette } from './style/palettes';

const RETRY_AFTER = 2 * MINUTE;

interface MapStyle {
  style: string | StyleSpecification;
  /** Where an outside tile source is what failed, the built-in map stands in for a while, in grey. */
  onFailure: () => void;
}

export function useMapStyle(serverUrl: string, { source, places }: MapViewProps): MapStyle {
  const { styleUrl, hasStreets } = source;
  const palette = usePalette();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) return;
    const retry = setTimeout(() => setFailed(false), RETRY_AFTER);
    return () => clearTimeout(retry);
  }, [hasFailed]);

  const style = useMemo(() => {
    if (styleUrl && !hasFailed) return styleUrl;
    return islandStyle(styleUrl ? inGrey(palette) : palette, places, hasStreets ? serverUrl : null);
  }, [styleUrl, hasFailed, palette, places, hasStreets, serverUrl]);

  return { style, onFailure: () => setFailed(styleUrl !== null) };
}
