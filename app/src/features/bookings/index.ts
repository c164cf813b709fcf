import Tickets from 'lucide-react-native/icons/tickets';
import type { Feature } from '../../navigation';
import { BookingsScreen } from './BookingsScreen';
import { bookingsText } from './text';

export const bookings: Feature = {
  tab: {
    name: 'Bookings',
    path: 'bookings',
    audience: 'account',
    icon: Tickets,
    label: { en: bookingsText.en.title, es: bookingsText.es.title },
    component: BookingsScreen,
  },
};
