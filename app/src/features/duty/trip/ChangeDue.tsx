import { exceeds, formatXcd, type Money, times } from '@island-ride/core/money';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Inline, Text, useAnnouncement } from '../../../ui';
import { tripText } from './text';

/** In EC$ alone, whatever the profile says: that is the dollar that change is given in. */
export function ChangeDue({ change }: { change: Money }): ReactNode {
  const text = useText(tripText);
  const isShort = exceeds('0.00', change);
  const label = isShort ? text.stillOwed : text.change;
  const amount = formatXcd(isShort ? times(change, -1) : change);
  useAnnouncement(`${label} ${amount}`);
  return (
    <Inline spread wrap role="status" aria-live="polite">
      <Text bold>{label}</Text>
      <Text size="display" tone={isShort ? 'danger' : 'primary'}>
        {amount}
      </Text>
    </Inline>
  );
}
