import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import { Row } from '../../../../ui';
import { ratingsText } from './text';

export function RatingsRow({ userId }: { userId: string }): ReactNode {
  const navigator = useNavigator();
  return (
    <Row
      icon={Star}
      title={useText(ratingsText).title}
      onPress={() => navigator.navigate('ConsoleRatings', { userId })}
    />
  );
}
