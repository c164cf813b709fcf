import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Radar from 'lucide-react-native/icons/radar';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Row } from '../../../ui';
import { deskText } from './text';

export const SCREEN_ICONS = {
  DeskBooking: PhoneIncoming,
  Desk: Radar,
  ConsoleRides: Search,
  ConsoleFigures: ChartColumn,
  ConsoleClosures: CloudLightning,
};

const SCREENS = Object.keys(SCREEN_ICONS) as (keyof typeof SCREEN_ICONS)[];

export function DeskMenu(): ReactNode {
  const navigator = useNavigator();
  const { screens } = useText(deskText);
  return SCREENS.map((name) => (
    <Row
      key={name}
      icon={SCREEN_ICONS[name]}
      {...screens[name]}
      onPress={() => navigator.navigate(name)}
    />
  ));
}
