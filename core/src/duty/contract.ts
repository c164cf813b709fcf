import { type } from 'arktype';
import { pageOf, PageRequest, route } from '../protocol';
import { Ride } from '../rides';
import { ComingRide, EarningsPeriod, Takings } from './schemas';

export const dutyContract = {
  earnings: route('driver', 'GET /driver/earnings', {
    summary: 'Takings for today and this week, by cash and card',
    output: type({ today: Takings, week: Takings }),
  }),
  trips: route('driver', 'GET /driver/trips', {
    summary: 'Trips completed this week, or today, newest first',
    input: PageRequest.merge({ 'period?': EarningsPeriod }),
    output: pageOf(Ride),
  }),
  unpaid: route('driver', 'GET /driver/unpaid-trips', {
    summary: 'Completed trips of any age that are not paid, newest first',
    input: PageRequest,
    output: pageOf(Ride),
  }),
  coming: route('driver', 'GET /driver/coming-rides', {
    summary: 'Rides booked ahead that this driver could reserve, soonest first',
    input: PageRequest,
    output: pageOf(ComingRide),
  }),
  reserved: route('driver', 'GET /driver/reservations', {
    summary: 'Rides that this driver has reserved, soonest first',
    input: PageRequest,
    output: pageOf(ComingRide),
  }),
};
