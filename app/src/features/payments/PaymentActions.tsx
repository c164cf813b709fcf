import { nextPaymentState, type Payable, type PaymentRecord } from '@island-ride/core/payments';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { type ReactNode, useState } from 'react';
import { useText } from '../../i18n';
import { type ActionButtonProps, Button } from '../../ui';
import { PaymentDialog } from './PaymentDialog';
import { paymentsText } from './text';

interface Props extends Pick<ActionButtonProps, 'kind' | 'size' | 'grow'> {
  booking: Payable;
  record: (payment: PaymentRecord) => Promise<unknown>;
}

/** An operator's button for the payment or the refund that is outstanding, if one is. */
export function PaymentActions({ booking, record, ...look }: Props): ReactNode {
  const text = useText(paymentsText);
  const [asked, setAsked] = useState<PaymentRecord['paymentState']>();
  const paymentState = nextPaymentState(booking);
  if (!paymentState) return null;

  const { ask, confirm } = text.recording[paymentState];
  return (
    <>
      <Button
        kind="secondary"
        icon={HandCoins}
        {...look}
        label={ask}
        onPress={() => setAsked(paymentState)}
      />
      {asked === paymentState && (
        <PaymentDialog
          booking={booking}
          paymentState={paymentState}
          title={ask}
          label={confirm}
          record={record}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
