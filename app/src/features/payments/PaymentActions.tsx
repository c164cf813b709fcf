import { nextPaymentState, type Payable, type PaymentRecord } from '@island-ride/core/payments';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { type ReactNode, useState } from 'react';
import { useText } from '../../i18n';
import {
  ActionButton,
  type ActionButtonProps,
  Button,
  Dialog,
  PaymentChoice,
  Price,
} from '../../ui';
import { paymentsText } from './text';

interface Props extends Pick<ActionButtonProps, 'kind' | 'size' | 'grow'> {
  booking: Payable;
  record: (payment: PaymentRecord) => Promise<unknown>;
}

/** An operator's button for the payment or the refund that is outstanding, if one is. */
export function PaymentActions({ booking, record, ...look }: Props): ReactNode {
  const text = useText(paymentsText);
  const [draft, setDraft] = useState<PaymentRecord | null>(null);
  const paymentState = nextPaymentState(booking);
  if (!paymentState) return null;

  const { ask, confirm } = text.recording[paymentState];
  const paymentMethod = paymentState === 'paid' ? booking.paymentMethod : undefined;
  return (
    <>
      <Button
        kind="secondary"
        icon={HandCoins}
        {...look}
        label={ask}
        onPress={() => setDraft({ paymentState, paymentMethod })}
      />
      {draft?.paymentState === paymentState && (
        <Dialog title={ask} onClose={() => setDraft(null)}>
          <Price amount={booking.total} size="display" inBoth />
          {draft.paymentMethod && (
            <PaymentChoice
              value={draft.paymentMethod}
              onChange={(chosen) => setDraft({ paymentState, paymentMethod: chosen })}
            />
          )}
          <ActionButton label={confirm} action={() => record(draft).then(() => setDraft(null))} />
        </Dialog>
      )}
    </>
  );
}
