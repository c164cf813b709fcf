import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '../../photos';

export const PRODUCT_PHOTO = { icon: ShoppingBag, ratio: 1 };

export function Thumbnail({ url = '', width = 56 }: { url?: string; width?: number }): ReactNode {
  return (
    <View style={{ width }}>
      <Photo {...PRODUCT_PHOTO} url={url} rounded />
    </View>
  );
}
