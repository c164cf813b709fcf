import { formatPhone } from '@island-ride/core/accounts';
import type { Ride } from '@island-ride/core/rides';
import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useClient, usePages, useShown } from '../../../../api';
import { commonText, useDates, useText } from '../../../../i18n';
import { ActionButton, Button, Card, dial, Inline, Section, Text } from '../../../../ui';
import { RideSummary } from '../RideSummary';
import { deskText } from '../text';
import { stormText } from './text';

function CallCard({ ride }: { ride: Ride }): ReactNode {
  const { api } = useClient();
  const shown = useShown('desk');
  const text = useText(stormText);
  const when = useDates().dayAndTime(ride.pickupAt ?? ride.requestedAt);
  const phone = ride.rider?.phone ?? '';

  return (
    <Card>
      <RideSummary ride={ride} remark={when} />
      <Inline wrap>
        <Button
          grow
          kind="secondary"
          size="compact"
          icon={Phone}
          label={formatPhone(phone)}
          onPress={() => dial(phone)}
        />
        <ActionButton
          grow
          kind="secondary"
          size="compact"
          icon={Check}
          label={text.told}
          action={() => shown(api.desk.storm.markTold({ id: ride.id }))}
        />
      </Inline>
    </Card>
  );
}

export function CallsToMake(): ReactNode {
  const text = useText(stormText);
  const { callersHint } = useText(deskText);
  const { showMore } = useText(commonText);
  const { data: rides = [], hasNextPage, fetchNextPage } = usePages('desk.storm.calls', {});
  if (rides.length === 0) return null;
  return (
    <Section title={text.calls}>
      <Text size="small" tone="muted">
        {callersHint}
      </Text>
      {rides.map((ride) => (
        <CallCard key={ride.id} ride={ride} />
      ))}
      {hasNextPage && <Button kind="plain" label={showMore} onPress={() => void fetchNextPage()} />}
    </Section>
  );
}
