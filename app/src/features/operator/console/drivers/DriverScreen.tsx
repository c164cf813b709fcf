import type { ListedDriver } from '@island-ride/core/operator';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useClient, useRead, useShown } from '../../../../api';
import { useText } from '../../../../i18n';
import { type Remove, type ScreenProps, useNavigator, useRemoval } from '../../../../navigation';
import {
  ActionButton,
  Banner,
  Card,
  Fact,
  Inline,
  Loaded,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../../ui';
import { PersonRows } from '../../../accounts';
import { ApplicationStatus } from '../../../drivers';
import { unlessGone } from '../../unlessGone';
import { ABOUT_PEOPLE } from '../people';
import { RatingsRow } from '../ratings/RatingsRow';
import { driversText } from './text';

function Refuse({ userId, how }: { userId: string; how: 'reject' | 'suspend' }): ReactNode {
  const { drivers } = useClient().api.operator;
  const question = useText(driversText)[how];
  const shown = useShown('accounts');
  return (
    <ActionButton
      grow
      kind="danger"
      label={question.label}
      confirm={question}
      action={() => shown(drivers[how]({ userId }))}
    />
  );
}

function Verdicts({ driver: { userId, status } }: { driver: ListedDriver }): ReactNode {
  const { drivers } = useClient().api.operator;
  const text = useText(driversText);
  const shown = useShown('accounts');
  return (
    <Inline align="flex-end">
      {status === 'pending' && <Refuse userId={userId} how="reject" />}
      <ActionButton
        grow
        icon={BadgeCheck}
        label={text.approve}
        action={() => shown(drivers.approve({ userId }))}
      />
    </Inline>
  );
}

function DriverRecord({ driver, remove }: { driver: ListedDriver; remove: Remove }): ReactNode {
  const { api } = useClient();
  const navigator = useNavigator();
  const text = useText(driversText);
  const { userId } = driver;
  return (
    <>
      {driver.accountSuspended && <Banner tone="warning" message={text.accountSuspended} />}
      <Card padding="rows">
        <PersonRows person={driver} />
      </Card>
      <Card>
        <ApplicationStatus status={driver.status} />
        <Stack gap="none">
          <Text size="display">{driver.vehiclePlate}</Text>
          <Text tone="muted">{`${driver.vehicleMake} · ${text.seats(driver.seats)}`}</Text>
        </Stack>
        <Fact label={text.rating}>{text.stars(driver.ratingAvg, driver.ratingCount)}</Fact>
        {driver.approved && (
          <Fact label={text.duty}>{driver.online ? text.online : text.offline}</Fact>
        )}
      </Card>
      <Card padding="rows">
        <Row
          icon={Pencil}
          title={text.edit}
          onPress={() => navigator.navigate('ConsoleEditDriver', { userId })}
        />
        <RatingsRow userId={userId} />
        <Row
          icon={UserRound}
          title={text.account}
          onPress={() => navigator.navigate('ConsoleAccount', { userId }, { pop: true })}
        />
      </Card>
      <Inline wrap align="flex-end">
        {driver.status === 'approved' && <Refuse userId={userId} how="suspend" />}
        <ActionButton
          grow
          kind="danger"
          icon={Trash}
          label={text.delete.label}
          confirm={text.delete}
          action={() => remove(() => api.operator.drivers.delete({ userId }))}
        />
      </Inline>
    </>
  );
}

export function DriverScreen({ route }: ScreenProps<'ConsoleDriver'>): ReactNode {
  const { isRemoving, remove } = useRemoval('accounts');
  const read = unlessGone(
    useRead('operator.drivers.get', route.params, { ...ABOUT_PEOPLE, enabled: !isRemoving }),
  );
  return (
    <Screen
      title={useText(driversText).driver}
      footer={read.data && read.data.status !== 'approved' && <Verdicts driver={read.data} />}
    >
      <Loaded read={read}>{(driver) => <DriverRecord driver={driver} remove={remove} />}</Loaded>
    </Screen>
  );
}
