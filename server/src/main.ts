import { fileURLToPath } from 'node:url';
import { createExpoPush } from './adapters/expoPush';
import { loadExtract } from './adapters/extract';
import { createLog } from './adapters/log';
import { createSmtpMail } from './adapters/smtpMail';
import { systemClock } from './adapters/systemClock';
import { createServer } from './createServer';
import { serveAppLinks, serveWebClient } from './http';
import { onShutdown, runProgram } from './program';
import { readSettings, SetupError } from './settings';

await runProgram(async () => {
  const settings = readSettings(process.env);
  const { http } = await createServer(
    {
      clock: systemClock,
      log: createLog('info'),
      mail: createSmtpMail(settings),
      push: createExpoPush(),
      ...(await loadExtract(settings.mapExtract)),
    },
    settings,
  );
  await serveWebClient(http, fileURLToPath(new URL('../../app/dist', import.meta.url)));
  serveAppLinks(http, settings);
  await http.ready();
  onShutdown(() => http.close());
  // After a restart every phone connects at once. Node's own queue of 511 would drop most of them.
  const address = { host: settings.host, port: settings.port, backlog: 4096 };
  await http.listen(address).catch((cause: unknown) => {
    throw new SetupError(`${(cause as Error).message}\nFree that address, or set HOST and PORT.`);
  });
});
