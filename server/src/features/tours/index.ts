export { countTourRefundsDue, findGuests } from './guests';
export {
  eraseTourBookings,
  exportTourBookings,
  tourBookingsBlockingDeletion,
} from './personalData';
export { readBooking as readTourBooking } from './reading';
export { startTours } from './routes';
export { cancelSlotsIn, listSlotsIn } from './storms';
export { lockBooking as lockTourBooking, type TourHooks } from './writing';
