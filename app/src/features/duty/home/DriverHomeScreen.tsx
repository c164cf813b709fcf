import type { DriverAtWork } from '@island-ride/core/drivers';
import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useCallback } from 'react';
import { useClient } from '../../../api';
import { useText } from '../../../i18n';
import { Loaded, MapScreen, Screen } from '../../../ui';
import { DrivingSection, useDriver } from '../../drivers';
import { Car, DropoffMarker, PickupMarker } from '../../places';
import { UnpaidTrips } from '../earnings/UnpaidTrips';
import { OfferAnswers } from '../offer/OfferAnswers';
import { OfferDetails } from '../offer/OfferDetails';
import { useOffers } from '../offer/offers';
import { offerText } from '../offer/text';
import { hasCompleted } from '../reporting/logbook';
import { useReporter } from '../reporting/reporter';
import { dutyText } from '../text';
import { useMyPosition } from '../useMyPosition';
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
  const car = useMyPosition();
  const text = useText(homeText);
  const { newRide } = useText(offerText);
  const { map: label } = useText(dutyText);
  const offer = offers.isHomeInFront ? offers.ifOpen(driver.offer) : null;

  useFocusEffect(
    useCallback(() => {
      offers.setHomeInFront(true);
      return () => offers.setHomeInFront(false);
    }, [offers]),
  );

  return (
    <MapScreen
      title={offer ? newRide : text.title[state]}
      map={{ label, focus: [car, offer?.pickup, offer?.dropoff].flatMap((point) => point ?? []) }}
      markers={
        <>
          {offer && <PickupMarker point={offer.pickup} />}
          {offer && <DropoffMarker point={offer.dropoff} />}
          {car && state !== 'offDuty' && <Car point={car} />}
        </>
      }
      footer={
        offer ? <OfferAnswers key={offer.rideId} offer={offer} /> : <DutyButtons driver={driver} />
      }
    >
      {offer ? <OfferDetails offer={offer} /> : <TodaySummary driver={driver} state={state} />}
    </MapScreen>
  );
});

export const DriverHomeScreen = observer(function DriverHomeScreen(): ReactNode {
  const read = useDriver();
  const { book } = useReporter().outbox;
  const text = useText(homeText);
  const driver = read.data;
  if (driver && (driver.approved || driver.rideId)) {
    // A trip that ended in a dead spot is over for the driver, though the server has not heard.
    const rideId = book && hasCompleted(book, driver.rideId) ? null : driver.rideId;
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
