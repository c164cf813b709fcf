import type { Ride } from '@island-ride/core/rides';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { Feature } from '../../navigation';
import { ChatScreen } from './chat/ChatScreen';
import { HomeScreen } from './HomeScreen';

export { CancelledBanner } from './cancel/CancelledBanner';
export { CancelRideButton } from './cancel/CancelRideButton';
export { ChatButton } from './chat/ChatButton';
export { RatingForm } from './rating/RatingForm';
export { Stars } from './rating/Stars';
export { CallButton } from './ride/CallButton';
export { RideStatusBadge } from './ride/RideStatusBadge';
export { rideText } from './ride/text';
export { TripEnds } from './ride/TripEnds';
export { putRide, useRide } from './ride/useRide';

declare module '../../navigation/feature' {
  interface Screens {
    Ride: { id: string };
    Chat: { id: string };
  }
  interface Slots {
    /** Icon buttons beside the title of a chat, for its rider and its driver. */
    chatActions: { ride: Ride };
  }
}

export const rides: Feature = {
  screens: {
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
};
