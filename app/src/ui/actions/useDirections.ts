import { translated } from '@island-ride/core/language';
import type { Point } from '@island-ride/core/places';
import { Linking, Platform } from 'react-native';
import { useText } from '../../i18n';
import { toast } from '../states/toast';

const NO_MAPS_APP = translated({
  en: 'This phone has no maps app.',
  es: 'Este teléfono no tiene app de mapas.',
});

/** By position, since an island address is a landmark. Android opens whichever app was chosen. */
function directionsTo({ lat, lon }: Point): string {
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=d`,
    android: `geo:${lat},${lon}?q=${lat},${lon}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=driving`,
  });
}

/** Opens the phone's maps app on the way to a point. */
export function useDirections(): (to: Point) => void {
  const noMapsApp = useText(NO_MAPS_APP);
  return (to) => void Linking.openURL(directionsTo(to)).catch(() => toast.error(noMapsApp));
}
