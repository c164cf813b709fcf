import type { RideStatus } from '@island-ride/core/rides';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Status, type StatusLook } from '../../../ui';
import { rideText } from './text';

export const RIDE_LOOKS: Record<RideStatus, StatusLook> = {
  scheduled: { icon: CalendarClock, tone: 'primary' },
  requested: { icon: Search, tone: 'warning' },
  accepted: { icon: CarTaxiFront, tone: 'primary' },
  arrived: { icon: MapPinCheck, tone: 'primary' },
  in_progress: { icon: Route, tone: 'primary' },
  completed: { icon: CircleCheck, tone: 'muted' },
  cancelled: { icon: CircleX, tone: 'danger' },
  expired: { icon: SearchX, tone: 'warning' },
};

export function RideStatusBadge({ status }: { status: RideStatus }): ReactNode {
  return <Status label={useText(rideText).status[status]} {...RIDE_LOOKS[status]} />;
}
