import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { useNavigator } from '../../navigation';
import { Button, Inline } from '../../ui';
import { privacyText } from './text';

export function PrivacyLinks(): ReactNode {
  const navigator = useNavigator();
  const text = useText(privacyText);
  const isSigningInToDelete = useRoute().name === 'DeleteAccount';
  return (
    <Inline wrap gap="none" style={{ justifyContent: 'center' }}>
      <Button
        kind="plain"
        size="compact"
        label={text.privacy}
        onPress={() => navigator.navigate('Privacy')}
      />
      {!isSigningInToDelete && (
        <Button
          kind="plain"
          size="compact"
          label={text.delete}
          onPress={() => navigator.navigate('DeleteAccount')}
        />
      )}
    </Inline>
  );
}
