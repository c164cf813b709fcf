import { randomUUID } from 'node:crypto';
import { iso, MINUTE } from '@island-ride/core/time';
import { afterAll, afterEach, beforeAll, beforeEach, expect, onTestFinished } from 'vitest';
import { openShop, orderOf } from '../../api/store/shop';
import { through } from '../../support/people';
import { PORT_ZANTE } from '../../support/places';
import { startCluster } from '../support/cluster';
import { expectSoundTables } from '../support/invariants';
import { withinTenSeconds } from '../support/run';
import { expectInStep, openScreen } from '../support/screen';

const STOCKED = 100;
/** A busy machine can take half a minute to start one process. */
export const PATIENCE = 3 * MINUTE;

async function populate(world) {
  const [rider, driver] = [await world.rider(), await world.driver()];
  await driver.api.accounts.setPushToken({ pushToken: 'driver' });
  const { operator, add } = await openShop(world);
  return { rider, driver, operator, product: await add({ stock: STOCKED }) };
}

/**
 * One cluster for a file, since processes are slow to start. Each test finds both servers running,
 * the driver free and nothing open. The driver is reached by push, and the rider by e-mail.
 */
export function useTown() {
  const town = {
    /** The same order whenever, and to whichever server, it is sent. */
    newOrder() {
      const options = { context: { idempotencyKey: randomUUID() } };
      return (server) =>
        through(server, town.rider).api.store.orders.place(orderOf([town.product, 2]), options);
    },

    sendFix() {
      const fixes = [{ ...PORT_ZANTE, at: iso(town.now()) }];
      return through(town.servers[0], town.driver).api.rides.sendFixes({ fixes });
    },

    openOrders: async () =>
      (await town.rows('select id from orders where open order by seq')).map(({ id }) => id),

    /** Opens a screen for the rest of the test. */
    async watch(person, server) {
      const screen = openScreen(town, person, server);
      onTestFinished(screen.close);
      await town.expectInStep(screen);
      return screen;
    },

    expectInStep: (...screens) =>
      Promise.all(screens.map((screen) => withinTenSeconds(() => expectInStep(town, screen)))),

    expectOffer: ({ shows }, { id }) =>
      withinTenSeconds(() => expect(shows.drivers.offer?.rideId, 'The offer shown').toBe(id)),
  };

  beforeAll(async () => void Object.assign(town, await startCluster(populate)), PATIENCE);
  afterAll(() => town.close());

  beforeEach(async () => {
    for (const { mend } of [town.smtp, town.expo, ...town.servers.map(({ network }) => network)])
      mend();
    await Promise.all(town.servers.map((server) => server.url ?? server.start()));
    const { api } = through(town.servers[0], town.operator);
    await withinTenSeconds(async () => {
      for (const { id } of await town.rows('select id from rides where ended_at is null')) {
        await api.rides.cancel({ id, reason: 'Not needed' });
      }
      for (const id of await town.openOrders()) {
        await api.store.console.orders.move({ id, status: 'cancelled' });
      }
      await town.sendFix();
    });
    town.logs.length = 0;
  }, PATIENCE);
  afterEach(() => expectSoundTables(town, STOCKED));

  return town;
}
