import type { PaymentState } from '@island-ride/core/money';
import type { Ride } from '@island-ride/core/rides';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useClient } from '../../../api';
import { commonText, useText } from '../../../i18n';
import {
  ActionButton,
  Banner,
  Inline,
  Price,
  Stack,
  Status,
  type StatusLook,
  Text,
  useAnnouncement,
} from '../../../ui';
import { putRide } from '../ride/useRide';
import { receiptText } from './text';

const LOOKS: Record<PaymentState, StatusLook> = {
  pending: { icon: Clock, tone: 'warning' },
  paid: { icon: CircleCheck, tone: 'primary' },
  failed: { icon: CircleAlert, tone: 'danger' },
};

export function PaymentBadge({ ride: { paymentState } }: { ride: Ride }): ReactNode {
  return <Status label={useText(commonText).paymentState[paymentState]} {...LOOKS[paymentState]} />;
}

/** What a completed ride costs, whether it is paid, and what its rider should do if not. */
export function Payment({ ride }: { ride: Ride }): ReactNode {
  const client = useClient();
  const text = useText(receiptText);
  const common = useText(commonText);
  const { id, paymentState, paymentMethod } = ride;
  useAnnouncement(paymentState === 'paid' ? common.paymentState.paid : undefined);
  return (
    <Stack gap="md">
      <Stack gap="xs" align="center">
        <Text size="small" tone="muted">
          {text.finalFare} · {common.paymentMethod[paymentMethod]}
        </Text>
        <Price size="display" amount={ride.fareFinal ?? ride.fareEstimate} />
        <Inline aria-live="polite">
          <PaymentBadge ride={ride} />
        </Inline>
      </Stack>
      {paymentState === 'pending' && <Text center>{text.howToPay[paymentMethod]}</Text>}
      {paymentState === 'failed' && (
        <Banner tone="danger" message={text.cardFailed}>
          <ActionButton
            icon={Banknote}
            label={text.payCash}
            action={async () => putRide(client, await client.api.rides.payCash({ id }))}
          />
        </Banner>
      )}
    </Stack>
  );
}
