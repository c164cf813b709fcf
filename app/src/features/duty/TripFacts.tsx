import type { PaymentMethod } from '@island-ride/core/money';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plane from 'lucide-react-native/icons/plane';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { commonText, useDates, useText } from '../../i18n';
import { type Glyph, Icon, Inline, space, Text } from '../../ui';
import { dutyText } from './text';

interface Props {
  passengers: number;
  paymentMethod: PaymentMethod;
  pickupAt: string | null;
  flightNumber?: string;
}

function TripFact({ icon, children }: { icon: Glyph; children: string }): ReactNode {
  return (
    <Inline style={{ maxWidth: '100%' }}>
      <Icon glyph={icon} tone="primary" size={22} />
      <Text bold>{children}</Text>
    </Inline>
  );
}

/** What a driver needs at a glance, on an offer and on the trip that it becomes. */
export function TripFacts({ passengers, paymentMethod, pickupAt, flightNumber }: Props): ReactNode {
  const text = useText(dutyText);
  const common = useText(commonText);
  const dates = useDates();
  return (
    <Inline wrap style={{ columnGap: space.xl }}>
      <TripFact icon={Users}>{text.party(passengers)}</TripFact>
      <TripFact icon={paymentMethod === 'cash' ? Banknote : CreditCard}>
        {common.paymentMethod[paymentMethod]}
      </TripFact>
      {pickupAt !== null && <TripFact icon={Clock}>{text.pickupAt(dates.time(pickupAt))}</TripFact>}
      {flightNumber ? <TripFact icon={Plane}>{text.flight(flightNumber)}</TripFact> : null}
    </Inline>
  );
}
