import type { Account } from '@island-ride/core/operator';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useAccount, useClient, useRead, useShown } from '../../../../api';
import { useDates, useText } from '../../../../i18n';
import { type ScreenProps, useNavigator } from '../../../../navigation';
import { ActionButton, Card, Fact, Loaded, Row, Screen, Stack } from '../../../../ui';
import { PersonRows } from '../../../accounts';
import { unlessGone } from '../../unlessGone';
import { ABOUT_PEOPLE } from '../people';
import { RatingsRow } from '../ratings/RatingsRow';
import { Standing } from './Standing';
import { accountsText } from './text';

/** Each button is keyed, so that "Try again" after a lost answer cannot undo what it meant to do. */
function MainAction({ account: { id: userId, role, suspended } }: { account: Account }): ReactNode {
  const { accounts, operators } = useClient().api.operator;
  const text = useText(accountsText);
  const shown = useShown('accounts');
  const isMine = useAccount().id === userId;
  if (suspended) {
    return (
      <ActionButton
        key="restore"
        label={text.restore}
        action={() => shown(accounts.restore({ userId }))}
      />
    );
  }
  return role === 'operator' ? (
    <ActionButton
      key="demote"
      kind="danger"
      label={text.demote.label}
      confirm={isMine ? { ...text.demote, message: text.demoteSelf } : text.demote}
      action={() => shown(operators.remove({ userId }))}
    />
  ) : (
    <ActionButton
      key="suspend"
      kind="danger"
      label={text.suspend.label}
      confirm={text.suspend}
      action={() => shown(accounts.suspend({ userId }))}
    />
  );
}

function AccountRecord({ account }: { account: Account }): ReactNode {
  const { id: userId, email, deletionRequestedAt } = account;
  const { api } = useClient();
  const navigator = useNavigator();
  const text = useText(accountsText);
  const dates = useDates();
  const shown = useShown('accounts');
  const openRequest = (): void => navigator.replace('ConsoleDeletion', { userId });
  return (
    <>
      <Card padding="rows">
        <PersonRows person={account} />
        {account.driverStatus && (
          <Row
            icon={CarTaxiFront}
            title={text.driving}
            onPress={() => navigator.navigate('ConsoleDriver', { userId }, { pop: true })}
          />
        )}
        <RatingsRow userId={userId} />
        {deletionRequestedAt && (
          <Row
            icon={UserRoundX}
            tone="warning"
            title={text.deletionAsked}
            detail={dates.date(deletionRequestedAt)}
            onPress={openRequest}
          />
        )}
      </Card>
      <Card>
        <Fact label={text.standing}>
          <Standing user={account} />
        </Fact>
        <Fact label={text.joined}>{dates.date(account.createdAt)}</Fact>
      </Card>
      <Stack gap="sm">
        {account.role !== 'operator' && !account.suspended && (
          <ActionButton
            kind="secondary"
            icon={ShieldCheck}
            label={text.promote.label}
            confirm={{ ...text.promote, kind: 'primary' }}
            action={() => shown(api.operator.operators.add({ email }))}
          />
        )}
        {!deletionRequestedAt && (
          <ActionButton
            kind="plain"
            label={text.recordDeletion.label}
            confirm={text.recordDeletion}
            action={() => api.privacy.requests.record({ userId }).then(openRequest)}
          />
        )}
      </Stack>
    </>
  );
}

export function AccountScreen({ route }: ScreenProps<'ConsoleAccount'>): ReactNode {
  const read = unlessGone(useRead('operator.accounts.get', route.params, ABOUT_PEOPLE));
  return (
    <Screen
      title={useText(accountsText).account}
      footer={read.data && <MainAction account={read.data} />}
    >
      <Loaded read={read}>{(account) => <AccountRecord account={account} />}</Loaded>
    </Screen>
  );
}
