import type { PaymentMethod } from '@island-ride/core/money';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { commonText, useText } from '../../i18n';
import { Choice, type ChoiceProps } from './Choice';

type Props = Omit<ChoiceProps<PaymentMethod>, 'options' | 'label'> & { label?: string };

export function PaymentChoice(props: Props): ReactNode {
  const text = useText(commonText);
  const options = [
    { value: 'cash', label: text.paymentMethod.cash, icon: Banknote },
    { value: 'card', label: text.paymentMethod.card, icon: CreditCard },
  ] as const;
  return <Choice fill label={text.payment} options={options} {...props} />;
}
