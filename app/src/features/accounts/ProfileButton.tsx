import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useUser } from '../../api';
import { useText } from '../../i18n';
import { useNavigator } from '../../navigation';
import { IconButton } from '../../ui';
import { accountsText } from './text';

export function ProfileButton(): ReactNode {
  const navigator = useNavigator();
  const text = useText(accountsText);
  const user = useUser();
  return (
    <IconButton
      icon={UserRound}
      label={user ? text.profile : text.signIn}
      onPress={() => navigator.navigate(user ? 'Profile' : 'SignIn')}
    />
  );
}
