import type { Quote } from '@island-ride/core/fares';
import { sum } from '@island-ride/core/money';
import { later, MINUTE } from '@island-ride/core/time';
import type { ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { Inline, makeStyles, Price, radius, space, Stack, Text, usePriceText } from '../../../ui';
import { rideText } from '../ride/text';
import { quoteText } from './text';

interface Props {
  quote: Omit<Quote, 'line'>;
  /** The quote for the return trip. */
  back?: Quote;
  pickupAt?: string;
}

/** The price in large figures, with how far and how long. */
export function FareHeadline({ quote, back, pickupAt }: Props): ReactNode {
  const styles = useStyles();
  const text = useText(quoteText);
  const { estimatedFare, fixedFare } = useText(rideText);
  const dates = useDates();
  const priceText = usePriceText();
  const kind = quote.meter ? estimatedFare : fixedFare;
  const remarks = [
    quote.approximate && text.approximate,
    pickupAt && text.arriving(dates.time(later(pickupAt, quote.durationMin * MINUTE))),
  ];
  return (
    <Inline spread wrap aria-live="polite" style={styles.panel}>
      <Stack gap="none" style={styles.side}>
        <Text size="caption" tone="muted">
          {back ? text.bothWays : kind}
        </Text>
        <Price
          size="display"
          amount={back ? sum([quote.fareEstimate, back.fareEstimate]) : quote.fareEstimate}
        />
      </Stack>
      <Stack gap="none" style={styles.side}>
        <Text size="small" bold>
          {text.drive(quote.durationMin, quote.distanceKm.toFixed(2))}
        </Text>
        <Text size="caption" tone="muted">
          {remarks.filter(Boolean).join(', ')}
        </Text>
      </Stack>
      {back && (
        <Text size="caption" tone="muted">
          {text.outAndBack(priceText(quote.fareEstimate), priceText(back.fareEstimate))}
        </Text>
      )}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.primarySoft,
  },
  side: { maxWidth: '100%' },
}));
