import type { CallContext } from '@island-ride/core/api';
import { isDefinite } from '@island-ride/core/protocol';
import { nanoid } from 'nanoid/non-secure';
import { useRef, useState } from 'react';

/** Pass it as a call's second argument, and a retry cannot book twice. */
export interface Attempt {
  context: CallContext;
}

interface Action {
  /** Resolves to what went wrong, if anything did. */
  run: () => Promise<Error | null>;
  isPending: boolean;
  error: Error | null;
}

/** Runs one write at a time. Until the server has answered, every retry carries the same key. */
export function useAction(write: (attempt: Attempt) => unknown): Action {
  const [state, setState] = useState<Omit<Action, 'run'>>({ isPending: false, error: null });
  const unanswered = useRef<string | undefined>(undefined);
  // State changes only at the next render, which a double tap can beat.
  const isRunning = useRef(false);

  async function run(): Promise<Error | null> {
    if (isRunning.current) return null;
    isRunning.current = true;
    setState({ isPending: true, error: null });
    unanswered.current ??= nanoid();

    let error: Error | null = null;
    try {
      await write({ context: { idempotencyKey: unanswered.current } });
    } catch (thrown) {
      error = thrown as Error;
    }
    if (!error || isDefinite(error)) unanswered.current = undefined;
    isRunning.current = false;
    setState({ isPending: false, error });
    return error;
  }

  return { run, ...state };
}
