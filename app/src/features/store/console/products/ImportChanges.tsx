import { formatXcd } from '@island-ride/core/money';
import type { ImportedRow, ImportPreview } from '@island-ride/core/store';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useText } from '../../../../i18n';
import { Banner, Card, Fact, Inline, Stack, Status, Text } from '../../../../ui';
import { productsText } from './text';

function RowChanges({ name, isNew, changes, soldSinceExport }: ImportedRow): ReactNode {
  const text = useText(productsText);
  const labels: Record<string, string> = text.fields;

  function show(field: string, value: string): string {
    if (field === 'active') return value === 'true' ? text.onSale : text.hidden;
    return field === 'price' ? formatXcd(value) : value;
  }

  return (
    <Card>
      <Inline spread align="flex-start">
        <Text bold>{name}</Text>
        {isNew ? (
          <Status icon={Plus} tone="primary" label={text.counts.added} />
        ) : (
          <Status icon={Pencil} tone="warning" label={text.counts.changed} />
        )}
      </Inline>
      <Stack gap="xs">
        {changes
          .filter(({ field }) => !isNew || field !== 'name')
          .map(({ field, from, to }) => (
            <Fact key={field} label={labels[field] ?? field}>
              {from ? `${show(field, from)} → ${show(field, to)}` : show(field, to)}
            </Fact>
          ))}
        {soldSinceExport !== 0 && (
          <Text size="small" tone="warning">
            {soldSinceExport > 0
              ? text.allowsForSales(soldSinceExport)
              : text.allowsForReturns(-soldSinceExport)}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

export function ImportChanges({ preview }: { preview: ImportPreview }): ReactNode {
  const text = useText(productsText);
  const { rows, added, changed } = preview;
  const unlisted = added + changed - rows.length;
  return (
    <Stack gap="md">
      <Card>
        <Inline align="flex-start">
          {(['added', 'changed', 'unchanged'] as const).map((kind) => (
            <Stack key={kind} gap="none" align="center" grow>
              <Text size="title">{preview[kind]}</Text>
              <Text size="caption" tone="muted" center>
                {text.counts[kind]}
              </Text>
            </Stack>
          ))}
        </Inline>
      </Card>
      {rows.length === 0 && <Banner message={text.nothingToImport} />}
      {rows.map((row) => (
        <RowChanges key={row.row} {...row} />
      ))}
      {unlisted > 0 && (
        <Text tone="muted" center>
          {text.andMore(unlisted)}
        </Text>
      )}
    </Stack>
  );
}
