export { BookByPhone } from './BookByPhone';
export { OfficeCard } from './OfficeCard';
export { OfflineBanner } from './OfflineBanner';
export { useOffice } from './useOffice';
