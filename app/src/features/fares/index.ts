import { consolePages, type Feature } from '../../navigation';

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

const consolePage = consolePages(() => import('./console'));

export const fares: Feature = {
  screens: {
    ConsoleFares: consolePage('RatesScreen', 'fares'),
    ConsoleTariff: consolePage('TariffScreen', 'tariff'),
    ConsoleTariffZone: consolePage('ZoneScreen', 'tariff/zone'),
    ConsoleTariffImport: consolePage('ImportScreen', 'tariff/import'),
    ConsoleTariffReview: consolePage('ReviewScreen', 'tariff/review'),
  },
};
