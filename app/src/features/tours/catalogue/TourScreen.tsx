import { type PaymentMethod, times } from '@island-ride/core/money';
import { isDefinite } from '@island-ride/core/protocol';
import type { NewTourBooking, Tour, TourWithSlots } from '@island-ride/core/tours';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { type Attempt, POLL_INTERVAL, useClient, useRead, useUser } from '../../../api';
import { commonText, useText } from '../../../i18n';
import { type ScreenProps, useNavigator, useRequireAccount } from '../../../navigation';
import {
  ActionButton,
  Fact,
  Inline,
  Loaded,
  Price,
  Screen,
  Skeleton,
  space,
  Stack,
  toast,
  useIsWide,
} from '../../../ui';
import { usePushes } from '../../notifications';
import { MeetingPoint } from './MeetingPoint';
import { PartyFields } from './PartyFields';
import { type FirstDay, SlotChoice } from './SlotChoice';
import { toursText } from '../text';
import { putTourBooking } from '../bookings/keeping';
import { TourStory } from './TourStory';
import { useListedTours } from './useListedTours';
import { useReveal } from './useReveal';

const SIDE_PANEL = { width: '42%', marginLeft: 'auto' } as const;

interface Props {
  tour: Tour;
  withSlots: UseQueryResult<TourWithSlots>;
  firstDay: FirstDay;
}

function TourOnOffer({ tour, withSlots, firstDay }: Props): ReactNode {
  const client = useClient();
  const navigator = useNavigator();
  const signIn = useRequireAccount();
  const pushes = usePushes();
  const isWide = useIsWide();
  const text = useText(toursText);
  const common = useText(commonText);
  const { scroller, content, reveal } = useReveal();
  const [slotId, setSlotId] = useState('');
  const [people, setPeople] = useState(1);
  const [chosenPayment, setPayment] = useState<PaymentMethod>();
  const [unanswered, setUnanswered] = useState<NewTourBooking>();
  const usualPayment = useUser()?.defaultPayment ?? 'cash';

  const paymentMethod = chosenPayment ?? usualPayment;
  const slot = withSlots.data?.slots.find(({ id, seatsLeft }) => id === slotId && seatsLeft > 0);
  const total = times(tour.pricePerPerson, people);
  // An unanswered booking may itself have taken the seats, which must not stop it being sent again.
  const isRetry =
    unanswered?.slotId === slotId &&
    unanswered.people === people &&
    unanswered.paymentMethod === paymentMethod;
  const obstacle = slot ? people > slot.seatsLeft && text.tooMany : text.chooseSlot;

  async function book(attempt: Attempt): Promise<void> {
    const wanted = isRetry
      ? unanswered
      : { slotId, startsAt: slot?.startsAt, people, paymentMethod, total };
    try {
      const booking = await client.api.tours.bookings.create(wanted, attempt);
      putTourBooking(client, booking);
      toast.success(text.booked);
      navigator.replace('TourBooking', { id: booking.id });
      pushes.ask();
    } catch (error) {
      setUnanswered(isDefinite(error) ? undefined : wanted);
      throw error;
    } finally {
      // A refusal means that the seats, the time or the price on screen are out of date.
      void client.cache.refresh('tours');
    }
  }

  const dates = (
    <Loaded read={withSlots}>
      {(offered) => (
        <SlotChoice
          chosenRef={reveal}
          tour={offered}
          firstDay={firstDay}
          value={slot}
          onChange={({ id }) => setSlotId(id)}
        >
          {slot && (
            <PartyFields
              slot={slot}
              people={{ value: people, onChange: setPeople }}
              payment={{ value: paymentMethod, onChange: setPayment }}
            />
          )}
        </SlotChoice>
      )}
    </Loaded>
  );
  const footer = (
    <Stack gap="sm">
      {slot && (
        <Fact strong label={text.party(people)}>
          <Price amount={total} bold inBoth />
        </Fact>
      )}
      <ActionButton
        label={signIn ? text.signInToBook : common.confirm}
        blockedBy={!isRetry && obstacle}
        action={signIn ?? book}
      />
    </Stack>
  );

  return (
    <Screen title={text.tour} footer={footer} wide={isWide} scroll={false}>
      <ScrollView ref={scroller} tabIndex={0} style={{ marginHorizontal: -space.lg }}>
        <View
          ref={content}
          style={{ paddingHorizontal: space.lg, paddingBottom: space.xl }}
          collapsable={false}
        >
          <Inline gap="xxl" align="flex-start">
            <Stack gap="xl" grow>
              <TourStory tour={tour} />
              {!isWide && dates}
              <MeetingPoint tour={tour} />
            </Stack>
            {isWide && <Stack style={SIDE_PANEL}>{dates}</Stack>}
          </Inline>
        </View>
      </ScrollView>
    </Screen>
  );
}

export function TourScreen({ route }: ScreenProps<'Tour'>): ReactNode {
  const text = useText(toursText);
  const [from, setFrom] = useState<string>();
  // Bookings are not announced to everyone, so the seats left are read again while they are in view.
  const refetchInterval = useIsFocused() ? 2 * POLL_INTERVAL : undefined;
  const read = useRead(
    'tours.get',
    { id: route.params.id, from },
    { smooth: true, refetchInterval },
  );
  // The list has all but the slots, so the screen opens at once, and with no signal.
  const listed = useListedTours({ enabled: false }).data?.find(({ id }) => id === route.params.id);
  const tour = read.data ?? listed;
  if (tour)
    return (
      <TourOnOffer tour={tour} withSlots={read} firstDay={{ value: from, onChange: setFrom }} />
    );
  return (
    <Screen title={text.tour}>
      <Loaded read={read} skeleton={<Skeleton rows={3} height={200} />} />
    </Screen>
  );
}
