import { useCallback } from 'react';
import { useUser } from '../../../api';
import { useNavigator } from '../../../navigation';
import type { RideWithEnds } from '../ride/hasEnds';
import { useMyRides } from '../ride/useMyRides';
import { type RideDraft, useDrafts } from './draft';

type Prefill = Pick<RideDraft, 'pickup' | 'dropoff'> & Partial<RideDraft>;

/** The profile's payment, and the party of the last ride. */
export function useUsualChoices(): Pick<RideDraft, 'paymentMethod' | 'passengers'> {
  return {
    paymentMethod: useUser()?.defaultPayment ?? 'cash',
    passengers: useMyRides().data?.[0]?.passengers ?? 1,
  };
}

/** Opens the quote for a trip. What is not given starts at the usual choice. */
export function useOpenQuote(): (trip: Prefill) => void {
  const drafts = useDrafts();
  const navigator = useNavigator();
  const { paymentMethod, passengers } = useUsualChoices();
  return useCallback(
    (trip) => {
      drafts.replace({ paymentMethod, passengers, ...trip });
      navigator.navigate('Quote');
    },
    [drafts, navigator, paymentMethod, passengers],
  );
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
