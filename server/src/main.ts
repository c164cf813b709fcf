import { fileURLToPath } from 'node:url';
import { createExpoPush } from './adapters/expoPush';
import { loadExtract } from './adapters/extract';
import { createLog } from './adapters/log';
import { createSmtpMail } from './adapters/smtpMail';
import { systemClock } from './adapters/systemClock';
import { createServer } from './createServer';
import { serveWebClient } from './http';
import { onShutdown, runProgram } from './program';
import { readSettings } from './settings';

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
  await http.listen({ host: settings.host, port: settings.port });
  onShutdown(() => http.close());
});
