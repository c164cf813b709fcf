import type { Contract } from '@island-ride/core/api';
import type { FastifyInstance } from 'fastify';
import { openDatabase } from './db';
import { startAccounts } from './features/accounts';
import { startAudit } from './features/audit';
import { startClosures } from './features/closures';
import { startDesk } from './features/desk';
import { startDrivers } from './features/drivers';
import { startDuty } from './features/duty';
import { startFares } from './features/fares';
import {
  askAboutRides,
  askAboutStrandedTaxis,
  followReplacement,
  startJourneys,
} from './features/journeys';
import { startNotifications } from './features/notifications';
import { startOffice } from './features/office';
import { startOperator } from './features/operator';
import { startPhotos } from './features/photos';
import { startPlaces } from './features/places';
import { startPrivacy } from './features/privacy';
import { isRideMember, readWork, startRides } from './features/rides';
import { startSafety } from './features/safety';
import { startStore } from './features/store';
import { startTours, type TourHooks } from './features/tours';
import { createHttp, type Handlers, registerRoutes, serviceRoutes } from './http';
import { createJobs } from './jobs';
import type { Ports } from './ports';
import { openBus, registerSockets } from './realtime';
import type { Services } from './services';
import type { Settings } from './settings';

export interface Server {
  /** Not yet listening. Closing it drains requests, then stops everything else. */
  http: FastifyInstance;
  services: Services;
}

export async function createServer(ports: Ports, settings: Settings): Promise<Server> {
  const db = await openDatabase(settings.databaseUrl, ports.log);
  const bus = await openBus(settings.databaseUrl, ports.log);
  const jobs = createJobs(ports);
  const services: Services = { ...ports, settings, db, bus, jobs };

  const tourHooks: TourHooks = { onPlansChanged: askAboutRides };
  const accounts = startAccounts(services);
  const rides = await startRides(services, { onRideReplaced: followReplacement });
  const handlers: Handlers<Contract> = {
    service: serviceRoutes(db, settings),
    accounts: accounts.routes,
    audit: startAudit(services),
    closures: startClosures(services),
    desk: startDesk(services, { ...tourHooks, onClosed: askAboutStrandedTaxis }),
    drivers: startDrivers(services, { readWork }),
    duty: startDuty(services),
    fares: startFares(services),
    journeys: startJourneys(services),
    notifications: startNotifications(services),
    office: startOffice(services),
    operator: startOperator(services),
    photos: startPhotos(services),
    places: startPlaces(services),
    privacy: startPrivacy(services),
    rides: rides.routes,
    safety: startSafety(services),
    store: startStore(services),
    tours: startTours(services, tourHooks),
  };

  const http = await createHttp(ports, settings);
  http.addHook('onClose', async () => {
    await jobs.stop();
    await bus.close();
    await db.destroy();
  });
  await registerSockets(http, {
    ...services,
    authenticate: accounts.authenticate,
    isRideMember: (caller, rideId) => isRideMember(db, caller, rideId),
    recordFixes: rides.recordFixes,
  });
  registerRoutes(http, handlers, accounts.authenticate);
  return { http, services };
}
