import type { Ride } from '@island-ride/core/rides';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { putAnswer, useClient, useRead } from '../../../api';
import { useText } from '../../../i18n';
import { ActionButton, Button, Dialog, Stack, Text, toast, useShare } from '../../../ui';
import { sharingText } from './text';

export function ShareButton({ ride: { id } }: { ride: Ride }): ReactNode {
  const client = useClient();
  const text = useText(sharingText);
  const share = useShare();
  const url = useRead('safety.link.get', { id }).data?.url;
  const [isOpen, setOpen] = useState(false);
  const { link } = client.api.safety;

  async function start(): Promise<void> {
    putAnswer(client, ['safety.link.get', { id }], await link.share({ id }));
    setOpen(true);
  }

  async function stop(): Promise<void> {
    await link.withdraw({ id });
    putAnswer(client, ['safety.link.get', { id }], { url: null });
    setOpen(false);
    toast.success(text.stopped);
  }

  return (
    <>
      <ActionButton
        kind="secondary"
        size="compact"
        grow
        icon={url ? ShieldCheck : Share2}
        label={url ? text.shared : text.share}
        action={start}
      />
      {isOpen && url && (
        <Dialog title={text.share} onClose={() => setOpen(false)}>
          <Text tone="muted">{text.about}</Text>
          <Text size="small" selectable>
            {url}
          </Text>
          <Stack gap="sm">
            {/* A tap of its own: a browser opens its share sheet only straight after one. */}
            <Button
              icon={Share2}
              label={text.send}
              onPress={() => share({ title: text.follow, text: text.message(url) })}
            />
            <ActionButton kind="danger" label={text.stop} action={stop} />
          </Stack>
        </Dialog>
      )}
    </>
  );
}
