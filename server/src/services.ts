import type { Db } from './db';
import type { Jobs } from './jobs';
import type { Ports } from './ports';
import type { Bus } from './realtime';
import type { Settings } from './settings';

/** What `createServer` gives every feature. */
export interface Services extends Ports {
  settings: Settings;
  db: Db;
  bus: Bus;
  jobs: Jobs;
}
