import { FRIGATE_BAY, PORT_ZANTE } from './places';

const CALLER = { fullName: 'Ivy Pemberton', phone: '465-2521' };

/** Books at the desk, at the price of a fresh quote. */
export async function bookForCaller(world, details, options) {
  const { api } = await world.operator();
  const trip = { pickup: PORT_ZANTE, dropoff: FRIGATE_BAY, passengers: 1, ...details };
  const { fareEstimate } = await api.fares.quote(trip);
  return api.desk.rides.book(
    { fareEstimate, paymentMethod: 'cash', passenger: CALLER, ...trip },
    options,
  );
}

/** The operators' log, oldest first. */
export async function logged(world, pattern) {
  const { items } = await (await world.operator()).api.audit.list({ limit: 100 });
  return items
    .map(({ summary }) => summary)
    .filter((summary) => pattern.test(summary))
    .reverse();
}
