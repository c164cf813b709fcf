import { nameOf } from '@island-ride/core/accounts';
import type { DeletionRequest } from '@island-ride/core/privacy';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { usePages } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Button, type Column, EmptyState, Screen, Status, Table } from '../../../ui';
import { useDeadline } from './deadlines';
import { consoleText } from './text';

export function DeletionsScreen(): ReactNode {
  const navigator = useNavigator();
  const text = useText(consoleText);
  const dates = useDates();
  const deadline = useDeadline();
  const pages = usePages('privacy.requests.list', {}, { alsoOn: ['accounts'] });

  const columns: Column<DeletionRequest>[] = [
    { title: text.person, share: 2, cell: nameOf },
    { title: text.asked, cell: ({ requestedAt }) => dates.date(requestedAt) },
    { title: text.deadline, cell: ({ daysLeft }) => <Status {...deadline(daysLeft)} /> },
  ];

  return (
    <Screen
      title={text.requests}
      wide
      scroll={false}
      footer={
        <Button
          kind="secondary"
          icon={PhoneOff}
          label={text.eraseCaller}
          onPress={() => navigator.navigate('ConsoleEraseCaller')}
        />
      }
    >
      <Table
        pages={pages}
        columns={columns}
        keyOf={({ userId }) => userId}
        open={{
          label: nameOf,
          onPress: ({ userId }) => navigator.navigate('ConsoleDeletion', { userId }),
        }}
        empty={<EmptyState icon={UserRoundX} title={text.none} hint={text.noneHint} />}
      />
    </Screen>
  );
}
