import { translated } from '@island-ride/core/language';

export const earningsText = translated({
  en: {
    earnings: 'Earnings',
    period: 'Period',
    periods: { today: 'Today', week: 'This week' },
    trips: 'Trips',
    tripCount: (trips: number): string => (trips === 1 ? '1 trip' : `${trips} trips`),
    owed: 'Still owed to you',
    toSettle: 'Waiting for payment',
    noTrips: { today: 'No trips today yet', week: 'No trips this week yet' },
    noTripsHint: 'Each trip that you complete shows here.',
  },
  es: {
    earnings: 'Ganancias',
    period: 'Periodo',
    periods: { today: 'Hoy', week: 'Esta semana' },
    trips: 'Viajes',
    tripCount: (trips) => (trips === 1 ? '1 viaje' : `${trips} viajes`),
    owed: 'Aún te deben',
    toSettle: 'Pendientes de cobro',
    noTrips: { today: 'Aún no hay viajes hoy', week: 'Aún no hay viajes esta semana' },
    noTripsHint: 'Aquí verás cada viaje que completes.',
  },
});
