import type { Guest } from '@island-ride/core/tours';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useClient, useShown } from '../../../../api';
import { useText } from '../../../../i18n';
import { ActionButton, Inline } from '../../../../ui';
import { PaymentActions } from '../../../payments';
import { toursText } from '../../text';
import { consoleText } from '../text';

/** Check-in, which a second tap undoes, and the payment or refund that is outstanding. */
export function GuestActions({ guest, size }: { guest: Guest; size?: 'compact' }): ReactNode {
  const { id, checkedIn } = guest;
  const { tours } = useClient().api;
  const shown = useShown('tours');
  const text = useText(consoleText);
  const words = useText(toursText);
  return (
    <Inline wrap align="flex-end">
      {guest.status !== 'cancelled' && (
        <ActionButton
          grow
          size={size}
          kind={checkedIn ? 'secondary' : 'primary'}
          icon={checkedIn ? SquareCheck : Square}
          label={checkedIn ? words.checkedIn : text.checkIn}
          action={() => shown(tours.guests.checkIn({ id, checkedIn: !checkedIn }))}
        />
      )}
      <PaymentActions
        grow
        size={size}
        booking={guest}
        record={(payment) => shown(tours.guests.recordPayment({ id, ...payment }))}
      />
    </Inline>
  );
}
