import { MAX_PASSENGERS } from '@island-ride/core/fares';
import { Place } from '@island-ride/core/places';
import type { Ride } from '@island-ride/core/rides';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useText } from '../../../../i18n';
import type { ScreenProps } from '../../../../navigation';
import {
  Button,
  Choice,
  Columns,
  Loaded,
  PaymentChoice,
  Screen,
  Stepper,
  SubmitButton,
  TextField,
  UnsavedGuard,
  useField,
  useIsWide,
} from '../../../../ui';
import { DropoffMarker, InlineMap, PickupMarker } from '../../../places';
import { PickupTimeFields, rideText, usePickupTime, useRide } from '../../../rides';
import { deskText } from '../text';
import { CallerFields, LastRide } from './CallerFields';
import { PlaceField } from './PlaceField';
import { BookButton, TripPrice } from './Pricing';
import { bookingText } from './text';
import { useCallForm } from './useCallForm';

/** Enter leads from the number through the name and both ends to the note, where it books. */
function Booking({ title, again }: { title: string; again?: Ride }): ReactNode {
  const text = useText(bookingText);
  const words = useText(rideText);
  const isWide = useIsWide();
  const { form, lastRide } = useCallForm(again);
  const passengers = useField(form, 'passengers');
  const payment = useField(form, 'paymentMethod');
  const [isAhead, setAhead] = useState(false);
  const time = usePickupTime(undefined);
  const [pickup, dropoff] = useWatch({ control: form.control, name: ['pickup', 'dropoff'] }).map(
    (end) => (Place.allows(end) ? end : undefined),
  );
  const pickupAt = isAhead ? time.pickupAt : undefined;
  const trip = pickup && dropoff && { pickup, dropoff, passengers: passengers.value, pickupAt };

  function swapEnds(): void {
    const { pickup: from, dropoff: to } = form.getValues();
    form.setValue('pickup', to);
    form.setValue('dropoff', from);
  }

  return (
    <Screen
      title={title}
      wide
      footer={
        // With an end missing the form cannot be valid, so pressing only shows what it lacks.
        trip ? (
          <BookButton form={form} trip={trip} />
        ) : (
          <SubmitButton form={form} label={text.book} action={() => null} />
        )
      }
    >
      <Columns width={400}>
        <>
          <CallerFields form={form} />
          {lastRide && <LastRide ride={lastRide} />}
          <PlaceField form={form} end="pickup" onDone={() => form.setFocus('dropoff')} />
          <PlaceField
            form={form}
            end="dropoff"
            near={pickup}
            onDone={() => form.setFocus('note')}
          />
          <TextField form={form} name="note" label={words.note} />
          <Stepper label={words.passengers} max={MAX_PASSENGERS} {...passengers} />
          <PaymentChoice hideLabel {...payment} />
        </>
        <>
          <Choice
            fill
            label={words.when}
            options={[
              { value: false, label: text.now },
              { value: true, label: text.ahead },
            ]}
            value={isAhead}
            onChange={setAhead}
          />
          {isAhead && <PickupTimeFields time={time} />}
          {isAhead && (
            <TextField
              form={form}
              name="flightNumber"
              autoCapitalize="characters"
              label={words.flight}
            />
          )}
          {trip && <TripPrice trip={trip} />}
          <InlineMap
            label={words.map}
            height={isWide ? 320 : undefined}
            focus={[pickup ?? [], dropoff ?? []].flat()}
          >
            {pickup && <PickupMarker point={pickup} />}
            {dropoff && <DropoffMarker point={dropoff} />}
          </InlineMap>
          {trip && (
            <Button
              kind="secondary"
              size="compact"
              icon={ArrowLeftRight}
              label={text.swap}
              onPress={swapEnds}
            />
          )}
        </>
      </Columns>
      <UnsavedGuard form={form} />
    </Screen>
  );
}

function BookingAgain({ title, rideId }: { title: string; rideId: string }): ReactNode {
  const read = useRide(rideId);
  if (read.data) return <Booking title={title} again={read.data} />;
  return (
    <Screen title={title}>
      <Loaded read={read} />
    </Screen>
  );
}

export function BookingScreen({ route: { params } }: ScreenProps<'DeskBooking'>): ReactNode {
  const { title } = useText(deskText).screens.DeskBooking;
  return params ? <BookingAgain title={title} rideId={params.again} /> : <Booking title={title} />;
}
