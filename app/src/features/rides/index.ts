import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { Feature } from '../../navigation';
import { HomeScreen } from './HomeScreen';

declare module '../../navigation/feature' {
  interface Screens {
    Ride: { id: string };
  }
}

export const rides: Feature = {
  tab: {
    name: 'Home',
    path: 'ride',
    audience: 'visitor',
    icon: CarTaxiFront,
    label: { en: 'Ride', es: 'Viajar' },
    component: HomeScreen,
  },
};
