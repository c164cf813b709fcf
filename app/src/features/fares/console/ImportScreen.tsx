import { type Currency, DOLLARS } from '@island-ride/core/money';
import type { SheetProblem } from '@island-ride/core/spreadsheets';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../../api';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { ActionButton, Card, Dialog, Inline, Screen, Section, Text } from '../../../ui';
import { PickSheetButton, SheetProblems } from '../../spreadsheets';
import { importText } from './importText';

export function ImportScreen(): ReactNode {
  const { api, cache } = useClient();
  const navigator = useNavigator();
  const text = useText(importText);
  const [problems, setProblems] = useState<SheetProblem[]>([]);
  const [fileWithoutDollar, setFileWithoutDollar] = useState<File | null>(null);

  async function send(file: File, currency?: Currency): Promise<void> {
    const result = await api.fares.tariff.importFares({ file, ...(currency && { currency }) });
    const needsDollar = result.problems.some(({ code }) => code === 'WHICH_DOLLAR');
    setFileWithoutDollar(needsDollar ? file : null);
    setProblems(needsDollar ? [] : result.problems);
    if (result.problems.length > 0) return;
    await cache.refresh('fares');
    navigator.replace('ConsoleTariffReview');
  }

  return (
    <Screen title={text.title} footer={<PickSheetButton onPick={send} />}>
      <SheetProblems problems={problems} wordings={text.problems} />
      <Text size="small" tone="muted">
        {text.about}
      </Text>
      <Example {...text.list} />
      <Example {...text.grid} />
      {fileWithoutDollar && (
        <Dialog title={text.whichDollar} onClose={() => setFileWithoutDollar(null)}>
          <Text tone="muted">{text.whichDollarHint}</Text>
          {DOLLARS.map(({ value, label }) => (
            <ActionButton
              key={value}
              kind="secondary"
              label={label}
              action={() => send(fileWithoutDollar, value)}
            />
          ))}
        </Dialog>
      )}
    </Screen>
  );
}

function Example({ title, rows }: { title: string; rows: string[][] }): ReactNode {
  return (
    <Section title={title}>
      <Card>
        {rows.map((cells, row) => (
          <Inline key={row} gap="md">
            {cells.map((cell, column) => (
              <Text key={column} size="caption" bold={row === 0} style={{ flex: 1 }}>
                {cell}
              </Text>
            ))}
          </Inline>
        ))}
      </Card>
    </Section>
  );
}
