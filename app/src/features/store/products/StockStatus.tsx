import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Status, type StatusLook } from '../../../ui';
import { storeText } from '../text';

export const LOW_STOCK = 5;

export function useStockStatus(stock: number, lowAt = LOW_STOCK): StatusLook & { label: string } {
  const text = useText(storeText);
  if (stock === 0) return { icon: CircleSlash, tone: 'danger', label: text.soldOut };
  if (stock <= lowAt) return { icon: Hourglass, tone: 'warning', label: text.onlyLeft(stock) };
  return { icon: CircleCheck, tone: 'primary', label: text.inStock };
}

export function StockStatus({ stock, lowAt }: { stock: number; lowAt?: number }): ReactNode {
  return <Status {...useStockStatus(stock, lowAt)} />;
}
