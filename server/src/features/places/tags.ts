import type { PlaceKind } from '@island-ride/core/places';
import type { MapPlace } from '../../ports';

const KINDS: [RegExp, PlaceKind][] = [
  [/^place=(city|town)$/, 'town'],
  [/^place=(village|hamlet)$/, 'village'],
  [/^place=(suburb|quarter|neighbourhood|locality)$/, 'neighbourhood'],
  [/^highway=(?!bus_stop$)/, 'street'],
  [/^aeroway=(aerodrome|terminal)$/, 'airport'],
  [/=(ferry_terminal|marina)$/, 'port'],
  [/=(hotel|motel|guest_house|hostel|resort|apartment|chalet)$/, 'hotel'],
  [/^natural=(beach|bay)$/, 'beach'],
  [/^(tourism|historic)=|^natural=(peak|volcano)$|^leisure=(park|garden|golf_course)$/, 'sight'],
  [/^amenity=(restaurant|fast_food|cafe|bar|pub)$/, 'restaurant'],
  [/^shop=|^amenity=(marketplace|pharmacy)$/, 'shop'],
  [/^amenity=(hospital|clinic|doctors)$/, 'hospital'],
  [/^amenity=(school|college|university|kindergarten)$/, 'school'],
  [/^amenity=place_of_worship$/, 'church'],
];

/** Our kind for a place's OpenStreetMap tag. */
export function kindOf({ key, value }: MapPlace): PlaceKind {
  return KINDS.find(([tag]) => tag.test(`${key}=${value}`))?.[1] ?? 'other';
}
