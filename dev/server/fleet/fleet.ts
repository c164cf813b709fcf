import { Refusal } from '@island-ride/core/protocol';
import { createJobs } from '@island-ride/server/jobs/index';
import { SIMULATED_TAXIS } from '../../demo/cast';
import { type Running, signInAs } from '../people';
import { SimulatedDriver, TURN } from './simulatedDriver';

export interface Fleet {
  /** Call it once the server is listening. */
  start: () => Promise<void>;
  isWorking: () => boolean;
  /** Drivers who are switched off finish the trip in hand first. */
  setWorking: (isWorking: boolean) => Promise<void>;
  stop: () => Promise<void>;
}

/** A rider can cancel, and an operator suspend, between two calls. The next turn starts afresh. */
function shrugOffRefusal(error: unknown): void {
  if (!(error instanceof Refusal) || error.code === 'INVALID_INPUT') throw error;
}

export function createFleet(server: Running): Fleet {
  const { clock } = server.services;
  // Apart from the server's own jobs, since these must end while it still answers.
  const jobs = createJobs(server.services);
  const takeTurnsNow: (() => void)[] = [];
  let isWorking = true;

  return {
    async start() {
      for (const { profile, stand } of SIMULATED_TAXIS) {
        const driver = new SimulatedDriver(await signInAs(server, profile.email), stand, clock);
        const takeTurn = (): Promise<void> => driver.takeTurn(isWorking).catch(shrugOffRefusal);
        takeTurnsNow.push(jobs.repeat(`simulate ${profile.fullName}`, TURN, takeTurn));
      }
      await jobs.idle();
    },
    isWorking: () => isWorking,
    setWorking(wanted) {
      isWorking = wanted;
      for (const takeTurnNow of takeTurnsNow) takeTurnNow();
      return jobs.idle();
    },
    stop: jobs.stop,
  };
}
