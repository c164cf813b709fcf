import {
  DEFAULT_SPEED_KMH,
  type FareConfig,
  type FareLine,
  fareTotal,
  GivenFareConfig,
  meteredFare,
} from '@island-ride/core/fares';
import { type } from 'arktype';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useText } from '../../../i18n';
import { Card, Choice, Fact, type Form, Price, Section, Text } from '../../../ui';
import { FareBreakdown } from '../FareBreakdown';
import { ratesText } from './ratesText';

const TRIPS = [
  { km: 1, atAirport: false },
  { km: 5, atAirport: false },
  { km: 15, atAirport: true },
] as const;

/** What a trip would cost at the rates as they are typed. */
export function SampleFare({
  form,
  saved,
}: {
  form: Form<FareConfig>;
  saved: FareConfig;
}): ReactNode {
  const text = useText(ratesText);
  const [trip, setTrip] = useState<(typeof TRIPS)[number]>(TRIPS[1]);
  const typed = GivenFareConfig(useWatch({ control: form.control }));
  const fareAt = (rates: FareConfig): FareLine[] =>
    meteredFare({ ...rates, speedKmh: DEFAULT_SPEED_KMH, atAirport: trip.atAirport }, trip.km);
  const lines = typed instanceof type.errors ? null : fareAt(typed);
  const today = fareTotal(fareAt(saved));

  return (
    <Section title={text.sample}>
      <Choice
        label={text.sampleTrip}
        hideLabel
        options={TRIPS.map((value) => ({
          value,
          label: value.atAirport ? text.fromAirport(value.km) : `${value.km} km`,
        }))}
        value={trip}
        onChange={setTrip}
      />
      <Card>
        {lines ? <FareBreakdown lines={lines} /> : <Text tone="muted">{text.incomplete}</Text>}
        {lines && fareTotal(lines) !== today && (
          <Fact label={text.today}>
            <Price amount={today} size="small" tone="muted" />
          </Fact>
        )}
      </Card>
    </Section>
  );
}
