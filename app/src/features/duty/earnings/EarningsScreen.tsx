import type { EarningsPeriod, Takings } from '@island-ride/core/duty';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { usePages } from '../../../api';
import { commonText, useText } from '../../../i18n';
import {
  Card,
  Choice,
  EmptyState,
  Fact,
  PagedList,
  Price,
  Screen,
  space,
  Stack,
  Text,
} from '../../../ui';
import { earningsText } from './text';
import { TripCard } from './TripCard';
import { UnpaidTrips } from './UnpaidTrips';
import { useEarnings } from './useEarnings';

const PERIODS: EarningsPeriod[] = ['today', 'week'];

function TakingsCard({ total, trips, cash, card, unpaid }: Takings): ReactNode {
  const text = useText(earningsText);
  const common = useText(commonText);
  return (
    <Card>
      <Stack gap="none">
        <Price amount={total} size="display" />
        <Text tone="muted">{text.tripCount(trips)}</Text>
      </Stack>
      <Fact label={common.paymentMethod.cash}>
        <Price amount={cash} bold />
      </Fact>
      <Fact label={common.paymentMethod.card}>
        <Price amount={card} bold />
      </Fact>
      {unpaid !== '0.00' && (
        <Fact label={text.owed}>
          <Price amount={unpaid} tone="warning" bold />
        </Fact>
      )}
    </Card>
  );
}

export function EarningsScreen(): ReactNode {
  const text = useText(earningsText);
  const [period, setPeriod] = useState<EarningsPeriod>('today');
  const takings = useEarnings().data?.[period];
  const trips = usePages('duty.trips', { period }, { keep: true, alsoOn: ['rides'] });
  return (
    <Screen title={text.earnings} scroll={false}>
      <PagedList
        pages={trips}
        keyOf={(ride) => ride.id}
        gap={space.sm}
        header={
          <Stack>
            <Choice
              fill
              hideLabel
              label={text.period}
              options={PERIODS.map((value) => ({ value, label: text.periods[value] }))}
              value={period}
              onChange={setPeriod}
            />
            {takings && <TakingsCard {...takings} />}
            <UnpaidTrips />
            <Text bold heading={2}>
              {text.trips}
            </Text>
          </Stack>
        }
        empty={<EmptyState icon={Wallet} title={text.noTrips[period]} hint={text.noTripsHint} />}
      >
        {(ride) => <TripCard ride={ride} />}
      </PagedList>
    </Screen>
  );
}
