import type { Point } from '@island-ride/core/places';
import { SECOND } from '@island-ride/core/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapMarkerProps } from '../../ports';

const STEP = SECOND / 25;
const LONGEST_GLIDE = 5 * SECOND;

/** Where to draw a marker. A glide lasts as long as its point took to come, so it ends as the next does. */
export function useGlide({ point, glides }: MapMarkerProps): Point {
  const { lat, lon } = point;
  const [shown, setShown] = useState({ lat, lon });
  const readShown = useEffectEvent(() => shown);
  const lastArrival = useRef(0);
  if (!glides && (shown.lat !== lat || shown.lon !== lon)) setShown({ lat, lon });

  useEffect(() => {
    const [from, start] = [readShown(), performance.now()];
    const duration = Math.min(start - lastArrival.current, LONGEST_GLIDE);
    lastArrival.current = start;
    if (from.lat === lat && from.lon === lon) return;

    const steps = setInterval(() => {
      const left = Math.max(0, 1 - (performance.now() - start) / duration);
      setShown({ lat: lat + (from.lat - lat) * left, lon: lon + (from.lon - lon) * left });
      if (left === 0) clearInterval(steps);
    }, STEP);
    return () => clearInterval(steps);
  }, [lat, lon]);

  return shown;
}
