import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { useRequireAccount } from '../../../navigation';
import {
  ActionButton,
  Banner,
  Button,
  Card,
  EmptyState,
  Loaded,
  PaymentChoice,
  Screen,
  Skeleton,
  Text,
} from '../../../ui';
import { OfficeCard } from '../../office';
import { BrowseButton } from '../BrowseButton';
import { FulfilmentFields, useMissingAddress } from '../orders/FulfilmentFields';
import { LineEditor } from '../orders/LineEditor';
import { TotalsFacts, TotalToPay } from '../orders/OrderReceipt';
import { storeText } from '../text';
import { useCart } from './cart';
import { SavedAddresses } from './SavedAddresses';
import { type Checkout, useCheckout } from './useCheckout';

function PlaceOrder({ choices, totals, fitToStock, place }: Checkout): ReactNode {
  const text = useText(storeText);
  const signIn = useRequireAccount();
  const missingAddress = useMissingAddress(choices);
  return (
    <>
      {fitToStock && (
        <Banner tone="warning" message={text.cartExceedsStock}>
          <Button kind="secondary" size="compact" label={text.fitToStock} onPress={fitToStock} />
        </Banner>
      )}
      {totals && !fitToStock && <TotalToPay total={totals.total} fulfilment={choices.fulfilment} />}
      <ActionButton
        label={signIn ? text.signInToOrder : text.placeOrder}
        blockedBy={totals ? fitToStock !== undefined || missingAddress : text.checkingCart}
        action={signIn ?? place}
      />
    </>
  );
}

export const CartScreen = observer(function CartScreen(): ReactNode {
  const text = useText(storeText);
  const cart = useCart();
  const checkout = useCheckout();
  const { lines, choices, totals, check } = checkout;

  if (lines.length === 0) {
    return (
      <Screen title={text.cart}>
        {cart.isRestored && (
          <EmptyState icon={ShoppingCart} title={text.emptyCart} hint={text.emptyCartHint}>
            <BrowseButton />
          </EmptyState>
        )}
      </Screen>
    );
  }
  return (
    <Screen title={text.cart} footer={<PlaceOrder {...checkout} />}>
      {cart.wasInterrupted && <Banner tone="warning" message={text.interrupted} />}
      <LineEditor lines={lines} onChange={(productId, qty) => cart.setQuantity(productId, qty)} />
      <FulfilmentFields {...choices} onChange={(edit) => cart.change(edit)}>
        {choices.fulfilment === 'pickup' ? (
          <>
            <Text size="small" tone="muted">
              {text.collectWhenReady}
            </Text>
            <OfficeCard />
          </>
        ) : (
          <SavedAddresses />
        )}
      </FulfilmentFields>
      <PaymentChoice
        value={choices.paymentMethod}
        hint={text.payOnReceipt}
        onChange={(paymentMethod) => cart.change({ paymentMethod })}
      />
      <Loaded
        read={{ data: totals, error: check.error, refetch: check.refetch }}
        skeleton={<Skeleton rows={1} height={128} />}
      >
        {(known) => (
          <Card>
            <TotalsFacts {...known} fulfilment={choices.fulfilment} />
          </Card>
        )}
      </Loaded>
    </Screen>
  );
});
