import { nameOf } from '@island-ride/core/accounts';
import { HOUR } from '@island-ride/core/time';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useRead } from '../../../api';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Row } from '../../../ui';
import { useAttention } from '../../operator';
import { PRESSING_DAYS, useDeadline } from './deadlines';
import { consoleText } from './text';

export function DeletionDeadlines(): null {
  const navigator = useNavigator();
  const text = useText(consoleText);
  const deadline = useDeadline();
  const read = useRead(
    'privacy.requests.list',
    { limit: 100 },
    { alsoOn: ['accounts'], refetchInterval: HOUR },
  );
  useAttention(read, ({ items }) =>
    items.map(({ userId, daysLeft, ...person }) => ({
      key: userId,
      icon: UserRoundX,
      urgency: daysLeft > PRESSING_DAYS ? 'soon' : 'now',
      title: text.hasAsked(nameOf(person)),
      detail: deadline(daysLeft).label,
      onPress: () => navigator.navigate('ConsoleDeletion', { userId }),
    })),
  );
  return null;
}

export function DeletionsEntry(): ReactNode {
  const navigator = useNavigator();
  const text = useText(consoleText);
  return (
    <Row
      icon={UserRoundX}
      title={text.requests}
      detail={text.requestsHint}
      onPress={() => navigator.navigate('ConsoleDeletions')}
    />
  );
}
