import type { Payable, PaymentRecord } from '@island-ride/core/payments';
import { type ReactNode, useState } from 'react';
import { ActionButton, Dialog, PaymentChoice, Price } from '../../ui';

interface Props {
  booking: Payable;
  paymentState: PaymentRecord['paymentState'];
  title: string;
  label: string;
  record: (payment: PaymentRecord) => Promise<unknown>;
  onClose: () => void;
  /** Another answer, under the main one. */
  children?: ReactNode;
}

/** Shows the amount that changes hands, and records that it has. */
export function PaymentDialog({
  booking,
  paymentState,
  title,
  label,
  record,
  onClose,
  children,
}: Props): ReactNode {
  const [method, setMethod] = useState(booking.paymentMethod);
  const paymentMethod = paymentState === 'paid' ? method : undefined;
  return (
    <Dialog title={title} onClose={onClose}>
      <Price amount={booking.total} size="display" inBoth />
      {paymentMethod && <PaymentChoice value={paymentMethod} onChange={setMethod} />}
      <ActionButton
        label={label}
        action={() => record({ paymentState, paymentMethod }).then(onClose)}
      />
      {children}
    </Dialog>
  );
}
