import type { Offer } from '@island-ride/core/drivers';
import type { Money } from '@island-ride/core/money';
import type { Party } from '@island-ride/core/rides';
import type { Notice } from '../../notifications';
import { rideReference } from '../reading';
import type { RideRow } from '../tables';
import { type NamedDriver, rideNotice } from './rideNotice';

const CANCELLER = {
  rider: { en: 'The rider', es: 'El pasajero' },
  driver: { en: 'The driver', es: 'El conductor' },
  operator: { en: 'The office', es: 'La oficina' },
};

export const tripNotices = {
  offered: (
    ride: RideRow,
    driverId: string,
    { fare, pickup, dropoff, expiresAt }: Offer,
  ): Notice => {
    const body = `${pickup.address} → ${dropoff.address}`;
    return {
      ...rideNotice(ride, driverId, (price) => ({
        en: { title: `New ride: ${price(fare)}`, body },
        es: { title: `Nuevo viaje: ${price(fare)}`, body },
      })),
      about: ride.rider_id,
      prospective: true,
      channel: 'offers',
      expiresAt: new Date(expiresAt),
    };
  },

  accepted: (ride: RideRow, { id, fullName, vehicleMake, vehiclePlate }: NamedDriver): Notice => ({
    ...rideNotice(ride, ride.rider_id, {
      en: {
        title: 'Your driver is on the way',
        body: `${fullName}: ${vehicleMake}, plate ${vehiclePlate}.`,
      },
      es: {
        title: 'Tu conductor va en camino',
        body: `${fullName}: ${vehicleMake}, placa ${vehiclePlate}.`,
      },
    }),
    about: id,
    important: true,
  }),

  arrived: (ride: RideRow): Notice =>
    rideNotice(ride, ride.rider_id, {
      en: { title: 'Your driver has arrived', body: 'Check the plate before you get in.' },
      es: { title: 'Tu conductor ha llegado', body: 'Comprueba la placa antes de subir.' },
    }),

  started: (ride: RideRow): Notice =>
    rideNotice(ride, ride.rider_id, {
      en: { title: 'Your trip has started', body: `Ride ${rideReference(ride)} is under way.` },
      es: {
        title: 'Tu viaje ha comenzado',
        body: `El viaje ${rideReference(ride)} está en curso.`,
      },
    }),

  completed: (ride: RideRow, fare: Money): Notice =>
    rideNotice(ride, ride.rider_id, (price) => ({
      en: { title: 'Your ride is complete', body: `The fare is ${price(fare)}.` },
      es: { title: 'Tu viaje ha terminado', body: `La tarifa es de ${price(fare)}.` },
    })),

  settled: (ride: RideRow): Notice =>
    rideNotice(ride, ride.driver_id, {
      en: {
        title: 'The office completed your ride',
        body: `Open ride ${rideReference(ride)} to see why.`,
      },
      es: {
        title: 'La oficina completó tu viaje',
        body: `Abre el viaje ${rideReference(ride)} para ver el motivo.`,
      },
    }),

  expired: (ride: RideRow): Notice => ({
    ...rideNotice(ride, ride.rider_id, {
      en: {
        title: 'No driver was found',
        body: `Nobody could take ride ${rideReference(ride)}. Try again, or call the office.`,
      },
      es: {
        title: 'No encontramos conductor',
        body: `Nadie pudo tomar el viaje ${rideReference(ride)}. Inténtalo de nuevo o llama a la oficina.`,
      },
    }),
    important: true,
  }),

  cancelled: (ride: RideRow, by: Party, reason: string | null): Notice[] => {
    const why = reason ? ` ${reason}` : '';
    const wording = {
      en: {
        title: 'Ride cancelled',
        body: `${CANCELLER[by].en} cancelled ride ${rideReference(ride)}.${why}`,
      },
      es: {
        title: 'Viaje cancelado',
        body: `${CANCELLER[by].es} canceló el viaje ${rideReference(ride)}.${why}`,
      },
    };
    // A booking that was confirmed in writing is cancelled in writing, whoever did it.
    const rider = by === 'rider' && !ride.pickup_at ? null : ride.rider_id;
    const driver = by === 'driver' ? null : (ride.driver_id ?? ride.reserved_by);
    return [
      { ...rideNotice(ride, rider, wording), important: true },
      { ...rideNotice(ride, driver, wording), important: true, prospective: !ride.driver_id },
    ];
  },
};
