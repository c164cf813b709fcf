import { fareNamer, pairOf, type ZoneFare } from '@island-ride/core/fares';
import { formatAsUsd, formatXcd, type Money } from '@island-ride/core/money';
import { spellingKey } from '@island-ride/core/spreadsheets';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { commonText, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Button, Card, Inline, Row, SearchInput, Section, Text } from '../../../ui';
import type { Editor } from './draft';
import { FareDialog } from './FareDialog';
import { LongList } from './LongList';
import { tariffText } from './text';

/** An official table may be in either dollar, so the operator always sees both. */
function inBoth(amount: Money): string {
  return `${formatXcd(amount)} (${formatAsUsd(amount)})`;
}

export function FaresSection({ editor }: { editor: Editor }): ReactNode {
  const navigator = useNavigator();
  const text = useText(tariffText);
  const common = useText(commonText);
  const [search, setSearch] = useState('');
  const [open, setOpen] = useState<{ fare?: ZoneFare } | null>(null);
  const { zones, fares } = editor.draft;

  const named = useMemo(() => {
    const nameOf = fareNamer(zones);
    return fares
      .map((fare) => ({ fare, name: nameOf(fare), spelling: spellingKey(nameOf(fare)) }))
      .sort((a, b) => (a.spelling < b.spelling ? -1 : 1));
  }, [zones, fares]);
  const words = spellingKey(search).split(' ');
  const found = named.filter(({ spelling }) => words.every((word) => spelling.includes(word)));

  const actions = (
    <Inline wrap>
      <Button
        kind="secondary"
        size="compact"
        icon={FileSpreadsheet}
        label={text.import}
        onPress={() => navigator.navigate('ConsoleTariffImport')}
      />
      <Button
        kind="secondary"
        size="compact"
        icon={Plus}
        label={text.addFare}
        onPress={() => setOpen({})}
      />
    </Inline>
  );
  return (
    <Section title={text.fares} action={actions}>
      {fares.length > 0 && (
        <SearchInput label={text.searchFares} value={search} onChange={setSearch} />
      )}
      {found.length > 0 ? (
        <LongList items={found}>
          {({ fare, name }) => (
            <Row
              key={pairOf(fare)}
              title={name}
              detail={
                fare.amountBack
                  ? text.outAndBack(inBoth(fare.amount), inBoth(fare.amountBack))
                  : inBoth(fare.amount)
              }
              onPress={() => setOpen({ fare })}
            />
          )}
        </LongList>
      ) : (
        <Card>
          <Text size="small" tone="muted">
            {fares.length > 0 ? common.nothingFound : text.noFares}
          </Text>
        </Card>
      )}
      {open && <FareDialog editor={editor} fare={open.fare} onClose={() => setOpen(null)} />}
    </Section>
  );
}
