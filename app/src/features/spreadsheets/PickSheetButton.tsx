import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useText } from '../../i18n';
import { ActionButton, type ActionButtonProps } from '../../ui';
import { spreadsheetsText } from './text';

interface Props extends Partial<Omit<ActionButtonProps, 'action'>> {
  /** The button stays busy until this settles, and shows what it throws. */
  onPick: (file: File) => unknown;
}

export function PickSheetButton({ onPick, ...button }: Props): ReactNode {
  const { files } = useClient().ports;
  const text = useText(spreadsheetsText);

  async function pick(): Promise<void> {
    const file = await files.pickSpreadsheet();
    if (file) await onPick(file);
  }

  return <ActionButton icon={FileSpreadsheet} label={text.choose} {...button} action={pick} />;
}
