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

export const BookAgainButton = observer(function BookAgainButton({
  ride,
  inList,
}: {
  ride: Ride;
  /** Small, and leaves it to the offline banner to say why it is disabled. */
  inList?: boolean;
}): ReactNode {
  const { isOnline } = useClient().connectivity;
  const openQuote = useOpenQuote();
  const look = { icon: RotateCw, label: useText(receiptText).bookAgain };
  if (!hasEnds(ride)) return null;
  const open = (): void => openQuote(sameTripAs(ride));
  return inList ? (
    <Button {...look} kind="secondary" size="compact" disabled={!isOnline} onPress={open} />
  ) : (
    <ActionButton {...look} action={open} />
  );
});
