import type { Ride } from '@island-ride/core/rides';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient } from '../../../api';
import { useText } from '../../../i18n';
import { ActionButton, Button } from '../../../ui';
import { sameTripAs, useOpenQuote } from '../quote/useOpenQuote';
import { hasEnds } from '../ride/hasEnds';
import { receiptText } from './text';

export function BookAgainButton({ ride }: { ride: Ride }): ReactNode {
  const openQuote = useOpenQuote();
  const { bookAgain } = useText(receiptText);
  if (!hasEnds(ride)) return null;
  return (
    <ActionButton icon={RotateCw} label={bookAgain} action={() => openQuote(sameTripAs(ride))} />
  );
}

export interface ListedRide {
  ride: Ride;
  /** The list's, since the hook watches every ride, which is too much for each row to do. */
  openQuote: ReturnType<typeof useOpenQuote>;
}

/** Small, and leaves it to the offline banner to say why it is disabled. */
export const BookAgainInList = observer(function BookAgainInList({
  ride,
  openQuote,
}: ListedRide): ReactNode {
  const { isOnline } = useClient().connectivity;
  const { bookAgain } = useText(receiptText);
  if (!hasEnds(ride)) return null;
  return (
    <Button
      icon={RotateCw}
      label={bookAgain}
      kind="secondary"
      size="compact"
      disabled={!isOnline}
      onPress={() => openQuote(sameTripAs(ride))}
    />
  );
});
