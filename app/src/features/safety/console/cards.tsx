import { formatPhone } from '@island-ride/core/accounts';
import type { Emergency, Incident, Report, Side } from '@island-ride/core/safety';
import { useRoute } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Button, Card, dial, Inline, Row, Stack, Text } from '../../../ui';
import { InlineMap, PlaceMarker } from '../../places';
import { PlaceToReadOut } from '../emergency/PlaceToReadOut';
import { reportText } from '../reporting/text';
import { KeptApart } from './KeptApart';
import { type IncidentKind, Resolve } from './Resolve';
import { consoleText } from './text';

const LOOKS = {
  emergencies: { icon: Siren, tone: 'danger' },
  reports: { icon: Flag, tone: 'warning' },
} as const;

function PersonRow({ incident, side }: { incident: Incident; side: Side }): ReactNode {
  const text = useText(consoleText);
  const person = incident[side];
  if (!person) return null;
  const car = side === 'driver' ? incident.driver : null;
  const who = [text.side[side], ...(car ? [car.vehiclePlate, car.vehicleMake] : [])].join(' · ');
  return (
    <Row
      icon={Phone}
      title={person.fullName}
      detail={`${who}\n${formatPhone(person.phone)}`}
      onPress={() => dial(person.phone)}
    />
  );
}

/** Whoever raised it comes first. */
function RideInBrief({ incident }: { incident: Incident }): ReactNode {
  const text = useText(consoleText);
  const navigator = useNavigator();
  const { raisedBy, rideId: id } = incident;
  const link = { kind: 'secondary', size: 'compact', grow: true } as const;
  return (
    <>
      <Stack gap="none">
        <PersonRow incident={incident} side={raisedBy} />
        <PersonRow incident={incident} side={raisedBy === 'rider' ? 'driver' : 'rider'} />
      </Stack>
      <Inline wrap>
        <Button
          {...link}
          label={text.openRide}
          onPress={() => navigator.navigate('Ride', { id })}
        />
        <Button
          {...link}
          label={text.readChat}
          onPress={() => navigator.navigate('Chat', { id })}
        />
      </Inline>
    </>
  );
}

interface Props {
  kind: IncidentKind;
  incident: Incident;
  title: string;
  children: ReactNode;
  footer?: ReactNode;
}

function IncidentCard({ kind, incident, title, children, footer }: Props): ReactNode {
  const dates = useDates();
  const isOnItsRide = useRoute().name === 'Ride';
  const { icon, tone } = LOOKS[kind];
  return (
    <Card>
      <Row
        icon={icon}
        tone={incident.resolvedAt ? 'muted' : tone}
        title={title}
        detail={`${incident.reference} · ${dates.dayAndTime(incident.raisedAt)}`}
      />
      {children}
      {!isOnItsRide && <RideInBrief incident={incident} />}
      <Resolve kind={kind} incident={incident} />
      {footer}
    </Card>
  );
}

export function EmergencyCard({ incident }: { incident: Emergency }): ReactNode {
  const text = useText(consoleText);
  const { raisedBy, whereabouts, resolvedAt } = incident;
  return (
    <IncidentCard kind="emergencies" incident={incident} title={text.raisedBy[raisedBy]}>
      {whereabouts && <PlaceToReadOut at={whereabouts} />}
      {whereabouts && !resolvedAt && (
        <InlineMap label={text.map} focus={[whereabouts]} height={160}>
          <PlaceMarker point={whereabouts} />
        </InlineMap>
      )}
    </IncidentCard>
  );
}

export function ReportCard({ incident }: { incident: Report }): ReactNode {
  const text = useText(consoleText);
  const { categories } = useText(reportText);
  const { raisedBy, subject, category, details } = incident;
  return (
    <IncidentCard
      kind="reports"
      incident={incident}
      title={text.reportedBy[raisedBy][subject]}
      footer={<KeptApart report={incident} />}
    >
      <Stack gap="xs">
        <Text size="title">{categories[category]}</Text>
        {details !== '' && <Text selectable>{details}</Text>}
      </Stack>
    </IncidentCard>
  );
}
