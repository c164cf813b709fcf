import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAccount } from '../../api';
import { useText } from '../../i18n';
import { useNavigator } from '../../navigation';
import { Button, Card, Row, Section } from '../../ui';
import { DownloadButton, RequestBanner, WithdrawButton } from './ownData';
import { privacyText } from './text';

export function PrivacySection(): ReactNode {
  const { deletionRequestedAt } = useAccount();
  const navigator = useNavigator();
  const text = useText(privacyText);
  return (
    <Section title={text.yourData}>
      <Card>
        <Row
          icon={ShieldCheck}
          title={text.privacy}
          detail={text.privacyHint}
          onPress={() => navigator.navigate('Privacy')}
        />
        <DownloadButton />
        {deletionRequestedAt ? (
          <>
            <RequestBanner requestedAt={deletionRequestedAt} />
            <WithdrawButton />
          </>
        ) : (
          <Button
            kind="danger"
            icon={Trash}
            label={text.delete}
            onPress={() => navigator.navigate('DeleteAccount')}
          />
        )}
      </Card>
    </Section>
  );
}
