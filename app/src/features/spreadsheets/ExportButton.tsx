import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useText } from '../../i18n';
import { ActionButton, type ActionButtonProps } from '../../ui';
import { spreadsheetsText } from './text';

interface Props extends Partial<Omit<ActionButtonProps, 'action'>> {
  download: () => Promise<File>;
}

/** Fetches a spreadsheet, then saves it in a browser or offers to share it on a phone. */
export function ExportButton({ download, ...button }: Props): ReactNode {
  const { files } = useClient().ports;
  const text = useText(spreadsheetsText);
  return (
    <ActionButton
      kind="secondary"
      size="compact"
      icon={Download}
      label={text.export}
      {...button}
      action={async () => files.save(await download())}
    />
  );
}
