import { translated } from '@island-ride/core/language';

export const boardText = translated({
  en: {
    map: 'Map of drivers and waiting riders',
    dots: { free: 'Free', busy: 'Busy', silent: 'No signal', waiting: 'Riders waiting' },
    ofConcern: (count: number) => `Needs attention (${count})`,
    inHand: (count: number) => `With a driver (${count})`,
    calm: 'No rides at the moment',
    calmHint: 'Requests show here as they come, and so do rides due within a day.',
    later: 'All rides booked ahead',
    driver: 'Driver',
    status: 'Status',
    vehicle: 'Vehicle',
    seats: 'Seats',
    lastHeard: 'Last position',
    openRide: 'Open their ride',
  },
  es: {
    map: 'Mapa de conductores y pasajeros en espera',
    dots: { free: 'Libre', busy: 'Ocupado', silent: 'Sin señal', waiting: 'En espera' },
    ofConcern: (count) => `Requieren atención (${count})`,
    inHand: (count) => `Con conductor (${count})`,
    calm: 'No hay viajes por ahora',
    calmHint: 'Aquí aparecen las solicitudes al llegar y los viajes de las próximas 24 horas.',
    later: 'Todos los viajes programados',
    driver: 'Conductor',
    status: 'Estado',
    vehicle: 'Vehículo',
    seats: 'Asientos',
    lastHeard: 'Última posición',
    openRide: 'Abrir su viaje',
  },
});
