import type { Product } from '@island-ride/core/store';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { putAnswer, useClient } from '../../../api';
import { useNavigator } from '../../../navigation';
import { Price, space, Status, Text, Touchable, usePriceText } from '../../../ui';
import { Photo } from '../../photos';
import { PRODUCT_PHOTO } from './ProductPhoto';
import { LOW_STOCK, useStockStatus } from './StockStatus';

export const ProductTile = memo(function ProductTile({ product }: { product: Product }): ReactNode {
  const { id, name, price, stock, photoUrl } = product;
  const client = useClient();
  const navigator = useNavigator();
  const status = useStockStatus(stock);
  const priceText = usePriceText();
  const isScarce = stock <= LOW_STOCK;
  const label = [name, priceText(price), isScarce && status.label].filter(Boolean).join(', ');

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
      {isScarce && (
        <View style={styles.flag}>
          <Status {...status} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { gap: space.sm, paddingBottom: space.sm },
  flag: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
});
