import Phone from 'lucide-react-native/icons/phone';
import { POLL_INTERVAL, useRead } from '../../../api';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { useAttention } from '../../operator';
import { CONCERN_LOOKS } from './concerns';
import { deskText } from './text';

/** A ride gets stuck by time passing, of which no event tells, so this polls. */
export function DeskAttention(): null {
  const navigator = useNavigator();
  const text = useText(deskText);
  const read = useRead('desk.attention', undefined, { refetchInterval: POLL_INTERVAL });

  useAttention(read, ({ stuck, callersToTell }) => {
    const pressing = stuck.filter(({ concern }) => concern !== 'unpaid');
    const unpaid = stuck.length - pressing.length;
    const rides = pressing.map(({ id, reference, concern }) => ({
      key: id,
      urgency: 'now' as const,
      icon: CONCERN_LOOKS[concern].icon,
      title: `${reference}: ${text.concerns[concern]}`,
      detail: text.advice[concern],
      onPress: () => navigator.navigate('Ride', { id }),
    }));
    const groups = [
      {
        key: 'callersToTell',
        count: callersToTell,
        urgency: 'now' as const,
        icon: Phone,
        title: text.callersToTell(callersToTell),
        detail: text.callersHint,
        onPress: () => navigator.navigate('ConsoleClosures'),
      },
      {
        key: 'unpaidRides',
        count: unpaid,
        urgency: 'soon' as const,
        icon: CONCERN_LOOKS.unpaid.icon,
        title: text.unpaidRides(unpaid),
        detail: text.unpaidHint,
        onPress: () => navigator.navigate('ConsoleRides', { only: 'unpaid' }),
      },
    ];
    return [...rides, ...groups.filter(({ count }) => count > 0)];
  });
  return null;
}
