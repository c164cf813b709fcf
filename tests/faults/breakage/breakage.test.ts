import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@island-ride/core/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { through } from '../../support/people';
import { bookRide } from '../../support/rides';
import { many, outcome } from '../../support/test';
import { IS_LONG, withinTenSeconds } from '../support/run';
import { openScreen } from '../support/screen';
import { PATIENCE, useTown } from './town';

const OUTAGE = 30 * SECOND;
const town = useTown();

const sitOutOutage = () => (IS_LONG ? sleep(OUTAGE) : town.pass(OUTAGE));
const logged = (words) => town.logs.filter(({ msg }) => msg?.includes(words));

describe('a server is killed', { timeout: PATIENCE }, () => {
  test('with an offer and an order half written: the other makes each of them once', async () => {
    const screen = await town.watch(town.driver);
    const order = town.newOrder();

    // An offer and an order each end by writing a notification, so this stops both just short.
    const obstacle = await town.pool.connect();
    onTestFinished(() => obstacle.release(true));
    await obstacle.query('begin; lock notifications in exclusive mode');
    const serverWriting = (table) =>
      withinTenSeconds(async () => {
        const [{ application_name }] = await town.rows(
          `select application_name from pg_stat_activity join pg_locks using (pid)
           where datname = current_database() and relation = $1::regclass
             and mode = 'RowExclusiveLock' and wait_event = 'relation'`,
          table,
        );
        return town.servers.find(({ name }) => name === application_name);
      });

    const ride = await bookRide(through(town.servers[0], town.rider));
    const doomed = await serverWriting('assignments');
    const unanswered = expect(order(doomed)).rejects.toThrow();
    await serverWriting('orders');
    await doomed.kill();
    await unanswered;
    await obstacle.query('rollback');

    const [survivor] = town.running();
    await town.expectOffer(screen, ride);
    expect(await town.openOrders()).toEqual([]);
    const { id } = await order(survivor);
    expect(await town.openOrders()).toEqual([id]);
    const accepted = await through(survivor, town.driver).api.rides.accept({ id: ride.id });
    expect(accepted.status).toBe('accepted');
  });

  test("after committing, before telling the other: the other's clients still learn", async () => {
    const [doomed, survivor] = town.servers;
    const people = [town.driver, town.rider, town.operator];
    const screens = await Promise.all(people.map((person) => town.watch(person, survivor)));
    const order = town.newOrder();

    doomed.network.silenceListen();
    const [ride, { id }] = await Promise.all([
      bookRide(through(doomed, town.rider)),
      order(doomed),
    ]);
    await withinTenSeconds(async () => {
      expect(await town.rows('select from assignments where open')).toHaveLength(1);
    });
    await doomed.kill();

    await Promise.all([
      town.expectOffer(screens[0], ride),
      town.expectInStep(...screens),
      doomed.start(),
    ]);
    expect(await order(survivor)).toMatchObject({ id });
    expect(await town.openOrders()).toEqual([id]);
  });
});

describe.each(['reset', 'silence'])('cut off for 30 s by %s', { timeout: PATIENCE }, (how) => {
  test('the database: requests are refused, nothing is lost, and service resumes', async () => {
    const [first, second] = town.servers;
    const screens = [await town.watch(town.driver, second), await town.watch(town.rider, second)];
    const before = await town.newOrder()(first);
    const timingOut = await bookRide(through(first, town.rider));
    await town.expectOffer(screens[0], timingOut);

    for (const { network } of town.servers) network.cut(how);
    const order = town.newOrder();
    const [refusals] = await Promise.all([
      withinTenSeconds(() => Promise.all(town.servers.map((server) => outcome(order(server))))),
      sitOutOutage(),
    ]);
    expect(refusals).toEqual(['UNAVAILABLE', 'UNAVAILABLE']);
    await withinTenSeconds(() => expect(logged('other server processes is down')).toHaveLength(2));
    for (const { network } of town.servers) network.mend();

    const options = { context: { idempotencyKey: `after ${how}` } };
    await withinTenSeconds(async () => {
      const [{ id }, again] = await Promise.all(town.servers.map(order));
      expect([again.id, await town.openOrders()]).toEqual([id, [before.id, id]]);
      await town.sendFix();
      await town.expectOffer(screens[0], await bookRide(through(first, town.rider), {}, options));
      await town.expectInStep(...screens);
    });
  });

  test('SMTP and push: bookings go on, and what was held back is sent within 10 s', async () => {
    const [first, second] = town.servers;
    const rider = through(first, town.rider);
    const screen = await town.watch(town.driver, second);
    const askForCode = () => outcome(rider.api.accounts.sendCode({ email: 'new@example.com' }));

    for (const provider of [town.smtp, town.expo]) provider.cut(how);
    const code = withinTenSeconds(askForCode);
    await town.newOrder()(first);
    const { id } = await bookRide(rider);
    await town.expectOffer(screen, { id });
    await through(second, town.driver).api.rides.accept({ id });
    await rider.api.rides.messages.send({ id, text: `During the ${how}` });
    expect(await code).toBe('MAIL_NOT_SENT');
    await withinTenSeconds(() => {
      const steps = logged('A delivery failed').map(({ step }) => step);
      expect(steps).toEqual(expect.arrayContaining(['mail', 'push']));
    });
    await sitOutOutage();

    town.smtp.received.length = 0;
    for (const provider of [town.smtp, town.expo]) provider.mend();
    const pushed = () => town.expo.received.map(({ body }) => body);
    await rider.api.rides.messages.send({ id, text: `After the ${how}` });
    expect(await askForCode()).toBe('OK');
    await withinTenSeconds(() => {
      expect(pushed()).toEqual(expect.arrayContaining([`During the ${how}`, `After the ${how}`]));
      expect(town.smtp.received).toContain(town.rider.email);
    });
  });
});

test('every socket reconnects at once, and catches up', { timeout: PATIENCE }, async () => {
  const [first, second] = town.servers;
  const driving = await town.watch(town.driver);
  const screens = many(IS_LONG ? 300 : 60, (index) =>
    openScreen(town, index % 4 < 2 ? town.rider : town.operator, town.servers[index % 2]),
  );
  onTestFinished(() => screens.forEach(({ close }) => close()));
  const expectOfAll = (holds) =>
    withinTenSeconds(() => expect(screens.filter(holds).length).toBe(screens.length));
  await expectOfAll(({ shows }) => shows.store && shows.tours);

  for (const screen of [driving, ...screens]) screen.loseSignal();
  const [ride, order] = await Promise.all([
    bookRide(through(first, town.rider)),
    town.newOrder()(second),
  ]);

  const hasCaughtUp = ({ person, connections, shows, trips }) =>
    connections > 1 &&
    shows.store[0]?.id === order.id &&
    (person === town.operator || trips.get(ride.id)?.status === 'requested');
  await Promise.all([town.expectOffer(driving, ride), expectOfAll(hasCaughtUp)]);
});
