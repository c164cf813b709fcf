import { formatPhone } from '@island-ride/core/accounts';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { Card, dial, Row } from '../../ui';
import { officeText } from './text';
import { useOffice } from './useOffice';

export function OfficeCard(): ReactNode {
  const text = useText(officeText);
  const { phone = '', address = '', hours = '' } = useOffice() ?? {};
  if (!phone && !address && !hours) return null;
  return (
    <Card padding="rows">
      {phone !== '' && (
        <Row
          icon={Phone}
          title={text.call}
          detail={formatPhone(phone)}
          onPress={() => dial(phone)}
        />
      )}
      {address !== '' && <Row icon={MapPin} tone="muted" title={text.address} detail={address} />}
      {hours !== '' && <Row icon={Clock} tone="muted" title={text.hours} detail={hours} />}
    </Card>
  );
}
