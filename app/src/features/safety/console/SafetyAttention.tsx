import Flag from 'lucide-react-native/icons/flag';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect } from 'react';
import { useRead } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { useAttention } from '../../operator';
import { useOpenEmergencies } from '../emergency/useOpenEmergencies';
import { reportText } from '../reporting/text';
import { useSiren } from './siren';
import { consoleText } from './text';

export function SafetyAttention(): null {
  const text = useText(consoleText);
  const { categories } = useText(reportText);
  const dates = useDates();
  const navigator = useNavigator();
  const siren = useSiren();
  const emergencies = useOpenEmergencies();
  const reports = useRead(
    'safety.reports.list',
    { open: true, limit: 100 },
    { alsoOn: ['accounts'] },
  );

  const open = emergencies.data?.items;
  useEffect(() => siren.soundFor(open ?? []), [siren, open]);
  useEffect(() => () => siren.soundFor([]), [siren]);

  useAttention(emergencies, ({ items }) =>
    items.map(({ id, raisedBy, raisedAt, reference, driver }) => ({
      key: id,
      urgency: 'emergency',
      icon: Siren,
      title: text.raisedBy[raisedBy],
      detail: [reference, driver?.vehiclePlate, dates.time(raisedAt)].filter(Boolean).join(' · '),
      onPress: () => navigator.navigate('ConsoleEmergencies'),
    })),
  );
  useAttention(reports, ({ items }) =>
    items.slice(0, 1).map((newest) => ({
      key: 'reports',
      urgency: 'now',
      icon: Flag,
      title: text.toRead(items.length),
      detail: `${newest.reference} · ${categories[newest.category]}`,
      count: items.length,
      onPress: () => navigator.navigate('ConsoleReports'),
    })),
  );
  return null;
}
