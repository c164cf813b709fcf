import { listLines, type Order, ORDER_WORDS, type OrderFilter } from '@island-ride/core/store';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { putAnswer, useClient, usePages } from '../../../../api';
import { commonText, useDates, useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import {
  Button,
  Choice,
  type Column,
  EmptyState,
  Inline,
  Price,
  Screen,
  SearchInput,
  Stack,
  Table,
  Text,
} from '../../../../ui';
import { PaymentStatus } from '../../../payments';
import { ExportButton } from '../../../spreadsheets';
import { OrderStatusBadge } from '../../orders/OrderProgress';
import { ordersText } from './text';

const MIN_SEARCH_WIDTH = 210;

function OrderSummary({ order }: { order: Order }): ReactNode {
  const fulfilment = useText(ORDER_WORDS).fulfilments[order.fulfilment];
  const when = useDates().dayAndTime(order.createdAt);
  return (
    <Stack gap="none">
      <Text bold>{`${order.reference} · ${order.customer.fullName}`}</Text>
      <Text size="small" numberOfLines={1}>
        {listLines(order.lines)}
      </Text>
      <Text size="caption" tone="muted">{`${fulfilment} · ${when}`}</Text>
    </Stack>
  );
}

export function OrdersScreen(): ReactNode {
  const client = useClient();
  const navigator = useNavigator();
  const text = useText(ordersText);
  const common = useText(commonText);
  const [filter, setFilter] = useState<OrderFilter>({ only: 'open' });
  const { search = '', only } = filter;
  const pages = usePages('store.console.orders.list', filter, { smooth: true });

  const columns: Column<Order>[] = [
    { title: text.order, share: 2.5, cell: (order) => <OrderSummary order={order} /> },
    { title: text.status, cell: ({ status }) => <OrderStatusBadge status={status} /> },
    { title: common.payment, cell: (order) => <PaymentStatus booking={order} /> },
    {
      title: common.total,
      share: 0.7,
      cell: ({ total }) => <Price amount={total} size="small" bold />,
    },
  ];

  function open(order: Order): void {
    putAnswer(client, ['store.console.orders.get', { id: order.id }], order);
    navigator.navigate('ConsoleOrder', { id: order.id });
  }

  /** A new search looks through every order, since callers ask about finished ones too. */
  function find(typed: string): void {
    setFilter({ search: typed, only: search ? only : undefined });
  }

  return (
    <Screen
      title={text.orders}
      wide
      scroll={false}
      footer={
        <Button
          icon={Plus}
          label={text.take}
          onPress={() => navigator.navigate('ConsoleNewOrder')}
        />
      }
    >
      <Table
        pages={pages}
        columns={columns}
        keyOf={({ id }) => id}
        open={{ label: (order) => `${order.reference}, ${order.customer.fullName}`, onPress: open }}
        header={
          <>
            <Inline wrap>
              <Stack grow style={{ minWidth: MIN_SEARCH_WIDTH }}>
                <SearchInput label={text.search} value={search} onChange={find} />
              </Stack>
              <ExportButton download={() => client.api.store.console.orders.export(filter)} />
            </Inline>

            <Choice
              hideLabel
              label={text.show}
              options={[
                { value: 'open', label: text.only.open },
                { value: 'unsettled', label: text.only.unsettled },
                { value: undefined, label: common.all },
              ]}
              value={only}
              onChange={(chosen) => setFilter({ search, only: chosen })}
            />
          </>
        }
        empty={
          search ? (
            <EmptyState icon={SearchX} title={common.nothingFound} hint={text.searchHint} />
          ) : (
            <EmptyState icon={Package} title={text.none} hint={text.noneHint} />
          )
        }
      />
    </Screen>
  );
}
