import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useText } from '../../../i18n';
import type { StatusLook } from '../../../ui';
import { consoleText } from './text';

export const PRESSING_DAYS = 7;

/** The props of a `Status` that says how long is left. */
export function useDeadline(): (daysLeft: number) => StatusLook & { label: string } {
  const text = useText(consoleText);
  return (daysLeft) => {
    if (daysLeft > 0) {
      const tone = daysLeft > PRESSING_DAYS ? 'primary' : 'warning';
      return { icon: Hourglass, tone, label: text.daysLeft(daysLeft) };
    }
    const label = daysLeft === 0 ? text.dueToday : text.overdue(-daysLeft);
    return { icon: AlarmClock, tone: 'danger', label };
  };
}
