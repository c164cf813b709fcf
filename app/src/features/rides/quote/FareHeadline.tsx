import type { Quote } from '@island-ride/core/fares';
import { sum } from '@island-ride/core/money';
import { later, MINUTE } from '@island-ride/core/time';
import { memo, type ReactNode } from 'react';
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
export const FareHeadline = memo(function FareHeadline({
  quote,
  back,
  pickupAt,
}: Props): ReactNode {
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
    <Stack gap="none" aria-live="polite" style={styles.panel}>
      <Inline spread wrap style={styles.line}>
        <Text size="caption" tone="muted">
          {back ? text.bothWays : kind}
        </Text>
        <Text size="small" bold>
          {text.drive(quote.durationMin, quote.distanceKm.toFixed(2))}
        </Text>
      </Inline>
      <Inline spread wrap align="baseline" style={styles.line}>
        <Price
          size="display"
          amount={back ? sum([quote.fareEstimate, back.fareEstimate]) : quote.fareEstimate}
        />
        <Text size="caption" tone="muted">
          {remarks.filter(Boolean).join(', ')}
        </Text>
      </Inline>
      {back && (
        <Text size="caption" tone="muted">
          {text.outAndBack(priceText(quote.fareEstimate), priceText(back.fareEstimate))}
        </Text>
      )}
    </Stack>
  );
});

const useStyles = makeStyles((colors) => ({
  panel: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.primarySoft,
  },
  line: { rowGap: 0 },
}));
