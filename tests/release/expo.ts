import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from '../support/build';

/** Runs Expo's command line in a workspace, as a store build would, and gives what it printed. */
export async function runExpo(project, args, env) {
  const { stdout } = await promisify(execFile)(join(ROOT, 'node_modules/.bin/expo'), args, {
    cwd: join(ROOT, project),
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://rides.example.com',
      ...env,
    },
  });
  return stdout;
}
