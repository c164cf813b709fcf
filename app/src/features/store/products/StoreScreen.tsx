import SearchX from 'lucide-react-native/icons/search-x';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { usePages, useRead } from '../../../api';
import { commonText, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import {
  Button,
  Chip,
  EmptyState,
  Inline,
  PagedList,
  Screen,
  SearchInput,
  Skeleton,
  Stack,
  useFontScale,
} from '../../../ui';
import { useCart } from '../cart/cart';
import { CartButton } from '../cart/CartButton';
import { storeText } from '../text';
import { ProductTile } from './ProductTile';

const TILE_WIDTH = 250;
const NARROWEST_TWO_COLUMNS = 240;

function useColumns(): number {
  const room = useWindowDimensions().width / useFontScale();
  return room < NARROWEST_TWO_COLUMNS ? 1 : Math.max(2, Math.min(5, Math.floor(room / TILE_WIDTH)));
}

function CategoryFilter(props: { value: string; onChange: (category: string) => void }): ReactNode {
  const text = useText(storeText);
  const common = useText(commonText);
  const listed = useRead('store.products.categories', undefined).data?.items ?? [];
  // The chosen one stays when its last product goes, so that the filter is never on and unseen.
  const categories = [...new Set(['', ...listed.map(({ name }) => name), props.value])];
  if (categories.length === 1) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Inline role="radiogroup" aria-label={text.category}>
        {categories.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={category || common.all}
            checked={category === props.value}
            onPress={() => props.onChange(category)}
          />
        ))}
      </Inline>
    </ScrollView>
  );
}

export const StoreScreen = observer(function StoreScreen(): ReactNode {
  const navigator = useNavigator();
  const text = useText(storeText);
  const common = useText(commonText);
  const columns = useColumns();
  const { count } = useCart();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState('');
  const pages = usePages('store.products.list', { search, category }, { smooth: true });

  return (
    <Screen
      title={text.store}
      wide
      scroll={false}
      actions={<CartButton />}
      footer={
        count > 0 && (
          <Button
            icon={ShoppingCart}
            label={text.viewCart(count)}
            onPress={() => navigator.navigate('Cart')}
          />
        )
      }
    >
      <PagedList
        pages={pages}
        columns={columns}
        keyOf={({ id }) => id}
        header={
          <>
            <SearchInput label={text.searchStore} value={search} onChange={setSearch} />
            <CategoryFilter value={category} onChange={setCategory} />
          </>
        }
        skeleton={
          <Inline gap="md">
            {Array.from({ length: columns }, (_, column) => (
              <Stack key={column} grow>
                <Skeleton rows={3} height={200} />
              </Stack>
            ))}
          </Inline>
        }
        empty={
          search || category ? (
            <EmptyState icon={SearchX} title={common.nothingFound} hint={text.nothingFoundHint} />
          ) : (
            <EmptyState icon={ShoppingBag} title={text.empty} hint={text.emptyHint} />
          )
        }
      >
        {(product) => <ProductTile product={product} />}
      </PagedList>
    </Screen>
  );
});
