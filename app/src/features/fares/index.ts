import { type Feature, lazyScreen } from '../../navigation';

export { FareBreakdown } from './FareBreakdown';

declare module '../../navigation/feature' {
  interface Screens {
    ConsoleFares: undefined;
    ConsoleTariff: undefined;
    ConsoleTariffZone: { id: string } | undefined;
    ConsoleTariffImport: undefined;
    ConsoleTariffReview: undefined;
  }
}

const loadConsole = (): Promise<typeof import('./console')> => import('./console');

export const fares: Feature = {
  screens: {
    ConsoleFares: {
      component: lazyScreen(loadConsole, 'RatesScreen'),
      path: 'console/fares',
      audience: 'operator',
    },
    ConsoleTariff: {
      component: lazyScreen(loadConsole, 'TariffScreen'),
      path: 'console/tariff',
      audience: 'operator',
    },
    ConsoleTariffZone: {
      component: lazyScreen(loadConsole, 'ZoneScreen'),
      path: 'console/tariff/zone',
      audience: 'operator',
    },
    ConsoleTariffImport: {
      component: lazyScreen(loadConsole, 'ImportScreen'),
      path: 'console/tariff/import',
      audience: 'operator',
    },
    ConsoleTariffReview: {
      component: lazyScreen(loadConsole, 'ReviewScreen'),
      path: 'console/tariff/review',
      audience: 'operator',
    },
  },
};
