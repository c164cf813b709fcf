import { Role } from '@island-ride/core/accounts';
import { FIX_INTERVAL } from '@island-ride/core/drivers';
import { validate } from '@island-ride/server/input';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { DEMO_ACCOUNTS } from '../demo/cast';
import { PANEL_PATH, Switches } from '../demo/panel';
import { isTariffOn, setSampleTariff } from '../demo/sampleTariff';
import { asOperator } from './demoCast';
import type { Fleet } from './fleet/fleet';
import type { PanelFeed } from './panelFeed';
import { type Running, signInAs } from './people';

export function addPanelRoutes(
  http: FastifyInstance,
  { server, feed, fleet }: { server: Running; feed: PanelFeed; fleet: Fleet },
): void {
  function setSwitches(wanted: Partial<Switches>): Promise<void> {
    return asOperator(server, async (api) => {
      if (wanted.simulatedDrivers !== undefined) await fleet.setWorking(wanted.simulatedDrivers);
      if (wanted.sampleTariff !== undefined) await setSampleTariff(api, wanted.sampleTariff);
      const sampleTariff = await isTariffOn(api);
      feed.tell({ switches: { simulatedDrivers: fleet.isWorking(), sampleTariff } });
    });
  }

  http.get(`${PANEL_PATH}/feed`, { websocket: true }, (socket) => {
    feed.join(socket);
    return setSwitches({});
  });
  // A browser slows a hidden tab's timers to one a minute, but a message still wakes its GPS.
  server.services.jobs.repeat('wake panels', FIX_INTERVAL, () => feed.tell({}));

  http.post(`${PANEL_PATH}/switches`, async ({ body }, reply) => {
    await setSwitches(validate(Switches.partial(), body));
    return reply.status(204).send();
  });

  http.post(`${PANEL_PATH}/sign-in`, async ({ body }) => {
    const { role } = validate(type({ role: Role }), body);
    const { token, api: _api, ...user } = await signInAs(server, DEMO_ACCOUNTS[role].email);
    return { token, user };
  });
}
