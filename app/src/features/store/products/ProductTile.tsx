import type { Product } from '@island-ride/core/store';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { putAnswer, useClient } from '../../../api';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Price, space, Text, Touchable, usePriceText } from '../../../ui';
import { Photo } from '../../photos';
import { storeText } from '../text';
import { PRODUCT_PHOTO } from './ProductPhoto';
import { LOW_STOCK, StockStatus } from './StockStatus';

export const ProductTile = memo(function ProductTile({ product }: { product: Product }): ReactNode {
  const { id, name, price, stock, photoUrl } = product;
  const client = useClient();
  const navigator = useNavigator();
  const text = useText(storeText);
  const priceText = usePriceText();
  const label = [name, priceText(price), stock === 0 && text.soldOut].filter(Boolean).join(', ');

  function open(): void {
    putAnswer(client, ['store.products.get', { id }], product);
    navigator.navigate('Product', { id });
  }

  return (
    <Touchable label={label} onPress={open} style={styles.tile}>
      <Photo {...PRODUCT_PHOTO} url={photoUrl} rounded />
      <View>
        <Text size="small" numberOfLines={3}>
          {name}
        </Text>
        <Price amount={price} bold />
      </View>
      {stock <= LOW_STOCK && (
        <View style={styles.flag}>
          <StockStatus stock={stock} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { gap: space.sm, paddingBottom: space.sm },
  flag: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
});
