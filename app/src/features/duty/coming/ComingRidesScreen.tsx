import type { ComingRide } from '@island-ride/core/duty';
import { MINUTE } from '@island-ride/core/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useClient, usePages } from '../../../api';
import { useText } from '../../../i18n';
import {
  ActionButton,
  EmptyState,
  PagedList,
  Screen,
  Section,
  Stack,
  Text,
  toast,
} from '../../../ui';
import { useDriver } from '../../drivers';
import { ComingRideCard } from './ComingRideCard';
import { Reservation, useReservations } from './Reservation';
import { comingText } from './text';

export function ComingRidesScreen(): ReactNode {
  const { api, cache } = useClient();
  const text = useText(comingText);
  const driver = useDriver().data;
  const reserved = useReservations();
  // Other people's bookings send a driver no event.
  const open = usePages('duty.coming', {}, { alsoOn: ['rides'], refetchInterval: MINUTE });
  const isIslandUnknown = driver?.island === null && !driver.online;

  async function reserve({ id }: ComingRide): Promise<void> {
    await api.rides.reserve({ id });
    toast.success(text.reserved);
    await cache.refresh('duty');
  }

  return (
    <Screen title={text.comingRides} scroll={false}>
      <PagedList
        pages={open}
        keyOf={(ride) => ride.id}
        header={
          <Stack gap="xl">
            {reserved.length > 0 && (
              <Section title={text.yours}>
                {reserved.map((ride) => (
                  <Reservation key={ride.id} ride={ride} />
                ))}
              </Section>
            )}
            <Text bold heading={2}>
              {text.open}
            </Text>
          </Stack>
        }
        empty={
          <EmptyState
            icon={CalendarClock}
            title={text.none}
            hint={isIslandUnknown ? text.islandUnknown : text.noneHint}
          />
        }
      >
        {(ride) => (
          <ComingRideCard ride={ride}>
            <ActionButton kind="secondary" label={text.reserve} action={() => reserve(ride)} />
          </ComingRideCard>
        )}
      </PagedList>
    </Screen>
  );
}
