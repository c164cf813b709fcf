import { Linking } from 'react-native';
import { toast } from '../states/toast';

/** Opens the dialler. A tablet has none, and shows the number instead. */
export function dial(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() => toast(phone));
}
