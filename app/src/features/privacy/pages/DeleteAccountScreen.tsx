import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useClient, useUser } from '../../../api';
import { useText } from '../../../i18n';
import { ActionButton, Button, Screen, Section, Text } from '../../../ui';
import { SignInScreen } from '../../accounts';
import { OfficeCard } from '../../office';
import { DownloadButton, RequestBanner, WithdrawButton } from '../ownData';
import { privacyText } from '../text';
import { deletionText } from './deletionText';
import { Points } from './Points';

function RequestButton({ email }: { email: string }): ReactNode {
  const { api, session } = useClient();
  return (
    <ActionButton
      kind="alarm"
      icon={Trash}
      label={useText(privacyText).delete}
      confirm={useText(deletionText).question(email)}
      action={async () => session.setUser(await api.privacy.requestDeletion())}
    />
  );
}

export function DeleteAccountScreen(): ReactNode {
  const user = useUser();
  const title = useText(privacyText).delete;
  const text = useText(deletionText);
  const [isSigningIn, setSigningIn] = useState(false);
  // Not through the usual gate, which would ask someone who is leaving to set up a profile.
  if (isSigningIn && !user) return <SignInScreen mayLookAround={false} />;

  const requestedAt = user?.deletionRequestedAt;
  const ask = user ? (
    <RequestButton email={user.email} />
  ) : (
    <Button label={text.signIn} onPress={() => setSigningIn(true)} />
  );
  return (
    <Screen title={title} footer={requestedAt ? <WithdrawButton /> : ask}>
      {requestedAt ? <RequestBanner requestedAt={requestedAt} /> : <Text>{text.introduction}</Text>}
      <Points {...text.whatHappens} />
      {user && <DownloadButton />}
      <Section title={text.noAccount}>
        <Text size="small" tone="muted">
          {text.noAccountHint}
        </Text>
        <OfficeCard />
      </Section>
    </Screen>
  );
}
