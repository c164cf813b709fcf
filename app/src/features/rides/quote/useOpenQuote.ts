import { useUser } from '../../../api';
import { useNavigator } from '../../../navigation';
import type { RideWithEnds } from '../ride/hasEnds';
import { useMyRides } from '../ride/useMyRides';
import { type RideDraft, useDrafts } from './draft';

type Prefill = Pick<RideDraft, 'pickup' | 'dropoff'> & Partial<RideDraft>;

/** Opens the quote for a trip. What is not given starts as the usual payment and the last party. */
export function useOpenQuote(): (trip: Prefill) => void {
  const drafts = useDrafts();
  const navigator = useNavigator();
  const paymentMethod = useUser()?.defaultPayment ?? 'cash';
  const passengers = useMyRides().data?.[0]?.passengers ?? 1;
  return (trip) => {
    drafts.replace({ paymentMethod, passengers, ...trip });
    navigator.navigate('Quote');
  };
}

/** An earlier ride's trip, party and note, for now. */
export function sameTripAs(ride: RideWithEnds): Omit<RideDraft, 'returnTrip'> {
  const { pickup, dropoff, passengers, paymentMethod, note, rider } = ride;
  const passenger =
    ride.forSomeoneElse && rider?.phone
      ? { fullName: rider.fullName, phone: rider.phone }
      : undefined;
  return { pickup, dropoff, passengers, paymentMethod, note, passenger };
}
