import { SECOND } from '@island-ride/core/time';
import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** How much may wait for a reader that has stalled. */
const MAX_UNWRITTEN_BYTES = 8_000_000;

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        // Other fields of an error, such as PostgreSQL's `detail`, can quote what people wrote.
        err: ({ name, code, stack }: NodeJS.ErrnoException) => ({ name, code, stack }),
        // So can an address and its query.
        req: ({ method }: { method: string }) => ({ method }),
      },
    },
    destination,
  );
}

/** Writes to standard output in batches, so that no request waits for its line. */
export function createBufferedLog(level: LevelWithSilent): Logger {
  const output = pino.destination({
    sync: false,
    minLength: 8192,
    maxLength: MAX_UNWRITTEN_BYTES,
    periodicFlush: SECOND / 4,
  });
  const log = createLog(level, output);
  let dropped = 0;
  output.on('drop', () => (dropped += 1));
  output.on('drain', () => {
    if (dropped > 0) log.warn({ dropped }, 'Lines were dropped while nothing read the log');
    dropped = 0;
  });
  return log;
}

/** An exit writes the batches that wait, but would cut short the one that a slow reader holds up. */
export function finishLog(log: Logger): Promise<void> {
  return new Promise((resolve) => log.flush(() => resolve()));
}
