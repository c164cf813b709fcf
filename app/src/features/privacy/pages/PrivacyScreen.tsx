import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Button, Screen, Text } from '../../../ui';
import { OfficeCard } from '../../office';
import { privacyText } from '../text';
import { noticeText } from './noticeText';
import { Points } from './Points';

export function PrivacyScreen(): ReactNode {
  const navigator = useNavigator();
  const text = useText(privacyText);
  const { introduction, sections } = useText(noticeText);
  return (
    <Screen title={text.privacy}>
      <Text>{introduction}</Text>
      {sections.map((section) => (
        <Points key={section.title} {...section} />
      ))}
      <OfficeCard />
      <Button
        kind="secondary"
        label={text.delete}
        onPress={() => navigator.navigate('DeleteAccount', undefined, { pop: true })}
      />
    </Screen>
  );
}
