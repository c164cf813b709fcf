import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Button, dial } from '../../../ui';
import { rideText } from './text';

/** The server gives the other side's number only while the ride is under way. */
export function CallButton({ phone }: { phone: string | null | undefined }): ReactNode {
  const text = useText(rideText);
  if (!phone) return null;
  return (
    <Button grow kind="secondary" icon={Phone} label={text.call} onPress={() => dial(phone)} />
  );
}
