import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { many } from '../support/test';

const LINES = 12_000;

const PROGRAM = `
  import { createBufferedLog, finishLog } from '@island-ride/server/adapters/log';
  const log = createBufferedLog('info');
  for (let n = 0; n < ${LINES}; n += 1) log.info({ n }, 'x'.repeat(1000));
  console.error('logged');
  await finishLog(log);
  process.exit(0);`;

test('a log whose reader falls behind keeps what fits, counts the rest, and is whole at exit', async () => {
  const child = spawn(process.execPath, ['--import=tsx', '--input-type=module', '-e', PROGRAM]);
  onTestFinished(() => child.kill());
  await once(child.stderr, 'data');

  const output = await text(child.stdout);
  const kept = output
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  const { dropped } = kept.pop();
  expect(dropped).toBeGreaterThan(0);
  expect(kept.map(({ n }) => n)).toEqual(many(LINES - dropped, (n) => n));
});
