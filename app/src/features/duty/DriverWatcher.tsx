import type { DriverAtWork } from '@island-ride/core/drivers';
import { type ReactNode, useEffect } from 'react';
import { useNavigator } from '../../navigation';
import { OfferWatcher } from './offer/OfferWatcher';
import { followTrip } from './reporting/logbook';
import { PositionWatcher } from './reporting/PositionWatcher';
import { useReporter } from './reporting/reporter';

/** What goes on for a driver whichever screen is in front. */
export function DriverWatcher({ driver }: { driver: DriverAtWork }): ReactNode {
  const navigator = useNavigator();
  const reporter = useReporter();
  const { online, rideId } = driver;

  useEffect(() => reporter.keepTrying(), [reporter]);

  useEffect(() => {
    void reporter.outbox.edit(followTrip(rideId));
    // A trip opens when it is accepted, and again whenever the app starts during it.
    if (rideId) navigator.navigate('DriverTrip', { id: rideId }, { pop: true });
  }, [navigator, reporter, rideId]);

  return (
    <>
      <PositionWatcher isOnDuty={online || rideId !== null} />
      <OfferWatcher driver={driver} />
    </>
  );
}
