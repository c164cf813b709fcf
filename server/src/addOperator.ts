import { Email } from '@island-ride/core/accounts';
import { type } from 'arktype';
import { createLog } from './adapters/log';
import { systemClock } from './adapters/systemClock';
import { change } from './change';
import { openDatabase } from './db';
import { findOrCreateUser, updateUser } from './features/accounts';
import { runProgram } from './program';
import { openBus } from './realtime';
import { SetupError } from './settings';

await runProgram(async () => {
  const databaseUrl = process.env.DATABASE_URL;
  const email = Email(process.argv[2] ?? '');
  if (!databaseUrl || email instanceof type.errors) {
    throw new SetupError('With DATABASE_URL set, run: npm run operator:add -- ann@example.com');
  }

  const log = createLog('warn');
  const db = await openDatabase(databaseUrl, log);
  const bus = await openBus(databaseUrl, log);
  await change({ db, bus, clock: systemClock }, async (tx) => {
    const user = await findOrCreateUser(tx, email);
    await updateUser(tx, user.id, { role: 'operator', suspended_at: null });
  });
  await bus.close();
  await db.destroy();
  console.log(`${email} is now an operator.`);
});
