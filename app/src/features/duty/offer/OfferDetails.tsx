import type { Offer } from '@island-ride/core/drivers';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Inline, Price, Stack, Text, useIsLargeText } from '../../../ui';
import { TripEnds } from '../../rides';
import { TripFacts } from '../TripFacts';
import { CountdownRing } from './CountdownRing';
import { offerText } from './text';

export function OfferDetails({ offer }: { offer: Offer }): ReactNode {
  const text = useText(offerText);
  const km = offer.pickupDistanceKm;
  const isLargeText = useIsLargeText();
  const fare = <Price amount={offer.fare} size="display" />;
  return (
    <Stack gap="md">
      {isLargeText && fare}
      <Inline spread>
        <Stack gap="none" grow>
          {!isLargeText && fare}
          <Text bold>{km < 0.1 ? text.close : text.away(km.toFixed(1))}</Text>
          <Text size="small" tone="muted">
            {text.length(offer.distanceKm.toFixed(1))}
          </Text>
        </Stack>
        <CountdownRing until={offer.expiresAt} />
      </Inline>
      <TripEnds pickup={offer.pickup} dropoff={offer.dropoff} />
      <TripFacts {...offer} />
    </Stack>
  );
}
