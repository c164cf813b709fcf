import type { Concern } from '@island-ride/core/rides';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { StatusLook } from '../../../ui';

export const CONCERN_LOOKS: Record<Concern, StatusLook> = {
  unmatched: { icon: Search, tone: 'warning' },
  missed: { icon: PhoneMissed, tone: 'danger' },
  silent: { icon: WifiOff, tone: 'danger' },
  overdue: { icon: ClockAlert, tone: 'danger' },
  unreserved: { icon: CalendarClock, tone: 'warning' },
  disputed: { icon: Scale, tone: 'danger' },
  unpaid: { icon: Banknote, tone: 'warning' },
};
