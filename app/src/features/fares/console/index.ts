export { ImportScreen } from './ImportScreen';
export { RatesScreen } from './RatesScreen';
export { ReviewScreen } from './ReviewScreen';
export { TariffScreen } from './TariffScreen';
export { ZoneScreen } from './ZoneScreen';
