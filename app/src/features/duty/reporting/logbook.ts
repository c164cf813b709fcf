import { type Fix, MAX_FIXES } from '@island-ride/core/drivers';
import type { QueuedStep, StepKind, Track } from '@island-ride/core/duty';
import type { Refusal } from '@island-ride/core/protocol';
import { outlivesSession } from '../../../api';
import type { Storage } from '../../../ports';

const STORAGE_KEY = outlivesSession(
  'logbook',
  ({ steps, rideId }: Logbook) => steps.length > 0 || rideId !== null,
);

/** What a driver's phone holds for the server. It survives a restart. */
export interface Logbook {
  /** The trip whose track is being kept. Between trips only the latest fix is. */
  rideId: string | null;
  track: Track;
  steps: QueuedStep[];
  /** The first step that the server turned down, until the driver has read why. */
  refused: (Pick<Refusal, 'status' | 'code' | 'message' | 'data'> & { kind: StepKind }) | null;
}

export type Queue = Pick<Logbook, 'steps' | 'refused'>;

const NO_TRACK: Track = { stored: [], unsent: [] };
const EMPTY: Logbook = { rideId: null, track: NO_TRACK, steps: [], refused: null };

export type Edit = (book: Logbook) => Logbook;

let lastEdit: Promise<unknown> = Promise.resolve();

/** One edit at a time, since the screens and the background task can both be at work. */
export function editLogbook(storage: Storage, edit: Edit): Promise<Logbook> {
  const edited = lastEdit.then(async () => {
    const saved = await storage.getItem(STORAGE_KEY);
    const before = saved ? (JSON.parse(saved) as Logbook) : EMPTY;
    const after = edit(before);
    if (after !== before) await storage.setItem(STORAGE_KEY, JSON.stringify(after));
    return after;
  });
  lastEdit = edited.catch(() => undefined);
  return edited;
}

export function followTrip(rideId: string | null): Edit {
  return (book) => (book.rideId === rideId ? book : { ...book, rideId, track: NO_TRACK });
}

export function hasCompleted({ steps }: Queue, rideId: string | null): boolean {
  return steps.some((step) => step.rideId === rideId && step.kind === 'complete');
}

function isTracking(book: Logbook): boolean {
  return book.rideId !== null && !hasCompleted(book, book.rideId);
}

export function addFixes(fixes: Fix[]): Edit {
  return (book) => {
    const unsent = [...book.track.unsent, ...fixes].slice(isTracking(book) ? -MAX_FIXES : -1);
    return { ...book, track: { ...book.track, unsent } };
  };
}

export function markStored(fixes: Fix[]): Edit {
  const times = new Set(fixes.map((fix) => fix.at));
  return (book) => {
    const { stored, unsent } = book.track;
    const arrived = isTracking(book) ? unsent.filter((fix) => times.has(fix.at)) : [];
    const track = {
      stored: [...stored, ...arrived].slice(-MAX_FIXES),
      unsent: unsent.filter((fix) => !times.has(fix.at)),
    };
    return { ...book, track };
  };
}

/** Complete takes the track with it, so the fare never depends on which fixes got through. */
export function addStep(step: QueuedStep): Edit {
  return (book) =>
    step.kind === 'complete'
      ? { ...book, steps: [...book.steps, { ...step, track: book.track }], track: NO_TRACK }
      : { ...book, steps: [...book.steps, step] };
}

export function removeStep({ kind, at }: QueuedStep): Edit {
  return (book) => ({
    ...book,
    steps: book.steps.filter((step) => step.kind !== kind || step.at !== at),
  });
}

export function refuseStep(step: QueuedStep, { status, code, message, data }: Refusal): Edit {
  return (book) => ({
    ...removeStep(step)(book),
    refused: book.refused ?? { kind: step.kind, status, code, message, data },
  });
}

export const forgetRefusal: Edit = (book) => ({ ...book, refused: null });
