import type { Quote } from '@island-ride/core/fares';
import type { NewRide, Ride } from '@island-ride/core/rides';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { type Attempt, useClient } from '../../../api';
import { commonText, useText } from '../../../i18n';
import { useRequireAccount } from '../../../navigation';
import { ActionButton, Button, toast } from '../../../ui';
import { useIsAway } from '../../places';
import { noteOf, type RideDraft } from './draft';
import { quoteText } from './text';
import { atQuotedPrice, pricedParts } from './useQuote';
import { useSecondTaxiQuestion } from './useSecondTaxiQuestion';

interface Quoted {
  draft: RideDraft;
  out: Quote | undefined;
  back: Quote | undefined;
}

/** The booking at the prices on screen, or null while one of them is missing. */
function bookingOf({ draft, out, back }: Quoted): NewRide | null {
  const { paymentMethod, flightNumber, passenger, returnTrip } = draft;
  if (!out || (returnTrip && !back)) return null;
  return {
    ...pricedParts(draft),
    fareEstimate: out.fareEstimate,
    paymentMethod,
    flightNumber,
    passenger,
    note: noteOf(draft),
    returnTrip: returnTrip && back && { ...returnTrip, fareEstimate: back.fareEstimate },
  };
}

export const ConfirmButton = observer(function ConfirmButton({
  onBooked,
  ...quoted
}: Quoted & { onBooked: (ride: Ride) => void }): ReactNode {
  const client = useClient();
  const text = useText(quoteText);
  const common = useText(commonText);
  const signIn = useRequireAccount();
  const { pickupAt, passenger } = quoted.draft;
  const isFarFromPickup = useIsAway() && !pickupAt && !passenger;
  const question =
    useSecondTaxiQuestion(quoted.draft) ??
    (isFarFromPickup ? { ...text.taxiNow, kind: 'primary' as const } : undefined);
  const booking = bookingOf(quoted);

  async function book(attempt: Attempt): Promise<void> {
    if (!booking) return;
    onBooked(await atQuotedPrice(client, client.api.rides.book(booking, attempt)));
    if (booking.returnTrip) toast.success(text.returnBooked);
  }

  if (signIn && booking) return <Button label={text.signInToBook} onPress={signIn} />;
  return (
    <ActionButton label={common.confirm} blockedBy={!booking} confirm={question} action={book} />
  );
});
