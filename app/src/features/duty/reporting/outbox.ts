import { type ApiClient, isRefusal } from '@island-ride/core/api';
import type { QueuedStep } from '@island-ride/core/duty';
import { Refusal } from '@island-ride/core/protocol';
import type { Ride } from '@island-ride/core/rides';
import { coalesce } from '@island-ride/core/tasks';
import { makeObservable, observableStruct, runInAction } from 'mobx';
import type { Storage } from '../../../ports';
import {
  type Edit,
  editLogbook,
  type Logbook,
  markStored,
  type Queue,
  refuseStep,
  removeStep,
} from './logbook';

function post({ rides }: ApiClient, { kind, rideId: id, at, track }: QueuedStep): Promise<Ride> {
  switch (kind) {
    case 'arrive':
    case 'start':
      return rides[kind]({ id, at });
    case 'complete':
      return rides.complete({ id, at, fixes: track?.unsent });
    case 'payCash':
      return rides.payCash({ id });
    case 'paid':
    case 'failed':
      return rides.recordPayment({ id, at, paymentState: kind });
  }
}

function isFinal(error: unknown): error is Refusal {
  if (isRefusal(error, 'TOO_MANY_REQUESTS', 'NOT_SIGNED_IN')) return false;
  return error instanceof Refusal && error.status < 500;
}

/** Sends what the logbook holds, in order, and strikes out only what the server has answered. */
export class Outbox {
  /**
   * What screens show of the logbook, or null until it has been read. The growing track is left
   * out, since it would redraw them with every fix.
   */
  queue: Queue | null = null;

  /** Never rejects: whatever does not get through stays in the logbook for the next try. */
  readonly send = coalesce(() => this.sendAll().catch(() => undefined));

  constructor(
    private readonly api: ApiClient,
    private readonly storage: Storage,
    /** Hears the ride after each step, or null where the step was refused. */
    private readonly onAnswer?: (ride: Ride | null) => unknown,
  ) {
    makeObservable(this, { queue: observableStruct });
  }

  async edit(edit: Edit): Promise<Logbook> {
    const book = await editLogbook(this.storage, edit);
    runInAction(() => (this.queue = { steps: book.steps, refused: book.refused }));
    return book;
  }

  read(): Promise<Logbook> {
    return this.edit((book) => book);
  }

  private async sendAll(): Promise<void> {
    let book = await this.read();
    while (book.steps[0]) book = await this.edit(await this.sendStep(book.steps[0]));

    const fixes = book.track.unsent;
    if (fixes.length === 0) return;
    await this.api.rides.sendFixes({ fixes });
    await this.edit(markStored(fixes));
  }

  /** The steps after a refused one still go: a late Start is how the office learns of a dispute. */
  private async sendStep(step: QueuedStep): Promise<Edit> {
    try {
      const ride = await post(this.api, step);
      await this.onAnswer?.(ride);
      return removeStep(step);
    } catch (error) {
      if (!isFinal(error)) throw error;
      await this.onAnswer?.(null);
      return refuseStep(step, error);
    }
  }
}
