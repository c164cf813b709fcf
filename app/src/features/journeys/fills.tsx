import type { Ride } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { PassageCard } from './narrows/PassageCard';
import { useJourneys } from './reading';
import { ShipCard } from './ship/ShipCard';
import { RideQuestion } from './tour/RideQuestion';

/** What cannot wait, high on Home. */
export function PressingJourneys(): ReactNode {
  const tourRides = useJourneys().data?.tourRides;
  return (
    <>
      {tourRides?.map((tourRide) => (
        <RideQuestion key={tourRide.id} tourRide={tourRide} />
      ))}
      <ShipCard />
    </>
  );
}

/** On a ride's own screen, the tour or the boat that it is for. */
export function JourneyOfRide({ ride: { id } }: { ride: Ride }): ReactNode {
  const { data } = useJourneys();
  const tourRide = data?.tourRides.find(({ ride }) => ride.id === id);
  const passage = data?.passages.find(({ toPier, fromPier }) =>
    [toPier?.id, fromPier?.id].includes(id),
  );
  if (tourRide) return <RideQuestion tourRide={tourRide} />;
  return passage && <PassageCard passage={passage} shownRideId={id} />;
}
