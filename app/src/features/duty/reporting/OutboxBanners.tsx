import { Refusal } from '@island-ride/core/protocol';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient } from '../../../api';
import { useText } from '../../../i18n';
import { Banner, Button, useErrorText } from '../../../ui';
import { forgetRefusal } from './logbook';
import { useReporter } from './reporter';
import { reportingText } from './text';

/** What is waiting for signal, and what the server turned down when it heard. */
export const OutboxBanners = observer(function OutboxBanners(): ReactNode {
  const { isOnline } = useClient().connectivity;
  const { outbox } = useReporter();
  const text = useText(reportingText);
  const wordError = useErrorText();
  if (!outbox.queue) return null;

  const { steps, refused } = outbox.queue;
  return (
    <>
      {refused && (
        <Banner
          tone="danger"
          message={text.refused(
            text.step[refused.kind],
            wordError(new Refusal(refused.status, refused.code, refused.message, refused.data)),
          )}
        >
          <Button
            kind="plain"
            size="compact"
            label={text.understood}
            onPress={() => void outbox.edit(forgetRefusal)}
          />
        </Banner>
      )}
      {steps.length > 0 && !isOnline && <Banner icon={CloudUpload} message={text.waiting} />}
    </>
  );
});
