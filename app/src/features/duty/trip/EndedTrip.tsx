import type { Ride } from '@island-ride/core/rides';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { commonText, useText } from '../../../i18n';
import { Slot, useNavigator } from '../../../navigation';
import {
  Banner,
  Button,
  Card,
  IconDisc,
  Inline,
  Price,
  Screen,
  Section,
  Stack,
  Text,
  useField,
} from '../../../ui';
import { CancelledBanner, RatingFields, Stars, SubmitRating, useRatingForm } from '../../rides';
import { OutboxBanners } from '../reporting/OutboxBanners';
import { tripText } from './text';
import { TripRecord } from './TripRecord';

/** A trip that is paid or cancelled. The rider can be rated now, or later from Earnings. */
export function EndedTrip({ ride }: { ride: Ride }): ReactNode {
  const navigator = useNavigator();
  const text = useText(tripText);
  const common = useText(commonText);
  const form = useRatingForm();
  const isRating = useField(form, 'stars').value > 0 && ride.myStars === null;
  const leave = (): void => navigator.popTo('Tabs', { screen: 'Drive' });
  return (
    <Screen
      title={ride.fareFinal ? text.completed : text.cancelled}
      actions={<Slot name="driverTripActions" with={{ ride }} />}
      footer={
        <>
          {isRating && <SubmitRating form={form} rideId={ride.id} onRated={leave} />}
          <Button
            kind={isRating ? 'plain' : 'primary'}
            size={isRating ? 'regular' : 'large'}
            label={common.done}
            onPress={leave}
          />
        </>
      }
    >
      <Stack gap="md">
        <CancelledBanner ride={ride} />
        <OutboxBanners />
        {ride.disputed && <Banner message={text.disputed} />}
        {ride.fareFinal !== null && (
          <Card>
            <Inline gap="lg">
              <IconDisc glyph={CircleCheck} size={56} />
              <Stack gap="none" grow>
                <Price amount={ride.fareFinal} size="display" />
                <Text tone="muted">{text.paidBy[ride.paymentMethod]}</Text>
              </Stack>
            </Inline>
          </Card>
        )}
      </Stack>
      {ride.fareFinal !== null && ride.riderId !== null && (
        <Section title={ride.myStars ? text.yourRating : text.rateRider}>
          <Card>
            {ride.myStars ? <Stars count={ride.myStars} /> : <RatingFields form={form} />}
          </Card>
        </Section>
      )}
      <TripRecord ride={ride} />
    </Screen>
  );
}
