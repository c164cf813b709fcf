import type { LogEntry } from '@island-ride/core/audit';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { usePages } from '../../../../api';
import { commonText, useDates, useText } from '../../../../i18n';
import { type Column, EmptyState, Screen, SearchInput, Stack, Table } from '../../../../ui';
import { TwoLines } from '../TwoLines';
import { Changes } from './Changes';
import { logText } from './text';

function Deed({ entry: { summary, personName, changes } }: { entry: LogEntry }): ReactNode {
  return (
    <Stack gap="xs">
      <TwoLines first={summary} second={personName} />
      {changes.length > 0 && <Changes changes={changes} />}
    </Stack>
  );
}

export function LogScreen(): ReactNode {
  const text = useText(logText);
  const common = useText(commonText);
  const dates = useDates();
  const [search, setSearch] = useState('');
  const pages = usePages('audit.list', { search }, { smooth: true });

  const columns: Column<LogEntry>[] = [
    { title: text.what, share: 3, cell: (entry) => <Deed entry={entry} /> },
    { title: text.who, cell: ({ operatorName }) => operatorName ?? text.formerOperator },
    { title: text.when, cell: ({ at }) => `${dates.date(at)}, ${dates.time(at)}` },
  ];

  return (
    <Screen title={text.title} wide scroll={false}>
      <Table
        pages={pages}
        columns={columns}
        keyOf={({ id }) => id}
        header={<SearchInput label={text.search} value={search} onChange={setSearch} />}
        empty={
          search ? (
            <EmptyState icon={SearchX} title={common.nothingFound} />
          ) : (
            <EmptyState icon={ScrollText} title={text.none} hint={text.noneHint} />
          )
        }
      />
    </Screen>
  );
}
