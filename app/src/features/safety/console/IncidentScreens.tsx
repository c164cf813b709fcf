import type { Incident } from '@island-ride/core/safety';
import BellOff from 'lucide-react-native/icons/bell-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import { type ComponentType, type ReactNode, useState } from 'react';
import { type Pages, usePages } from '../../../api';
import { useText } from '../../../i18n';
import { Button, Choice, EmptyState, PagedList, Screen } from '../../../ui';
import { EmergencyCard, ReportCard } from './cards';
import type { IncidentKind } from './Resolve';
import { SILENCE_MINUTES, useSiren } from './siren';
import { consoleText } from './text';

interface Props<Item> {
  kind: IncidentKind;
  pages: Pages<Item>;
  card: ComponentType<{ incident: Item }>;
  open: boolean;
  onShow: (open: boolean) => void;
  footer?: ReactNode;
}

function IncidentsScreen<Item extends Incident>({
  kind,
  pages,
  card: Card,
  open,
  onShow,
  footer,
}: Props<Item>): ReactNode {
  const text = useText(consoleText);
  const options = [
    { value: true, label: text.open },
    { value: false, label: text.dealtWith },
  ];
  return (
    <Screen title={text[kind].title} scroll={false} footer={footer}>
      <PagedList
        pages={pages}
        keyOf={({ id }) => id}
        header={
          <Choice label={text.show} hideLabel options={options} value={open} onChange={onShow} />
        }
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={open ? text.noneOpen : text.noneDealtWith}
            hint={text.arrival[kind]}
          />
        }
      >
        {(incident) => <Card incident={incident} />}
      </PagedList>
    </Screen>
  );
}

export const EmergenciesScreen = observer(function EmergenciesScreen(): ReactNode {
  const label = useText(consoleText).silence(SILENCE_MINUTES);
  const siren = useSiren();
  const [open, onShow] = useState(true);
  const pages = usePages('safety.emergencies.list', { open });
  const footer = siren.isSounding && (
    <Button kind="danger" icon={BellOff} label={label} onPress={() => siren.silence()} />
  );
  return (
    <IncidentsScreen kind="emergencies" card={EmergencyCard} {...{ pages, open, onShow, footer }} />
  );
});

export function ReportsScreen(): ReactNode {
  const [open, onShow] = useState(true);
  const pages = usePages('safety.reports.list', { open });
  return <IncidentsScreen kind="reports" card={ReportCard} {...{ pages, open, onShow }} />;
}
