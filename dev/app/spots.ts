import type { Point } from '@island-ride/core/places';
import { NEVIS, ST_KITTS } from '../demo/places';

interface Spot {
  name: string;
  point: Point | null;
}

/** Where the panel can put the simulated GPS. */
export const SPOTS: Spot[] = [
  { name: 'St Kitts airport', point: ST_KITTS.airport },
  { name: 'Port Zante', point: ST_KITTS.portZante },
  { name: 'Frigate Bay', point: ST_KITTS.frigateBay },
  { name: 'Brimstone Hill', point: ST_KITTS.brimstoneHill },
  { name: 'Charlestown, Nevis', point: NEVIS.charlestown },
  { name: 'Oualie, Nevis', point: NEVIS.oualie },
  { name: 'Abroad', point: { lat: 43.6532, lon: -79.3832 } },
  { name: 'Denied', point: null },
];

export function spotAt(at: Point | null): Spot | undefined {
  return SPOTS.find(({ point }) => point?.lat === at?.lat && point?.lon === at?.lon);
}
