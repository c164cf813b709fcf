import { formatPhone } from '@island-ride/core/accounts';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useAccount } from '../../api';
import { commonText, useText } from '../../i18n';
import { Slot, useNavigator } from '../../navigation';
import { Avatar, Banner, Button, Card, Fact, Row, Screen } from '../../ui';
import { SignOutButton } from './SignOutButton';
import { accountsText } from './text';

export function ProfileScreen(): ReactNode {
  const user = useAccount();
  const navigator = useNavigator();
  const text = useText(accountsText);
  const common = useText(commonText);
  return (
    <Screen title={text.profile}>
      {user.suspended && <Banner tone="danger" message={text.suspended} />}
      <Card>
        <Row leading={<Avatar name={user.fullName} />} title={user.fullName} detail={user.email} />
        <Fact label={text.phone}>{formatPhone(user.phone)}</Fact>
        <Fact label={text.language}>{text.languageName}</Fact>
        <Fact label={text.defaultPayment}>{common.paymentMethod[user.defaultPayment]}</Fact>
        <Fact label={text.prices}>{user.showUsd ? text.bothDollars : 'EC$'}</Fact>
        <Button
          kind="secondary"
          icon={Pencil}
          label={text.editProfile}
          onPress={() => navigator.navigate('EditProfile')}
        />
      </Card>
      <Slot name="profile" with={{}} />
      <SignOutButton />
    </Screen>
  );
}
