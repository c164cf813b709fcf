import type { Ride } from '@island-ride/core/rides';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { Feature } from '../../navigation';
import { ChatScreen } from './chat/ChatScreen';
import { HomeScreen } from './home/HomeScreen';
import { type CrossingQuoteProps, QuoteScreen } from './quote/QuoteScreen';
import { RideScreen } from './ride/RideScreen';
import { RidesWatcher } from './ride/RidesWatcher';

export { CancelledBanner } from './cancel/CancelledBanner';
export { CancelRideButton } from './cancel/CancelRideButton';
export { ChatButton } from './chat/ChatButton';
export { OpenRides } from './home/OpenRides';
export { RideList } from './list/RideList';
export { CarMarker, DelayBanner, Eta } from './live/tracking';
export { useCar } from './live/useCar';
export { FareHeadline } from './quote/FareHeadline';
export { PassengerCount } from './quote/PassengerCount';
export { PaymentAndNote } from './quote/PaymentAndNote';
export { QuotedLines } from './quote/QuotedLines';
export type { CrossingQuoteProps } from './quote/QuoteScreen';
export { quoteText } from './quote/text';
export { useOpenQuote, useUsualChoices } from './quote/useOpenQuote';
export { atQuotedPrice, pricedParts, useQuote } from './quote/useQuote';
export { useSecondTaxiQuestion } from './quote/useSecondTaxiQuestion';
export { RatingFields, SubmitRating, useRatingForm } from './rating/RatingForm';
export { Stars } from './rating/Stars';
export { PaymentBadge } from './receipt/Payment';
export { CallButton } from './ride/CallButton';
export { Plate } from './ride/Driver';
export { EndMarkers } from './ride/EndMarkers';
export { hasEnds } from './ride/hasEnds';
export { RideStatusBadge } from './ride/RideStatusBadge';
export { rideText } from './ride/text';
export { EndLine, TripEnds } from './ride/TripEnds';
export { useMyRides, useOpenRides } from './ride/useMyRides';
export { putRide, useRide } from './ride/useRide';
export { MoveRideButton } from './scheduled/MoveRideButton';
export { PickupTimeFields } from './scheduled/PickupTimeFields';
export { usePickupTime } from './scheduled/usePickupTime';

declare module '../../navigation/feature' {
  interface Screens {
    Quote: undefined;
    Ride: { id: string };
    Chat: { id: string };
  }
  interface Slots {
    /** At the foot of Home's sheet. Visitors see it too. */
    home: object;
    /** Under "Where to?", for what cannot wait. */
    homeLead: object;
    /** In place of the whole quote, when its ends are on different islands. */
    crossingQuote: CrossingQuoteProps;
    scheduledRide: { ride: Ride };
    matchingRide: { ride: Ride };
    liveTrip: { ride: Ride };
    /** Icon buttons over the map of a live trip. */
    liveTripActions: { ride: Ride };
    /** Icon buttons beside the title of a chat, for its rider and its driver. */
    chatActions: { ride: Ride };
    /** At the foot of Rate & pay, of a receipt, and of a ride that was cancelled or found no driver. */
    endedRide: { ride: Ride };
    /** What an operator can do about someone else's ride. */
    operatorRide: { ride: Ride };
  }
}

export const rides: Feature = {
  screens: {
    Quote: { component: QuoteScreen, path: 'quote', audience: 'visitor' },
    Ride: { component: RideScreen, path: 'rides/:id', audience: 'account' },
    Chat: { component: ChatScreen, path: 'rides/:id/chat', audience: 'account' },
  },
  tab: {
    name: 'Home',
    path: 'ride',
    audience: 'visitor',
    icon: CarTaxiFront,
    label: { en: 'Ride', es: 'Viajar' },
    component: HomeScreen,
  },
  Watcher: RidesWatcher,
};
