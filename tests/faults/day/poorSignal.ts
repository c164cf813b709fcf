import { createApiClient } from '@island-ride/core/api';
import { diceFor } from '../support/run';

/** Mobile data at its worst. Every answer that a server gives, to any copy, goes to `witness`. */
export function createPoorSignal(cluster, witness) {
  let delayed = [];

  function apiFor(person) {
    const dice = diceFor(`signal of ${person.email}`);

    async function fetchBadly(url, init) {
      const { pathname, search } = new URL(url);
      const [one, other] = dice.chance(0.5) ? cluster.servers : cluster.servers.toReversed();
      async function deliver(server) {
        const response = await fetch(server.url + pathname + search, init);
        const text = await response.clone().text();
        witness({
          request: `${init.method} ${pathname}`,
          key: new Headers(init.headers).get('idempotency-key'),
          status: response.status,
          body: JSON.parse(text || '{}'),
        });
        return response;
      }

      const FATES = {
        sentTwice: async () => (await Promise.all([deliver(one), deliver(other)]))[0],
        replyLostThenRetried: () => deliver(one).then(() => deliver(other)),
        replyLost: () => deliver(one).then(FATES.lost),
        lost: () => Response.json({ code: 'NO_SIGNAL', message: 'No signal' }, { status: 408 }),
        late() {
          delayed.push({ turns: dice.between(1, 4), arrive: () => deliver(one) });
          return FATES.lost();
        },
        overtakenByRetry: () => FATES.late() && deliver(other),
      };
      const isChange = init.method !== 'GET' && pathname !== '/quotes';
      return isChange && dice.chance(0.35) ? dice.pick(Object.values(FATES))() : deliver(one);
    }

    const serverUrl = cluster.servers[0].url;
    return createApiClient({ serverUrl, fetch: fetchBadly, token: () => person.token });
  }

  /** Delivers the requests that have been delayed for long enough, once `turns` more have passed. */
  function deliverLate(turns = 1) {
    for (const request of delayed) request.turns -= turns;
    const due = delayed.filter((request) => request.turns <= 0);
    delayed = delayed.filter((request) => request.turns > 0);
    return Promise.all(due.map(({ arrive }) => arrive()));
  }

  return { apiFor, deliverLate };
}
