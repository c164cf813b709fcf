import { expect, test } from 'vitest';
import { BUNDLED_PLACES, bundledPlace, FERRY_TERMINALS } from './bundled';
import { isAtAirport, islandAt, LAND } from './land';
import { localityOf, nameOfPoint } from './naming';
import { islandOfTrip } from './tripEnds';

const PORT_ZANTE = bundledPlace('Port Zante');
const OPEN_SEA = { lat: 17.24, lon: -62.78 };

const northOf = ({ lat, lon }, metres) => ({ lat: lat + metres / 111_195, lon });

test('a point within 100 m of the coastline is on land', () => {
  for (const { geometry, properties } of LAND.features) {
    const [lon, lat] = geometry.coordinates[0].reduce((a, b) => (b[1] > a[1] ? b : a));
    expect(islandAt(northOf({ lat, lon }, 95))).toBe(properties.island);
    expect(islandAt(northOf({ lat, lon }, 105))).toBeNull();
  }
});

test('the sea, the Narrows and other countries are on no island', () => {
  for (const point of [OPEN_SEA, { lat: 17.214, lon: -62.62 }, { lat: 0, lon: 0 }]) {
    expect(islandAt(point)).toBeNull();
  }
});

test('every bundled place has an id of its own and lies on its island', () => {
  expect(new Set(BUNDLED_PLACES.map(({ id }) => id)).size).toBe(BUNDLED_PLACES.length);
  expect(BUNDLED_PLACES.filter((place) => islandAt(place) !== place.island)).toEqual([]);
  for (const [island, pier] of Object.entries(FERRY_TERMINALS)) expect(islandAt(pier)).toBe(island);
});

test('both airports lie in their zones, and the cruise port does not', () => {
  const airports = BUNDLED_PLACES.filter(({ kind }) => kind === 'airport');
  expect([...airports, PORT_ZANTE].map(isAtAirport)).toEqual([true, true, false]);
});

test('a trip needs both ends on one island, at least 200 m apart', () => {
  const refusedAs = (code) => expect.objectContaining({ code });
  const tripTo = (dropoff) => () => islandOfTrip(PORT_ZANTE, dropoff);
  expect(tripTo(northOf(PORT_ZANTE, 201))()).toBe('St Kitts');
  expect(tripTo(northOf(PORT_ZANTE, 199))).toThrow(refusedAs('TOO_CLOSE'));
  expect(tripTo(OPEN_SEA)).toThrow(refusedAs('OFF_ISLAND'));
  expect(tripTo(FERRY_TERMINALS.Nevis)).toThrow(refusedAs('DIFFERENT_ISLANDS'));
});

test('a pin is named after the nearest place whose own position can be trusted', () => {
  const fortress = bundledPlace('Brimstone Hill Fortress');
  expect(nameOfPoint(northOf(fortress, 30), 'en')).toBe('Brimstone Hill Fortress');
  expect(nameOfPoint(northOf(fortress, 200), 'en')).toBe('Near Brimstone Hill Fortress');
  expect(nameOfPoint(northOf(fortress, 200), 'es')).toBe('Cerca de Brimstone Hill Fortress');
  expect(nameOfPoint(bundledPlace('Koi Resort'), 'en')).toMatch(/^Near (?!Koi)/);
  expect(nameOfPoint(OPEN_SEA, 'en')).toBe('At sea');
  expect(localityOf(fortress)).toBe('Sandy Point');
});
