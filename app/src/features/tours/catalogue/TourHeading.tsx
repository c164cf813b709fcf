import type { Tour } from '@island-ride/core/tours';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Inline, Price, Stack, Text } from '../../../ui';
import { formatDuration, toursText } from '../text';

interface Props {
  tour: Tour;
  large?: boolean;
  /** More lines, above the price. */
  children?: ReactNode;
}

export function TourHeading({ tour, large, children }: Props): ReactNode {
  const text = useText(toursText);
  return (
    <Stack gap={large ? 'xs' : 'none'}>
      <Text bold {...(large && { size: 'title', heading: 2 })}>
        {tour.title}
      </Text>
      <Text size="small" tone="muted">
        {tour.island} · {formatDuration(tour.durationMin)}
      </Text>
      {children}
      <Inline wrap align="baseline" style={{ rowGap: 0 }}>
        <Price amount={tour.pricePerPerson} bold inBoth />
        <Text size="caption" tone="muted">
          {text.perPerson}
        </Text>
      </Inline>
    </Stack>
  );
}
