import { DAY, HOUR, iso, later, SECOND } from '@island-ride/core/time';
import { expect, onTestFailed, onTestFinished, test } from 'vitest';
import { through } from '../../support/people';
import { many, outcome } from '../../support/test';
import { scheduleTour } from '../../support/tours';
import { startCluster } from '../support/cluster';
import { expectSoundTables } from '../support/invariants';
import { diceFor, IS_LONG, SEED, withinTenSeconds } from '../support/run';
import { expectInStep, openScreen } from '../support/screen';
import { DEEDS, driveOn } from './actors';
import { createLedger } from './ledger';
import { createPoorSignal } from './poorSignal';

/** The day is a number of rushes. In each turn of a rush everybody acts at once. */
const SIZE = IS_LONG
  ? { rushes: 24, turns: 30, riders: 20, drivers: 8, timeout: HOUR }
  : { rushes: 6, turns: 10, riders: 8, drivers: 4, timeout: 300 * SECOND };
const TURN = 8 * SECOND;
const STOCKED = 10;

async function populate(world) {
  const { tour } = await scheduleTour(world);
  const people = await Promise.all([
    world.operator(),
    world.newOperator(),
    ...many(SIZE.riders, () => world.rider()),
    ...many(SIZE.drivers, (index) => world.driver({ seats: index % 2 ? 4 : 6 })),
  ]);
  for (const { api, id } of people) await api.accounts.setPushToken({ pushToken: id });
  return { tour, people };
}

/** Too few seats and too little stock for one rush. */
async function restock({ api }, { tour, now }) {
  const startsAt = iso(later(now(), DAY + 3 * HOUR));
  const add = (name) =>
    api.store.console.products.create({ name, category: 'Pantry', price: '8.50', stock: STOCKED });
  return {
    slot: await api.tours.slots.add({ id: tour.id, startsAt, capacity: 8 }),
    products: [await add(`Honey of ${startsAt}`), await add(`Sauce of ${startsAt}`)],
  };
}

test(
  `a day on two servers with poor signal keeps every rule (seed ${SEED})`,
  { timeout: SIZE.timeout },
  async ({ annotate }) => {
    const cluster = await startCluster(populate);
    onTestFinished(cluster.close);
    const failures = () => cluster.logs.filter(({ level }) => level >= 50);
    onTestFailed(() => console.error(...failures().slice(0, 3)));

    const { servers, people, tour, now, rows } = cluster;
    const ledger = createLedger();
    const signal = createPoorSignal(cluster, ledger.witness);
    const day = { tour, now, ledger };
    const actors = people.map((person, index) => ({
      role: person.role,
      api: signal.apiFor(person),
      dice: diceFor(person.email),
      screen: openScreen(cluster, person, servers[index % 2]),
    }));
    onTestFinished(() => actors.forEach(({ screen }) => screen.close()));

    async function takeTurn(deeds) {
      const acting = deeds.map((deed) => outcome(Promise.resolve(deed)));
      await Promise.all([...acting, cluster.pass(TURN), expectSoundTables(cluster, STOCKED)]);
      await ledger.expectOneRideEach(actors[0]);
      ledger.expectNoContradiction();
    }

    async function takeStock() {
      await expectSoundTables(cluster, STOCKED);
      await ledger.expectStoredExactlyOnce(cluster);
      await Promise.all(
        actors.map(({ screen }) => withinTenSeconds(() => expectInStep(cluster, screen))),
      );
      expect(failures()).toEqual([]);
    }

    for (let rush = 0; rush < SIZE.rushes; rush += 1) {
      day.nextRush = later(now(), DAY / SIZE.rushes);
      Object.assign(day, await restock(through(servers[0], people[0]), day));
      for (let turn = 0; turn < SIZE.turns; turn += 1) {
        const scene = { ...day, isLastTurn: turn === SIZE.turns - 1 };
        const deeds = actors.flatMap((actor) =>
          DEEDS[actor.role].map((deed) => deed(actor, scene)),
        );
        await takeTurn([signal.deliverLate(), ...deeds]);
      }
      await takeStock();
      await cluster.pass(day.nextRush - now());
    }

    // Drivers finish the trips that they are on. Every other ride must end by itself.
    await takeTurn([signal.deliverLate(Infinity)]);
    await cluster.pass(2 * HOUR);
    await takeStock();
    for (const { screen } of actors) {
      const id = screen.shows.drivers?.rideId;
      for (let step = 0; id && step < 3; step += 1)
        await driveOn(through(servers[1], screen.person), day, id);
    }
    await withinTenSeconds(async () => {
      expect(
        await rows('select id, status from rides where ended_at is null'),
        'Rides that never ended',
      ).toEqual([]);
    });
    await takeStock();

    // A day on which nothing was fought over would prove nothing.
    const endings = await rows(`
    select concat_ws(' ', status, fare_basis) as kind, count(*) from rides group by 1 order by 1`);
    await annotate(`Rides: ${endings.map(({ kind, count }) => `${count} ${kind}`).join(', ')}`);
    await annotate(`Refusals: ${[...ledger.refusals].sort().join(', ')}`);
    expect([...endings.map(({ kind }) => kind), ...ledger.refusals]).toEqual(
      expect.arrayContaining([
        'completed capped',
        'cancelled',
        'expired',
        'SLOT_FULL',
        'NOT_ENOUGH_STOCK',
      ]),
    );
  },
);
