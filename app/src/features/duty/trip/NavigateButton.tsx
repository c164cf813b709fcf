import type { Point } from '@island-ride/core/places';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useText } from '../../../i18n';
import { Button, toast } from '../../../ui';
import { tripText } from './text';

/** By position, since an island address is a landmark. On Android the driver's own maps app opens. */
function directionsTo({ lat, lon }: Point): string {
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=d`,
    android: `geo:${lat},${lon}?q=${lat},${lon}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=driving`,
  });
}

export function NavigateButton({ to }: { to: Point }): ReactNode {
  const text = useText(tripText);
  function open(): void {
    Linking.openURL(directionsTo(to)).catch(() => toast.error(text.noMapsApp));
  }
  return <Button kind="secondary" icon={Navigation} label={text.navigate} onPress={open} />;
}
