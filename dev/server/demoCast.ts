import type { ApiClient } from '@island-ride/core/api';
import type { Vehicle } from '@island-ride/core/drivers';
import { islandAt } from '@island-ride/core/places';
import {
  APPLICANT,
  type Character,
  CUSTOMERS,
  DEMO_ACCOUNTS,
  DEMO_VEHICLE,
  SIMULATED_TAXIS,
} from '../demo/cast';
import type { Cast } from '../demo/story';
import { makeOperator, type Person, type Running, signInAs } from './people';

export async function asOperator(
  server: Running,
  work: (api: ApiClient) => Promise<void>,
): Promise<void> {
  const person = await signInAs(server, DEMO_ACCOUNTS.operator.email);
  // Someone trying out the console may have taken the role away.
  if (person.role !== 'operator') await makeOperator(server.services, person);
  await work(person.api);
  await person.api.accounts.signOut();
}

/** Makes every demo account. One applicant is left for the operator to approve. */
export async function addCast(server: Running): Promise<Cast> {
  async function join({ email, ...profile }: Character): Promise<Person> {
    const person = await signInAs(server, email);
    return { ...person, ...(await person.api.accounts.editProfile(profile)) };
  }
  async function apply(profile: Character, vehicle: Vehicle): Promise<Person> {
    const person = await join(profile);
    await person.api.drivers.register(vehicle);
    return person;
  }

  const operator = await makeOperator(server.services, await join(DEMO_ACCOUNTS.operator));
  async function hire(profile: Character, vehicle: Vehicle): Promise<Person> {
    const person = await apply(profile, vehicle);
    await operator.api.operator.drivers.approve({ userId: person.id });
    return person;
  }

  const simulatedDrivers: Cast['simulatedDrivers'] = { 'St Kitts': [], Nevis: [] };
  for (const { profile, vehicle, stand } of SIMULATED_TAXIS) {
    simulatedDrivers[islandAt(stand) ?? 'St Kitts'].push(await hire(profile, vehicle));
  }
  await apply(APPLICANT.profile, APPLICANT.vehicle);
  return {
    operator,
    simulatedDrivers,
    driver: await hire(DEMO_ACCOUNTS.driver, DEMO_VEHICLE),
    rider: await join(DEMO_ACCOUNTS.rider),
    customers: await Promise.all(CUSTOMERS.map(join)),
  };
}
