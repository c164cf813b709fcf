import { SECOND } from '@island-ride/core/time';
import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Standard output in batches, so that no request waits for its line. The rest is written at exit. */
export function bufferedOutput(): DestinationStream {
  return pino.destination({ sync: false, minLength: 8192, periodicFlush: SECOND / 4 });
}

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
