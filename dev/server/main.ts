import { SECOND } from '@island-ride/core/time';
import { loadExtract } from '@island-ride/server/adapters/extract/index';
import { createLog } from '@island-ride/server/adapters/log';
import { systemClock } from '@island-ride/server/adapters/systemClock';
import { createServer } from '@island-ride/server/createServer';
import { onShutdown, runProgram } from '@island-ride/server/program';
import { topUpDemoSlots } from '../demo/tours';
import { createFilledDatabase, dropDatabase, hasDatabase } from './databases';
import { asOperator } from './demoCast';
import { loadDemoData } from './demoData';
import { createFleet } from './fleet/fleet';
import { type Metro, startMetro } from './metro';
import { serveFromMetro } from './metroProxy';
import { type DevSettings, LOOPBACK, readDevSettings } from './settings';
import { ownPagesOnly } from './ownPagesOnly';
import { createPanelFeed } from './panelFeed';
import { addPanelRoutes } from './panelRoutes';

/** Whatever has been started so far. Metro goes first, which ends the connections passed on to it. */
const stops: (() => Promise<void>)[] = [];

async function serve(settings: DevSettings, metro: Metro): Promise<void> {
  const feed = createPanelFeed();
  const ports = {
    ...feed.senders,
    clock: systemClock,
    log: createLog('warn'),
    ...(await loadExtract(settings.mapExtract)),
  };

  if (settings.reset) await dropDatabase(settings.database);
  if (!(await hasDatabase(settings.database))) {
    console.log(`Creating the database ${settings.database}, with demo data`);
    await createFilledDatabase(settings.database, (databaseUrl) =>
      loadDemoData(ports, { ...settings, databaseUrl }),
    );
  }

  const { http, services } = await createServer(ports, settings);
  const server = { services, url: `http://${LOOPBACK}:${settings.port}` };
  const fleet = createFleet(server);
  await http.register((devOnly, _options, done) => {
    devOnly.addHook('onRequest', ownPagesOnly(settings.publicUrl));
    addPanelRoutes(devOnly, { server, feed, fleet });
    serveFromMetro(devOnly, metro.url);
    done();
  });

  console.log('Bundling the app, which takes about a minute the first time');
  await metro.bundled();
  await http.listen({ host: settings.host, port: settings.port });
  stops.push(fleet.stop, async () => {
    const closing = http.close();
    // A browser keeps spare connections that it has never used, and closing would wait for them.
    http.server.closeAllConnections();
    await closing;
  });
  await asOperator(server, (api) => topUpDemoSlots(api, systemClock.now()));
  await fleet.start();
  console.log(`
  Island Ride is running at ${settings.publicUrl}/app

  Sign up with any e-mail address: its code shows here and at the top of the page.
  "Demo panel" there signs you in as a rider, a driver or the operator.
  Ctrl-C stops everything.
`);
}

/** npm passes SIGTERM only to the shell that it runs this in, and dash dies without passing it on. */
function stopWhenOrphaned(): void {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.kill(process.pid), SECOND / 2);
}

await runProgram(async () => {
  onShutdown(async () => {
    for (const stop of stops) await stop();
  });
  if (process.env.npm_lifecycle_event === 'dev') stopWhenOrphaned();
  const settings = await readDevSettings(process.argv.slice(2), process.env);
  const metro = await startMetro(settings.publicUrl);
  stops.push(metro.stop);
  await Promise.all([serve(settings, metro), metro.ended]);
});
