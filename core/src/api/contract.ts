import { type } from 'arktype';
import { accountsContract } from '../accounts';
import { auditContract } from '../audit';
import { closuresContract } from '../closures';
import { deskContract } from '../desk';
import { driversContract } from '../drivers';
import { dutyContract } from '../duty';
import { faresContract } from '../fares';
import { journeysContract } from '../journeys';
import { notificationsContract } from '../notifications';
import { officeContract } from '../office';
import { operatorContract } from '../operator';
import { photosContract } from '../photos';
import { placesContract } from '../places';
import { privacyContract } from '../privacy';
import { route, type RouteSpec } from '../protocol';
import { ridesContract } from '../rides';
import { safetyContract } from '../safety';
import { storeContract } from '../store';
import { toursContract } from '../tours';

const serviceContract = {
  health: route('anyone', 'GET /health', {
    summary: 'Whether the server and its database answer',
    output: type({ status: "'ok'" }),
  }),
  openapi: route('anyone', 'GET /openapi.json', {
    summary: 'This description of the API',
    output: type('object'),
  }),
};

/** Every HTTP route. The server's routes, the typed client and OpenAPI all come from it. */
export const contract = {
  service: serviceContract,
  accounts: accountsContract,
  audit: auditContract,
  closures: closuresContract,
  desk: deskContract,
  drivers: driversContract,
  duty: dutyContract,
  fares: faresContract,
  journeys: journeysContract,
  notifications: notificationsContract,
  office: officeContract,
  operator: operatorContract,
  photos: photosContract,
  places: placesContract,
  privacy: privacyContract,
  rides: ridesContract,
  safety: safetyContract,
  store: storeContract,
  tours: toursContract,
};

export type Contract = typeof contract;

/** A group of routes whose answers go stale together. */
export type Topic = keyof Contract;

export interface ListedRoute extends RouteSpec {
  /** Where it stands in the contract: `['rides', 'accept']`. */
  keys: string[];
}

export function listRoutes(group: object = contract, keys: string[] = []): ListedRoute[] {
  if ('spec' in group) return [{ ...(group.spec as RouteSpec), keys }];
  return Object.entries(group).flatMap(([key, child]) =>
    listRoutes(child as object, [...keys, key]),
  );
}
