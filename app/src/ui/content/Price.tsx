import {
  formatAsUsd,
  formatInBoth,
  formatXcd,
  type Money,
  type PriceText,
} from '@island-ride/core/money';
import type { ReactNode } from 'react';
import { useUser } from '../../api';
import { Inline } from '../layout/Stack';
import { type Props as TextProps, Text } from './Text';

interface Props extends Pick<TextProps, 'size' | 'tone' | 'bold'> {
  amount: Money;
  /** Shows US$ whatever the profile says. */
  inBoth?: boolean;
}

/** Someone with no account has no setting, and is most likely off a ship. */
function useWantsUsd(): boolean {
  return useUser()?.showUsd ?? true;
}

/** Every amount on screen goes through this or `usePriceText`, which add US$ for those who want it. */
export function Price({ amount, inBoth = false, ...look }: Props): ReactNode {
  const showUsd = useWantsUsd() || inBoth;
  return (
    <Inline wrap align="baseline" style={{ rowGap: 0, flexShrink: 1 }}>
      <Text {...look} style={{ fontVariant: ['tabular-nums'] }}>
        {formatXcd(amount)}
      </Text>
      {showUsd && (
        <Text size={look.size === 'display' ? 'body' : 'caption'} tone="muted">
          {formatAsUsd(amount)}
        </Text>
      )}
    </Inline>
  );
}

/** For an amount inside a sentence or a label. */
export function usePriceText(): PriceText {
  return useWantsUsd() ? formatInBoth : formatXcd;
}
