import { formatPhone } from '@island-ride/core/accounts';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { Button, dial } from '../../ui';
import { officeText } from './text';
import { useOffice } from './useOffice';

const NO_BREAK = '\u00a0';

/** The number is spelt out for those who will dial it on another phone. */
export function BookByPhone(): ReactNode {
  const text = useText(officeText);
  const phone = useOffice()?.phone;
  if (!phone) return null;
  return (
    <Button
      kind="plain"
      size="compact"
      icon={Phone}
      label={text.bookByPhone(formatPhone(phone).replaceAll(' ', NO_BREAK))}
      onPress={() => dial(phone)}
    />
  );
}
