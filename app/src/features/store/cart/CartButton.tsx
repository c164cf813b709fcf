import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { IconButton } from '../../../ui';
import { storeText } from '../text';
import { useCart } from './cart';

export const CartButton = observer(function CartButton(): ReactNode {
  const navigator = useNavigator();
  return (
    <IconButton
      icon={ShoppingCart}
      label={useText(storeText).cart}
      count={useCart().count}
      onPress={() => navigator.navigate('Cart')}
    />
  );
});
