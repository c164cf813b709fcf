import { dueAtTour } from '@island-ride/core/journeys';
import { iso } from '@island-ride/core/time';
import { meetingPoint } from '@island-ride/core/tours';
import { SAMPLE_CROSSINGS } from '../crossings';
import { NEVIS, ST_KITTS } from '../places';
import { pick, type Stage, type Story } from '../story';

async function bookRideToTour({ rider: { api } }: Stage): Promise<void> {
  const { id, tour, startsAt, people } = pick((await api.tours.bookings.list({})).items, 0);
  const trip = {
    pickup: tour.island === 'Nevis' ? NEVIS.gingerland : ST_KITTS.cayon,
    passengers: people,
  };
  const { leaveBy, fareEstimate } = await api.journeys.quoteArrival({
    ...trip,
    dropoff: meetingPoint(tour),
    arriveBy: dueAtTour(startsAt),
  });
  await api.journeys.tourRides.book({
    ...trip,
    id,
    startsAt,
    pickupAt: leaveBy,
    fareEstimate,
    paymentMethod: 'cash',
  });
}

async function bookTripToNevis({ rider: { api }, day }: Stage): Promise<void> {
  const trip = { pickup: ST_KITTS.birdRock, dropoff: NEVIS.gingerland, passengers: 2 };
  const quotes = await api.journeys.passages.quote({ ...trip, pickupAt: iso(day(2, '08:00')) });
  const { sailing, total } = pick(quotes.items, 0);
  await api.journeys.passages.book({ ...trip, ...sailing, total, paymentMethod: 'cash' });
}

export const journeys: Story = async (stage) => {
  for (const crossing of SAMPLE_CROSSINGS)
    await stage.operator.api.journeys.crossings.create(crossing);
  stage.at(stage.day(-1, '20:10'), () => bookRideToTour(stage));
  stage.at(stage.day(-1, '20:20'), () => bookTripToNevis(stage));
};
