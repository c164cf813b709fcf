import { HOUR, iso, later } from '@island-ride/core/time';
import { DEMO_VEHICLE } from '../../demo/cast';
import { setSampleTariff } from '../../demo/sampleTariff';
import { at, firstOf, ofFirst, type Shot, type Shots } from '../shot';
import { stageRide } from '../stagedRide';

const driver = (page = ''): Shot =>
  at(ofFirst(`console/drivers/:id${page}`, (api) => api.operator.drivers.list({})));
const tour = (page = ''): Shot =>
  at(ofFirst(`console/tours/:id${page}`, (api) => api.tours.list({})));
const order = (page = ''): Shot =>
  at(ofFirst(`console/orders/:id${page}`, (api) => api.store.console.orders.list({})));

function tariff(page: string, ...taps: string[]): Shot {
  return async (scene) => {
    const { version, live } = await scene.api.fares.tariff.get();
    if (!live.active) await setSampleTariff(scene.api, true);
    else await scene.api.fares.tariff.saveDraft({ version, draft: { ...live, nightPercent: 40 } });
    await at(`console/tariff${page}`, ...taps)(scene);
  };
}

export const operator: Shots = {
  Console: at('console'),
  async Desk(scene) {
    await stageRide(scene, 'accept');
    await scene.go('console/desk');
  },
  DeskBooking: at('console/desk/book'),
  async 'Ride.operator'(scene) {
    await scene.go(`rides/${(await stageRide(scene, 'offer')).id}`);
  },
  ConsoleRides: at('console/rides'),
  ConsoleFigures: at('console/figures'),
  ConsoleClosures: at('console/storm'),
  ConsoleNewClosure: at('console/storm/new'),
  async ConsoleEmergencies(scene) {
    const { id, rider } = await stageRide(scene, 'start');
    await rider.safety.emergencies.raise({ id });
    const { emergencies } = scene.api.safety;
    const raised = await firstOf(emergencies.list({ open: true }));
    scene.afterwards(() => emergencies.resolve({ id: raised.id }));
    await scene.go('console/emergencies');
  },
  ConsoleReports: at('console/reports'),
  ConsoleDrivers: at('console/drivers'),
  ConsoleNewDriver: at('console/drivers/new'),
  ConsoleDriver: driver(),
  ConsoleEditDriver: driver('/edit'),
  ConsoleAccounts: at('console/accounts'),
  ConsoleAccount: at(ofFirst('console/accounts/:id', (api) => api.operator.accounts.list({}))),
  ConsoleRatings: at(
    ofFirst('console/accounts/:id/ratings', (api) =>
      api.operator.drivers.list({ search: DEMO_VEHICLE.vehiclePlate }),
    ),
  ),
  ConsoleReviewers: at('console/reviewers'),
  ConsoleDeletions: at('console/deletions'),
  ConsoleDeletion: at(ofFirst('console/deletions/:id', (api) => api.privacy.requests.list({}))),
  ConsoleEraseCaller: at('console/deletions/caller'),
  ConsoleOffice: at('console/office'),
  ConsoleLog: at('console/log'),
  ConsoleTours: at('console/tours'),
  'ConsoleTours.slots': at('console/tours?view=slots'),
  'ConsoleTours.bookings': at('console/tours?view=bookings'),
  ConsoleNewTour: at('console/tours/new'),
  ConsoleTour: tour(),
  ConsoleEditTour: tour('/edit'),
  ConsoleNewSlots: tour('/new-slots'),
  ConsoleSlot: at(
    async (api) => `console/slots/${(await firstOf(api.tours.guests.find({}))).slotId}`,
  ),
  ConsoleTourBooking: at(ofFirst('console/tour-bookings/:id', (api) => api.tours.guests.find({}))),
  ConsoleProducts: at('console/products'),
  ConsoleNewProduct: at('console/products/new'),
  ConsoleProduct: at(ofFirst('console/products/:id', (api) => api.store.products.list({}))),
  ConsoleProductImport: at('console/products/import'),
  ConsoleOrders: at('console/orders'),
  ConsoleNewOrder: at('console/orders/new'),
  ConsoleOrder: order(),
  ConsoleEditOrder: order('/edit'),
  ConsolePlaces: at('console/places'),
  ConsoleNewPlace: at('console/places/new'),
  ConsolePlace: at('console/places/port-zante'),
  ConsoleCrossings: at('console/crossings'),
  ConsoleNewCrossing: at('console/crossings/new'),
  ConsoleCrossing: at(ofFirst('console/crossings/:id', (api) => api.journeys.crossings.list())),
  ConsoleFares: at('console/fares'),
  ConsoleTariff: tariff(''),
  'ConsoleTariff.fare': tariff('', 'Add a fare'),
  ConsoleTariffZone: tariff('/zone?id=frigate'),
  ConsoleTariffImport: tariff('/import'),
  ConsoleTariffReview: tariff('/review'),
  async 'Console.six-tabs'({ api, go }) {
    await api.drivers.register({ ...DEMO_VEHICLE, vehiclePlate: 'T 100' });
    await api.operator.drivers.approve({ userId: (await api.accounts.me()).id });
    await go('console');
  },
  async 'Home.storm'({ api, island, go }) {
    await api.desk.storm.close({
      islands: ['St Kitts'],
      startsAt: iso(island.now()),
      endsAt: iso(later(island.now(), 6 * HOUR)),
      message: 'A hurricane warning is in force. Stay indoors.',
    });
    await go('ride');
  },
};
