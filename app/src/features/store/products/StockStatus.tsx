import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Status } from '../../../ui';
import { storeText } from '../text';

export const LOW_STOCK = 5;

export function StockStatus({
  stock,
  lowAt = LOW_STOCK,
}: {
  stock: number;
  lowAt?: number;
}): ReactNode {
  const text = useText(storeText);
  if (stock === 0) return <Status icon={CircleSlash} tone="danger" label={text.soldOut} />;
  if (stock <= lowAt)
    return <Status icon={Hourglass} tone="warning" label={text.onlyLeft(stock)} />;
  return <Status icon={CircleCheck} tone="primary" label={text.inStock} />;
}
