import type { PassageQuote } from '@island-ride/core/journeys';
import { millis, MINUTE } from '@island-ride/core/time';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Footprints from 'lucide-react-native/icons/footprints';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { type Glyph, IconDisc, Inline, Stack, Text, usePriceText } from '../../../ui';
import { narrowsText } from './text';

interface LegProps {
  at: string;
  icon: Glyph;
  title: string;
  detail?: string;
}

function Leg({ at, icon, title, detail }: LegProps): ReactNode {
  return (
    <Inline gap="md" role="listitem" accessible>
      <Text size="small" bold style={{ fontVariant: ['tabular-nums'] }}>
        {useDates().time(at)}
      </Text>
      <IconDisc glyph={icon} size={36} tone={detail ? 'primary' : 'muted'} />
      <Stack gap="none" grow>
        <Text size="small">{title}</Text>
        {detail !== undefined && (
          <Text size="caption" tone="muted">
            {detail}
          </Text>
        )}
      </Stack>
    </Inline>
  );
}

export function Itinerary({
  quote,
  destination,
}: {
  quote: PassageQuote;
  destination: string;
}): ReactNode {
  const text = useText(narrowsText);
  const priceText = usePriceText();
  const { toPier, sailing, fromPier } = quote;
  const atSea = (millis(sailing.landsAt) - millis(sailing.departsAt)) / MINUTE;

  const overland = (taxi: PassageQuote['toPier'], onFootAt: string, to: string): LegProps =>
    taxi
      ? {
          at: taxi.pickupAt,
          icon: CarTaxiFront,
          title: text.taxiTo(to),
          detail: `${text.minutes(taxi.durationMin)} · ${priceText(taxi.fareEstimate)}`,
        }
      : { at: onFootAt, icon: Footprints, title: text.walkTo(to) };

  return (
    <Stack gap="sm" role="list">
      <Leg {...overland(toPier, quote.leaveAt, sailing.from.address)} />
      <Leg
        at={sailing.departsAt}
        icon={Ship}
        title={text.boatTo(sailing.name, sailing.to.address)}
        detail={`${text.minutes(atSea)} · ${text.paidAtPier(priceText(quote.boatFare))}`}
      />
      <Leg {...overland(fromPier, sailing.landsAt, destination)} />
    </Stack>
  );
}
