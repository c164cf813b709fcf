import { dueAtTour } from '@island-ride/core/journeys';
import { FERRY_TERMINALS } from '@island-ride/core/places';
import { meetingPoint } from '@island-ride/core/tours';
import { FRIGATE_BAY, OUALIE } from './places';

const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];

export const FERRY = {
  name: 'Town ferry',
  minutes: 45,
  price: '30.00',
  stKitts: {
    pier: FERRY_TERMINALS['St Kitts'],
    departures: [{ weekdays: MONDAY_TO_SATURDAY, times: ['07:00', '11:00', '13:00', '18:00'] }],
  },
  nevis: {
    pier: FERRY_TERMINALS.Nevis,
    departures: [{ weekdays: MONDAY_TO_SATURDAY, times: ['08:00', '12:00', '14:00', '17:00'] }],
  },
};

export const TO_NEVIS = { pickup: FRIGATE_BAY, dropoff: OUALIE, passengers: 2 };

export async function addFerry(world, fields) {
  return (await world.operator()).api.journeys.crossings.create({ ...FERRY, ...fields });
}

/** The request that books the best passage on offer. */
export async function bestPassage({ api }, details) {
  const trip = { ...TO_NEVIS, ...details };
  const [{ sailing, total }] = (await api.journeys.passages.quote(trip)).items;
  const { crossingId, departsAt } = sailing;
  return { ...trip, paymentMethod: 'cash', crossingId, departsAt, total };
}

export async function bookPassage(rider, details) {
  return rider.api.journeys.passages.book(await bestPassage(rider, details));
}

/** The request that books a ride from Frigate Bay to a tour. */
export async function rideTo({ api }, { id, tour, startsAt }) {
  const trip = { pickup: FRIGATE_BAY, passengers: 1 };
  const { pickupAt, fareEstimate } = await api.journeys.quoteArrival({
    ...trip,
    dropoff: meetingPoint(tour),
    arriveBy: dueAtTour(startsAt),
  });
  return {
    ...trip,
    id,
    startsAt,
    paymentMethod: 'cash',
    pickupAt: pickupAt ?? undefined,
    fareEstimate,
  };
}

export async function bookTourRide(rider, booking) {
  return rider.api.journeys.tourRides.book(await rideTo(rider, booking));
}
