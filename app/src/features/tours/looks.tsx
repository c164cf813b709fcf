import type { TourBooking } from '@island-ride/core/tours';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { Status, type StatusLook } from '../../ui';
import { toursText } from './text';

export const TOUR_PHOTO = { icon: TreePalm, ratio: 3 / 2 };

const LOOKS: Record<TourBooking['status'], StatusLook> = {
  confirmed: { icon: CalendarCheck, tone: 'primary' },
  cancelled: { icon: CircleX, tone: 'danger' },
  completed: { icon: CircleCheck, tone: 'muted' },
};

export function BookingStatus({ status }: Pick<TourBooking, 'status'>): ReactNode {
  return <Status {...LOOKS[status]} label={useText(toursText).status[status]} />;
}
