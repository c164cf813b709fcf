import type { Point } from '@island-ride/core/places';
import { createContext, type Dispatch, type SetStateAction, use, useEffect } from 'react';
import type { MapMarkerProps } from '../../ports';

export const PinsContext = createContext<Dispatch<SetStateAction<Point[]>> | null>(null);

/** Tells the map where a pin stands, so that it can keep its names out from under it. */
export function usePinRoom({ point: { lat, lon }, anchor }: MapMarkerProps): void {
  const setPins = use(PinsContext);
  useEffect(() => {
    if (anchor !== 'bottom') return;
    const pin = { lat, lon };
    setPins?.((pins) => [...pins, pin]);
    return () => setPins?.((pins) => pins.filter((other) => other !== pin));
  }, [setPins, anchor, lat, lon]);
}
