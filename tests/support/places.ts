export const AIRPORT = {
  lat: 17.3113,
  lon: -62.7131,
  address: 'Robert L. Bradshaw International Airport',
};
export const PORT_ZANTE = { lat: 17.29389, lon: -62.72283, address: 'Port Zante' };
export const FRIGATE_BAY = { lat: 17.28497, lon: -62.68607, address: 'Frigate Bay' };
export const BRIMSTONE_HILL = { lat: 17.34671, lon: -62.83673, address: 'Brimstone Hill Fortress' };
export const CHARLESTOWN = { lat: 17.13861, lon: -62.62898, address: 'Charlestown' };
export const OUALIE = { lat: 17.20049, lon: -62.61153, address: 'Oualie Water Taxi' };
export const OPEN_SEA = { lat: 17.24, lon: -62.78, address: 'At sea' };

const METRES_IN_A_DEGREE = 111_195;

export function northOf(point, metres) {
  return { ...point, lat: point.lat + metres / METRES_IN_A_DEGREE };
}
