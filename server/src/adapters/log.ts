import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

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
