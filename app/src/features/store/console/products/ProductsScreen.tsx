import type { Product } from '@island-ride/core/store';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useState } from 'react';
import { useClient, usePages } from '../../../../api';
import { commonText, useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import {
  Button,
  type Column,
  EmptyState,
  Inline,
  Price,
  Row,
  Screen,
  SearchInput,
  Stack,
  Status,
  Table,
} from '../../../../ui';
import { ExportButton } from '../../../spreadsheets';
import { Thumbnail } from '../../products/ProductPhoto';
import { StockStatus } from '../../products/StockStatus';
import { storeText } from '../../text';
import { productsText } from './text';

const MIN_SEARCH_WIDTH = 280;

function useColumns(): Column<Product>[] {
  const { fields, hidden } = useText(productsText);
  return [
    {
      title: fields.name,
      share: 3,
      cell: ({ name, category, photoUrl }) => (
        <Row leading={<Thumbnail url={photoUrl} width={48} />} title={name} detail={category} />
      ),
    },
    { title: fields.price, cell: ({ price }) => <Price amount={price} size="small" /> },
    { title: fields.stock, cell: ({ stock }) => stock },
    {
      title: fields.active,
      cell: ({ active, stock }) =>
        active ? (
          <StockStatus stock={stock} />
        ) : (
          <Status icon={EyeOff} tone="muted" label={hidden} />
        ),
    },
  ];
}

export function ProductsScreen(): ReactNode {
  const { api } = useClient();
  const navigator = useNavigator();
  const text = useText(productsText);
  const common = useText(commonText);
  const { empty } = useText(storeText);
  const [search, setSearch] = useState('');
  const pages = usePages('store.console.products.list', { search }, { smooth: true });

  return (
    <Screen
      title={text.products}
      wide
      scroll={false}
      footer={
        <Button
          icon={Plus}
          label={text.add}
          onPress={() => navigator.navigate('ConsoleNewProduct')}
        />
      }
    >
      <Table
        pages={pages}
        columns={useColumns()}
        keyOf={({ id }) => id}
        open={{
          label: ({ name }) => name,
          onPress: ({ id }) => navigator.navigate('ConsoleProduct', { id }),
        }}
        header={
          <Inline wrap>
            <Stack grow style={{ minWidth: MIN_SEARCH_WIDTH }}>
              <SearchInput label={text.search} value={search} onChange={setSearch} />
            </Stack>
            <Button
              kind="secondary"
              size="compact"
              icon={Upload}
              label={text.import}
              onPress={() => navigator.navigate('ConsoleProductImport')}
            />
            <ExportButton download={() => api.store.console.products.export()} />
          </Inline>
        }
        empty={
          search ? (
            <EmptyState icon={SearchX} title={common.nothingFound} />
          ) : (
            <EmptyState icon={ShoppingBag} title={empty} hint={text.emptyHint} />
          )
        }
      />
    </Screen>
  );
}
