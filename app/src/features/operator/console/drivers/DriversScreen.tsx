import { formatPhone, nameOf } from '@island-ride/core/accounts';
import type { DriverStatus } from '@island-ride/core/drivers';
import type { ListedDriver } from '@island-ride/core/operator';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { usePages } from '../../../../api';
import { commonText, useText } from '../../../../i18n';
import { type ScreenProps, useNavigator } from '../../../../navigation';
import {
  Button,
  Choice,
  type Column,
  EmptyState,
  Screen,
  SearchInput,
  Table,
} from '../../../../ui';
import { ApplicationStatus } from '../../../drivers';
import { ABOUT_PEOPLE } from '../people';
import { TwoLines } from '../TwoLines';
import { driversText } from './text';

const FILTERS = ['pending', 'suspended'] as const;

export function DriversScreen({ route }: ScreenProps<'ConsoleDrivers'>): ReactNode {
  const navigator = useNavigator();
  const text = useText(driversText);
  const common = useText(commonText);
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<DriverStatus | undefined>(route.params?.status);
  const pages = usePages(
    'operator.drivers.list',
    { search, status },
    { ...ABOUT_PEOPLE, smooth: true },
  );

  const columns: Column<ListedDriver>[] = [
    {
      title: text.driver,
      share: 1.4,
      cell: (driver) => <TwoLines first={nameOf(driver)} second={formatPhone(driver.phone)} />,
    },
    {
      title: text.vehicle,
      share: 1.4,
      cell: (driver) => `${driver.vehiclePlate} · ${driver.vehicleMake}`,
    },
    { title: text.rating, cell: (driver) => text.stars(driver.ratingAvg, driver.ratingCount) },
    {
      title: text.status,
      share: 1.2,
      cell: (driver) => <ApplicationStatus status={driver.status} />,
    },
  ];

  return (
    <Screen
      title={text.drivers}
      wide
      scroll={false}
      footer={
        <Button
          icon={Plus}
          label={text.add}
          onPress={() => navigator.navigate('ConsoleNewDriver')}
        />
      }
    >
      <Table
        pages={pages}
        columns={columns}
        keyOf={({ userId }) => userId}
        open={{
          label: nameOf,
          onPress: ({ userId }) => navigator.navigate('ConsoleDriver', { userId }),
        }}
        header={
          <>
            <SearchInput label={text.search} value={search} onChange={setSearch} />
            <Choice
              hideLabel
              label={text.show}
              options={[
                { value: undefined, label: common.all },
                ...FILTERS.map((value) => ({ value, label: text.only[value] })),
              ]}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        empty={
          search ? (
            <EmptyState icon={SearchX} title={common.nothingFound} />
          ) : (
            <EmptyState icon={CarTaxiFront} title={text.none} hint={text.noneHint} />
          )
        }
      />
    </Screen>
  );
}
