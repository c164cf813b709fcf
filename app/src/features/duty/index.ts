import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { Feature } from '../../navigation';

declare module '../../navigation/feature' {
  interface Screens {
    DriverTrip: { id: string };
  }
}

export const duty: Feature = {
  tab: {
    name: 'Drive',
    path: 'drive',
    audience: 'account',
    icon: CarTaxiFront,
    label: { en: 'Drive', es: 'Conducir' },
    component: () => null,
  },
};
