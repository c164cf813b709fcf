import type { DriverAtWork } from '@island-ride/core/drivers';
import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useCallback } from 'react';
import { useClient } from '../../../api';
import { useText } from '../../../i18n';
import { Loaded, Screen } from '../../../ui';
import { DrivingSection, useDriver } from '../../drivers';
import { DropoffMarker, PickupMarker } from '../../places';
import { DrivingMap } from '../DrivingMap';
import { UnpaidTrips } from '../earnings/UnpaidTrips';
import { OfferAnswers } from '../offer/OfferAnswers';
import { OfferDetails } from '../offer/OfferDetails';
import { useOffers } from '../offer/offers';
import { offerText } from '../offer/text';
import { hasCompleted } from '../reporting/logbook';
import { useReporter } from '../reporting/reporter';
import { DutyButtons } from './DutyButtons';
import { homeText } from './text';
import { type DutyState, TodaySummary } from './TodaySummary';

function dutyState({ online, rideId }: DriverAtWork, hasSignal: boolean): DutyState {
  if (rideId) return online ? 'onTrip' : 'lastTrip';
  if (!online) return 'offDuty';
  return hasSignal ? 'online' : 'noSignal';
}

const DriverHome = observer(function DriverHome({ driver }: { driver: DriverAtWork }): ReactNode {
  const state = dutyState(driver, useClient().connectivity.isOnline);
  const offers = useOffers();
  const text = useText(homeText);
  const { newRide } = useText(offerText);
  const offer = offers.isHomeInFront ? offers.ifOpen(driver.offer) : null;

  useFocusEffect(
    useCallback(() => {
      offers.setHomeInFront(true);
      return () => offers.setHomeInFront(false);
    }, [offers]),
  );

  return (
    <DrivingMap
      title={offer ? newRide : text.title[state]}
      stops={[offer?.pickup, offer?.dropoff]}
      hidesCar={state === 'offDuty'}
      markers={
        <>
          {offer && <PickupMarker point={offer.pickup} />}
          {offer && <DropoffMarker point={offer.dropoff} />}
        </>
      }
      footer={
        offer ? <OfferAnswers key={offer.rideId} offer={offer} /> : <DutyButtons driver={driver} />
      }
    >
      {offer ? <OfferDetails offer={offer} /> : <TodaySummary driver={driver} state={state} />}
    </DrivingMap>
  );
});

export const DriverHomeScreen = observer(function DriverHomeScreen(): ReactNode {
  const read = useDriver();
  const { queue } = useReporter().outbox;
  const text = useText(homeText);
  const driver = read.data;
  if (driver && (driver.approved || driver.rideId)) {
    // A trip that ended in a dead spot is over for the driver, though the server has not heard.
    const rideId = queue && hasCompleted(queue, driver.rideId) ? null : driver.rideId;
    return <DriverHome driver={{ ...driver, rideId }} />;
  }
  return (
    <Screen title={text.drive}>
      <Loaded read={read}>
        {() => (
          <>
            <DrivingSection />
            {driver && <UnpaidTrips />}
          </>
        )}
      </Loaded>
    </Screen>
  );
});
