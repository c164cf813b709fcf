import { formatPhone, nameOf, type User } from '@island-ride/core/accounts';
import type { AccountSearch } from '@island-ride/core/operator';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { usePages } from '../../../../api';
import { commonText, useDates, useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import {
  Button,
  Choice,
  type Column,
  EmptyState,
  Screen,
  SearchInput,
  Table,
} from '../../../../ui';
import { ABOUT_PEOPLE } from '../people';
import { TwoLines } from '../TwoLines';
import { AddOperatorDialog } from './AddOperatorDialog';
import { Standing } from './Standing';
import { accountsText } from './text';

export function AccountsScreen(): ReactNode {
  const navigator = useNavigator();
  const text = useText(accountsText);
  const common = useText(commonText);
  const dates = useDates();
  const [search, setSearch] = useState('');
  const [only, setOnly] = useState<AccountSearch['only']>();
  const [isAdding, setAdding] = useState(false);
  const pages = usePages(
    'operator.accounts.list',
    { search, only },
    { ...ABOUT_PEOPLE, smooth: true },
  );

  const columns: Column<User>[] = [
    {
      title: text.account,
      share: 2,
      cell: (user) => <TwoLines first={nameOf(user)} second={user.fullName && user.email} />,
    },
    { title: text.phone, cell: ({ phone }) => formatPhone(phone) || '–' },
    { title: text.joined, cell: ({ createdAt }) => dates.date(createdAt) },
    { title: text.standing, cell: (user) => <Standing user={user} /> },
  ];

  return (
    <Screen
      title={text.accounts}
      wide
      scroll={false}
      footer={<Button icon={Plus} label={text.addOperator} onPress={() => setAdding(true)} />}
    >
      <Table
        pages={pages}
        columns={columns}
        keyOf={({ id }) => id}
        open={{
          label: nameOf,
          onPress: ({ id }) => navigator.navigate('ConsoleAccount', { userId: id }),
        }}
        header={
          <>
            <SearchInput label={text.search} value={search} onChange={setSearch} />
            <Choice
              hideLabel
              label={text.show}
              options={[
                { value: undefined, label: common.all },
                { value: 'operators', label: text.only.operators },
                { value: 'suspended', label: text.only.suspended },
              ]}
              value={only}
              onChange={setOnly}
            />
          </>
        }
        empty={<EmptyState icon={SearchX} title={common.nothingFound} hint={text.noneHint} />}
      />
      {isAdding && <AddOperatorDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
