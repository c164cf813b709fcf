import { createExpoPush } from '@island-ride/server/adapters/expoPush';
import { createLog } from '@island-ride/server/adapters/log';
import { createSmtpMail } from '@island-ride/server/adapters/smtpMail';
import { straightLineRouter } from '@island-ride/server/adapters/straightLineRouter';
import { createServer } from '@island-ride/server/createServer';
import { createMovableClock } from '../../support/clock';

const { settings, clockLead } = JSON.parse(process.env.SERVER_SETUP);
const clock = createMovableClock({ ticking: true });

/** The jobs that fall due are not waited for: they are meant to race with requests. */
const leadMachineBy = (lead) => void clock.advance(Date.now() + lead - clock.now());

leadMachineBy(clockLead);
process.on('disconnect', () => process.exit());
process.on('message', (lead) => {
  leadMachineBy(lead);
  process.send('moved');
});

const { http } = await createServer(
  {
    clock,
    log: createLog('warn'),
    mail: createSmtpMail(settings),
    push: createExpoPush(),
    router: straightLineRouter,
  },
  settings,
);
process.send(await http.listen({ host: '127.0.0.1', port: 0 }));
