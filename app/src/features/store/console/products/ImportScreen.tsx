import { isRefusal } from '@island-ride/core/api';
import type { ImportPreview } from '@island-ride/core/store';
import Check from 'lucide-react-native/icons/check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { useClient, useShown } from '../../../../api';
import { useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import {
  ActionButton,
  Banner,
  Card,
  Icon,
  Inline,
  Row,
  Screen,
  Stack,
  Text,
  toast,
} from '../../../../ui';
import { ExportButton, PickSheetButton, SheetProblems } from '../../../spreadsheets';
import { ImportChanges } from './ImportChanges';
import { productsText } from './text';

interface Chosen {
  file: File;
  preview: ImportPreview;
}

function Instructions(): ReactNode {
  const { products } = useClient().api.store.console;
  const text = useText(productsText);
  return (
    <Card>
      <Row icon={FileSpreadsheet} title={text.importIntro} />
      {text.importTips.map((tip) => (
        <Inline key={tip} align="flex-start">
          <Icon glyph={Check} tone="primary" size={20} />
          <Text size="small">{tip}</Text>
        </Inline>
      ))}
      <ExportButton download={() => products.export()} />
    </Card>
  );
}

function Findings({ file, preview }: Chosen): ReactNode {
  const text = useText(productsText);
  const { problems, ignoredColumns } = preview;
  return (
    <Stack gap="md">
      <Row icon={FileSpreadsheet} title={file.name} />
      {ignoredColumns.length > 0 && (
        <Banner tone="warning" message={text.ignored(ignoredColumns.join(', '))} />
      )}
      <SheetProblems problems={problems} wordings={text.problems} />
      {problems.length === 0 && <ImportChanges preview={preview} />}
    </Stack>
  );
}

export function ImportScreen(): ReactNode {
  const { products } = useClient().api.store.console;
  const text = useText(productsText);
  const navigator = useNavigator();
  const shown = useShown('store');
  const [chosen, setChosen] = useState<Chosen>();

  async function look(file: File): Promise<void> {
    setChosen({ file, preview: await products.previewImport({ file }) });
  }

  async function importFile({ file, preview: { fingerprint } }: Chosen): Promise<void> {
    try {
      await shown(products.import({ file, fingerprint }));
    } catch (error) {
      if (isRefusal(error, 'IMPORT_OUTDATED', 'IMPORT_HAS_PROBLEMS')) await look(file);
      throw error;
    }
    toast.success(text.imported);
    navigator.goBack();
  }

  const preview = chosen?.preview;
  const count = preview?.problems.length === 0 ? preview.added + preview.changed : 0;
  const footer = (
    <>
      {chosen && count > 0 && (
        <ActionButton label={text.confirmImport(count)} action={() => importFile(chosen)} />
      )}
      <PickSheetButton
        {...(count > 0 && { kind: 'plain', size: 'compact', label: text.anotherFile })}
        onPick={look}
      />
    </>
  );
  return (
    <Screen title={text.importTitle} footer={footer}>
      {chosen ? <Findings {...chosen} /> : <Instructions />}
    </Screen>
  );
}
