import type { PlaceKind } from '@island-ride/core/places';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Camera from 'lucide-react-native/icons/camera';
import Church from 'lucide-react-native/icons/church';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Signpost from 'lucide-react-native/icons/signpost';
import Star from 'lucide-react-native/icons/star';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Glyph } from '../../ui';

export const KIND_ICONS: Record<PlaceKind, Glyph> = {
  town: Building,
  village: MapPin,
  neighbourhood: MapPin,
  street: Signpost,
  airport: Plane,
  port: Ship,
  hotel: BedDouble,
  beach: TreePalm,
  sight: Camera,
  restaurant: Utensils,
  shop: ShoppingBasket,
  hospital: Hospital,
  school: GraduationCap,
  church: Church,
  other: MapPin,
};

const LABEL_ICONS: [RegExp, Glyph][] = [
  [/\b(home|house|casa)\b/i, House],
  [/\b(work|office|trabajo|oficina)\b/i, Briefcase],
  [/\b(church|iglesia)\b/i, Church],
  [/\b(school|campus|escuela)\b/i, GraduationCap],
  [/\bhotel\b/i, BedDouble],
  [/\b(hospital|cl[ií]nica?|doctor)\b/i, Hospital],
  [/(market|mercado|shops?|tienda)\b/i, ShoppingBasket],
];

export function savedPlaceIcon(label: string): Glyph {
  return LABEL_ICONS.find(([words]) => words.test(label))?.[1] ?? Star;
}
