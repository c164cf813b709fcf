import { expect, test } from 'vitest';
import { bundledPlace } from './bundled';
import { placesFromExtract } from './extract';

function beside(name, details) {
  const { lat, lon } = bundledPlace(name);
  return { name, lat: lat + 0.002, lon, ...details };
}

test('a place of the same name or alias puts an approximate pin right', () => {
  const hospital = beside('Joseph N. France General Hospital', {
    name: 'JNF Hospital',
    kind: 'hospital',
  });
  expect(placesFromExtract([hospital])).toMatchObject([
    { id: 'joseph-n-france-general-hospital', lat: hospital.lat, approximate: false },
  ]);
});

test("an exact pin stays, so the airport is its kerb and not the runway's middle", () => {
  const airfield = beside('Robert L. Bradshaw International Airport', { kind: 'airport' });
  expect(placesFromExtract([airfield])).toEqual([]);
});

test('a namesake of another kind, or far away, is a place of its own', () => {
  const found = placesFromExtract([
    beside('Frigate Bay', { kind: 'street' }),
    beside('Cayon', { name: 'Ocean Terrace Inn', kind: 'hotel' }),
  ]);
  expect(found).toMatchObject([
    { id: 'osm-st-frigate-bay-frigate-bay', approximate: true },
    { id: 'osm-hotel-cayon-ocean-terrace-inn', locality: 'Cayon', approximate: false },
  ]);
});

test('a place that is mapped twice is listed once, and one at sea not at all', () => {
  const bakery = beside('Cayon', { name: 'Breadfruit Bakery', kind: 'shop' });
  const wreck = { name: 'Wreck', kind: 'sight', lat: 17.24, lon: -62.78 };
  expect(placesFromExtract([bakery, bakery, wreck])).toHaveLength(1);
});
