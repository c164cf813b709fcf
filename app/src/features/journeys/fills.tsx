import type { Ride } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { PassageCard } from './narrows/PassageCard';
import { useJourneys } from './reading';
import { ShipCard } from './ship/ShipCard';
import { RideQuestions } from './tour/RideQuestion';

/** What cannot wait, high on Home. */
export function PressingJourneys(): ReactNode {
  const tourRides = useJourneys().data?.tourRides;
  return (
    <>
      <RideQuestions tourRides={tourRides} />
      <ShipCard />
    </>
  );
}

/** On a ride's own screen, the tour and the boat that it is for. */
export function JourneyOfRide({ ride: { id } }: { ride: Ride }): ReactNode {
  const { data } = useJourneys();
  const passage = data?.passages.find(({ toPier, fromPier }) =>
    [toPier?.id, fromPier?.id].includes(id),
  );
  const tourRides = data?.tourRides.filter(
    ({ ride, passageId }) => ride.id === id || passageId === passage?.id,
  );
  return (
    <>
      <RideQuestions tourRides={tourRides} />
      {passage && <PassageCard passage={passage} shownRideId={id} />}
    </>
  );
}
