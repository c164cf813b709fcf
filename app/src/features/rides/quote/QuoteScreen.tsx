import { isRefusal } from '@island-ride/core/api';
import { islandAt, islandOfTrip } from '@island-ride/core/places';
import type { Ride } from '@island-ride/core/rides';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient } from '../../../api';
import { useText } from '../../../i18n';
import { Slot, useNavigator } from '../../../navigation';
import { Button, EmptyState, Screen, Skeleton } from '../../../ui';
import { usePushes } from '../../notifications';
import { homeText } from '../home/text';
import { useStartTrip } from '../home/useStartTrip';
import { putRide } from '../ride/useRide';
import { type RideDraft, noteOf, useDrafts } from './draft';
import { DraftEnds } from './DraftEnds';
import { FerryOffer } from './FerryOffer';
import { PassengerCount } from './PassengerCount';
import { RideChoices } from './RideChoices';
import { TaxiQuote } from './TaxiQuote';
import { quoteText } from './text';
import { refusalBy } from './useQuote';

/** What a feature needs to quote a trip between the islands on a screen of its own. */
export interface CrossingQuoteProps {
  trip: RideDraft & { note: string };
  /** The controls that change `trip`: its ends, its passengers, and its time, payment and note. */
  ends: ReactNode;
  count: ReactNode;
  choices: ReactNode;
  /** The whole screen that offers the ride to the ferry. */
  fallback: ReactNode;
  /** Leaves the quote for the ride that was booked. */
  onBooked: (ride: Ride) => void;
}

function NoTripYet({ isKnown }: { isKnown: boolean }): ReactNode {
  const text = useText(quoteText);
  const { whereTo } = useText(homeText);
  const { askWhereTo, isLocating } = useStartTrip();
  return (
    <Screen
      title={text.title}
      footer={isKnown && <Button label={whereTo} busy={isLocating} onPress={askWhereTo} />}
    >
      {isKnown ? <EmptyState icon={MapPinned} title={text.noTrip} /> : <Skeleton />}
    </Screen>
  );
}

export const QuoteScreen = observer(function QuoteScreen(): ReactNode {
  const client = useClient();
  const navigator = useNavigator();
  const pushes = usePushes();
  const drafts = useDrafts();
  const { draft } = drafts;
  if (!draft) return <NoTripYet isKnown={drafts.isRestored} />;

  function openBooked(ride: Ride): void {
    putRide(client, ride);
    navigator.replace('Ride', { id: ride.id });
    drafts.replace(null);
    pushes.ask();
  }

  const count = (
    <PassengerCount value={draft.passengers} onChange={(party) => drafts.change(party)} />
  );
  const problem = refusalBy(() => islandOfTrip(draft.pickup, draft.dropoff));
  const leaving = isRefusal(problem, 'DIFFERENT_ISLANDS') && islandAt(draft.pickup);
  if (!leaving)
    return <TaxiQuote draft={draft} count={count} problem={problem} onBooked={openBooked} />;

  const fallback = <FerryOffer draft={draft} island={leaving} refusal={problem} />;
  return (
    <Slot
      name="crossingQuote"
      with={{
        trip: { ...draft, note: noteOf(draft), returnTrip: undefined },
        ends: <DraftEnds pickup={draft.pickup} dropoff={draft.dropoff} />,
        count,
        choices: <RideChoices draft={draft} />,
        fallback,
        onBooked: openBooked,
      }}
    >
      {fallback}
    </Slot>
  );
});
