import type { ClosedPeriod } from '@island-ride/core/closures';
import type { ClosurePreview } from '@island-ride/core/desk';
import type { ReactNode } from 'react';
import { POLL_INTERVAL, useNow } from '../../../../api';
import { useDates, useText } from '../../../../i18n';
import { Dialog, Fact, Section, Stack, Text } from '../../../../ui';
import { useClosureHeadline } from '../../../closures';
import { RideSummary } from '../RideSummary';
import { stormText } from './text';

export interface Proposal {
  period: ClosedPeriod;
  preview: ClosurePreview;
}

interface Props extends Proposal {
  onClose: () => void;
  /** The button that goes ahead. */
  children: ReactNode;
}

export function PreviewDialog({ period, preview, onClose, children }: Props): ReactNode {
  const text = useText(stormText);
  const dates = useDates();
  const headline = useClosureHeadline()(period, useNow(POLL_INTERVAL));
  const { rides, rideCount, callerCount, underWayCount, slots } = preview;
  return (
    <Dialog title={text.question} onClose={onClose}>
      <Text bold>{headline}</Text>
      <Stack gap="xs">
        <Fact strong label={text.rides}>
          {rideCount}
        </Fact>
        <Fact label={text.callers}>{callerCount}</Fact>
        {underWayCount > 0 && <Fact label={text.underWay}>{underWayCount}</Fact>}
        <Fact strong label={text.slots}>
          {slots.length}
        </Fact>
        <Fact label={text.guests}>{slots.reduce((all, slot) => all + slot.seatsTaken, 0)}</Fact>
      </Stack>
      <Text size="small" tone="muted">
        {text.final}
      </Text>
      {children}
      {rideCount > 0 && (
        <Section title={text.whichRides}>
          {rides.map((ride) => (
            <RideSummary
              key={ride.id}
              ride={ride}
              remark={dates.dayAndTime(ride.pickupAt ?? ride.requestedAt)}
            />
          ))}
          {rideCount > rides.length && (
            <Text size="small" tone="muted">
              {text.more(rideCount - rides.length)}
            </Text>
          )}
        </Section>
      )}
      {slots.length > 0 && (
        <Section title={text.whichSlots}>
          {slots.map(({ id, title, startsAt, seatsTaken }) => (
            <Stack key={id} gap="none">
              <Text size="small" bold>
                {title}
              </Text>
              <Text
                size="caption"
                tone="muted"
              >{`${dates.dayAndTime(startsAt)} · ${text.booked(seatsTaken)}`}</Text>
            </Stack>
          ))}
        </Section>
      )}
    </Dialog>
  );
}
