import { translated } from '@island-ride/core/language';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { logChange } from '../audit';
import { rideReference } from './reading';
import type { RideRow } from './tables';

/** Each is followed by the ride's reference. */
const DEEDS = translated({
  en: {
    booked: 'Took a call and booked ride',
    told: 'Told the caller of the cancellation of ride',
    cancelled: 'Cancelled ride',
    moved: 'Moved ride',
    newFlight: 'Changed the flight of ride',
    offered: 'Chose a driver for ride',
    settled: 'Completed ride',
    dismissed: 'Dismissed the dispute over ride',
    paid: 'Recorded the payment for ride',
    failed: 'Recorded a failed card for ride',
  },
  es: {
    booked: 'Atendió una llamada y reservó el viaje',
    told: 'Avisó por teléfono de la cancelación del viaje',
    cancelled: 'Canceló el viaje',
    moved: 'Cambió la hora del viaje',
    newFlight: 'Cambió el vuelo del viaje',
    offered: 'Eligió conductor para el viaje',
    settled: 'Completó el viaje',
    dismissed: 'Descartó la disputa del viaje',
    paid: 'Registró el pago del viaje',
    failed: 'Registró una tarjeta rechazada en el viaje',
  },
});

export function logDeed(
  tx: Change,
  operator: Pick<Caller, 'id'>,
  ride: RideRow,
  deed: keyof typeof DEEDS.en,
): Promise<void> {
  const reference = rideReference(ride);
  return logChange(tx, operator, {
    summary: { en: `${DEEDS.en[deed]} ${reference}`, es: `${DEEDS.es[deed]} ${reference}` },
    personId: ride.rider_id,
  });
}
