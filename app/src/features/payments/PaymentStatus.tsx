import type { OfficePaymentState, Payable } from '@island-ride/core/payments';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { commonText, useText } from '../../i18n';
import { Status, type StatusLook } from '../../ui';
import { paymentsText } from './text';

const LOOKS: Record<OfficePaymentState | 'nothingDue', StatusLook> = {
  pending: { icon: Wallet, tone: 'muted' },
  paid: { icon: CircleCheck, tone: 'primary' },
  refund_due: { icon: HandCoins, tone: 'warning' },
  refunded: { icon: Undo2, tone: 'muted' },
  nothingDue: { icon: CircleMinus, tone: 'muted' },
};

export function PaymentStatus({
  booking: { status, paymentState },
}: {
  booking: Pick<Payable, 'status' | 'paymentState'>;
}): ReactNode {
  const labels = { ...useText(commonText).paymentState, ...useText(paymentsText).states };
  const state = status === 'cancelled' && paymentState === 'pending' ? 'nothingDue' : paymentState;
  return <Status {...LOOKS[state]} label={labels[state]} />;
}
