import { SetupError } from './settings';

/** Runs an entry point. A set-up fault ends it with its message and no stack trace. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

export function onShutdown(stop: () => Promise<void>): void {
  // npm passes on the Ctrl-C that the terminal has already sent, so a signal can come twice.
  let stopping: Promise<never> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
