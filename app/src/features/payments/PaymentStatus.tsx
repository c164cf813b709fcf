import {
  type Payable,
  type PaymentStanding,
  paymentStanding,
  wordPayment,
} from '@island-ride/core/payments';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n';
import { Status, type StatusLook } from '../../ui';

const LOOKS: Record<PaymentStanding, StatusLook> = {
  pending: { icon: Wallet, tone: 'muted' },
  paid: { icon: CircleCheck, tone: 'primary' },
  refund_due: { icon: HandCoins, tone: 'warning' },
  refunded: { icon: Undo2, tone: 'muted' },
  nothing_due: { icon: CircleMinus, tone: 'muted' },
};

export function PaymentStatus({
  booking,
}: {
  booking: Pick<Payable, 'status' | 'paymentState'>;
}): ReactNode {
  const language = useLanguage();
  return <Status {...LOOKS[paymentStanding(booking)]} label={wordPayment(booking, language)} />;
}
