import { isRefusal } from '@island-ride/core/api';
import { mostAvailable, type Product } from '@island-ride/core/store';
import { SECOND } from '@island-ride/core/time';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useRead } from '../../../api';
import { useText } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import {
  Button,
  EmptyState,
  Inline,
  Loaded,
  Price,
  Screen,
  Skeleton,
  Stack,
  Status,
  Stepper,
  Text,
  toast,
  useIsWide,
} from '../../../ui';
import { Photo } from '../../photos';
import { BrowseButton, useBrowse } from '../BrowseButton';
import { useCart } from '../cart/cart';
import { CartButton } from '../cart/CartButton';
import { storeText } from '../text';
import { PRODUCT_PHOTO } from './ProductPhoto';
import { StockStatus } from './StockStatus';

const Details = observer(function Details({ product }: { product: Product }): ReactNode {
  const text = useText(storeText);
  const inCart = useCart().quantityOf(product.id);
  const isWide = useIsWide();
  const Layout = isWide ? Inline : Stack;
  return (
    <Layout gap={isWide ? 'xl' : 'lg'} align="stretch">
      <View style={isWide && { flex: 1 }}>
        <Photo {...PRODUCT_PHOTO} url={product.photoUrl} size="large" rounded />
      </View>
      <Stack gap="sm" grow={isWide}>
        <Text size="title" heading={2}>
          {product.name}
        </Text>
        <Inline wrap spread>
          <Price amount={product.price} size="title" tone="primary" />
          <StockStatus stock={product.stock} />
        </Inline>
        {product.description !== '' && <Text tone="muted">{product.description}</Text>}
        {inCart > 0 && <Status icon={ShoppingCart} tone="muted" label={text.inCart(inCart)} />}
      </Stack>
    </Layout>
  );
});

const AddToCart = observer(function AddToCart({ product }: { product: Product }): ReactNode {
  const text = useText(storeText);
  const cart = useCart();
  const browse = useBrowse();
  const [chosen, setChosen] = useState(1);
  const most = mostAvailable(product) - cart.quantityOf(product.id);
  const qty = Math.min(chosen, most);
  const obstacle =
    (product.stock === 0 && text.soldOut) ||
    (most <= 0 && text.allInCart) ||
    (!cart.hasRoomFor(product.id) && text.cartFull);

  function add(): void {
    cart.add(product, qty);
    // Brief, as it lies over the cart's button.
    toast(text.added(product.name), { duration: 2 * SECOND });
    browse();
  }

  return (
    <>
      {obstacle ? (
        <Text size="small" tone="muted" center>
          {obstacle}
        </Text>
      ) : (
        <Stepper label={text.quantity} value={qty} max={most} onChange={setChosen} />
      )}
      <Button label={text.addToCart} disabled={Boolean(obstacle)} onPress={add} />
    </>
  );
});

export function ProductScreen({ route: { params } }: ScreenProps<'Product'>): ReactNode {
  const text = useText(storeText);
  const read = useRead('store.products.get', { id: params.id });
  const isOffSale = isRefusal(read.error, 'NOT_FOUND');
  return (
    <Screen
      title={read.data?.category ?? text.product}
      actions={<CartButton />}
      footer={read.data && !isOffSale && <AddToCart product={read.data} />}
    >
      {isOffSale ? (
        <EmptyState icon={ShoppingBag} tone="muted" title={text.offSale}>
          <BrowseButton />
        </EmptyState>
      ) : (
        <Loaded read={read} skeleton={<Skeleton rows={2} height={280} />}>
          {(product) => <Details product={product} />}
        </Loaded>
      )}
    </Screen>
  );
}
