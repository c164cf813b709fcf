import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { runProgram } from '@island-ride/server/program';
import { SetupError } from '@island-ride/server/settings';
import { launchChromium } from '../server/chromium';
import { createScratchDatabase } from '../server/databases';
import { pictureName, writeContactSheet } from './contactSheet';
import { declaredScreens } from './declaredScreens';
import { startDemoIsland } from './island';
import { photograph } from './photograph';
import { ALBUMS } from './shots';
import { STRIP_SHOTS, writeStrip } from './strip';
import { USUAL, type View, VIEWS } from './views';

const ROOT = join(import.meta.dirname, '../..');
const folder = join(ROOT, 'screens');
const SHOTS = ALBUMS.flatMap(({ shots }) => Object.keys(shots));

const USAGE = `npm run screens                       every screen in every view
npm run screens -- Tours Ride.rate    only those screens, or states of one
npm run screens -- Ride dark          only in some views: ${VIEWS.map(({ name }) => name).join(', ')}
npm run screens -- --strip            makes docs/screens.png`;

const screenOf = (shot: string): string => shot.replace(/\..*/, '');

function choose(names: string[]): { shots: string[]; views: View[] } {
  const known = [...SHOTS, ...SHOTS.map(screenOf), ...VIEWS.map(({ name }) => name)];
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new SetupError(`There is no screen or view called ${unknown}.\n\n${USAGE}`);

  const shots = SHOTS.filter((shot) => names.includes(shot) || names.includes(screenOf(shot)));
  const views = VIEWS.filter(({ name }) => names.includes(name));
  return { shots: shots.length > 0 ? shots : SHOTS, views: views.length > 0 ? views : VIEWS };
}

/** Returns how many problems it found. */
async function takePictures({ shots, views }: ReturnType<typeof choose>): Promise<number> {
  const browser = await launchChromium();
  const database = await createScratchDatabase();
  try {
    const island = await startDemoIsland(database.url, join(ROOT, 'app/dist'));
    let problems = 0;
    for (const album of ALBUMS) {
      const wanted = Object.entries(album.shots).filter(([name]) => shots.includes(name));
      if (wanted.length === 0) continue;
      problems += await photograph(
        { ...album, shots: Object.fromEntries(wanted) },
        { browser, island, views, folder },
      );
    }
    await island.close();
    return problems;
  } finally {
    await browser.close();
    await database.drop();
  }
}

await runProgram(async () => {
  const { values, positionals } = parseArgs({
    options: { strip: { type: 'boolean' } },
    allowPositionals: true,
  });
  const taken = SHOTS.map(screenOf);
  const missing = (await declaredScreens(ROOT)).filter((screen) => !taken.includes(screen));
  if (missing.length > 0)
    throw new SetupError(`Add a shot in dev/screens/shots for: ${missing.join(', ')}`);

  const chosen = values.strip ? { shots: STRIP_SHOTS, views: [USUAL] } : choose(positionals);
  const problems = await takePictures(chosen);
  const sheet = await writeContactSheet(folder, SHOTS);
  console.log(`\n${chosen.shots.length * chosen.views.length} pictures: ${sheet}`);
  if (problems > 0) throw new SetupError(`Problems: ${problems}`);
  if (values.strip) {
    const pictures = STRIP_SHOTS.map((shot) => join(folder, pictureName(shot, USUAL)));
    await writeStrip(pictures, join(ROOT, 'docs/screens.png'));
  }
});
