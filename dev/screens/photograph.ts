import { join } from 'node:path';
import type { Browser } from 'playwright-core';
import { ST_KITTS } from '../demo/places';
import { apiAt } from '../server/people';
import { accessProblems } from './audit';
import { clippedText } from './clippedText';
import { pictureName } from './contactSheet';
import { openDevice } from './device';
import type { DemoIsland } from './island';
import type { Album, Scene } from './shot';
import { stuntedText } from './stuntedText';
import { USUAL, type View } from './views';

/** A page with no state of its own, so that nothing of one shot stays open for the next. */
const BLANK_PAGE = 'delete-account';
const NO_TOASTS = '[data-sonner-toaster] { display: none }';
const CHECKS = [accessProblems, clippedText, stuntedText];

/** Takes and checks one person's pictures. Prints each problem, and returns how many there were. */
export async function photograph(
  { shots, signIn, state, place = ST_KITTS.portZante }: Album,
  studio: { browser: Browser; island: DemoIsland; views: View[]; folder: string },
): Promise<number> {
  const { browser, island, views, folder } = studio;
  const person = await signIn?.(island);
  const api = person?.api ?? apiAt(island.url);
  const device = await openDevice(browser, island, { person, place, state });
  const { page } = device;
  let count = 0;

  for (const [name, bringUp] of Object.entries(shots)) {
    const problems: string[] = [];
    const undos: (() => Promise<unknown>)[] = [];
    const note = (error: unknown): number => problems.push(String(error));
    const scene: Scene = { ...device, island, api, state, afterwards: (undo) => undos.push(undo) };
    try {
      if (person) await bringUp(scene);
      for (const view of views) {
        // With no account, changing the language means leaving the screen.
        if (!person) await device.show(view).then(() => bringUp(scene));
        await device.show(view);
        await page.screenshot({ path: join(folder, pictureName(name, view)), style: NO_TOASTS });
        for (const check of CHECKS)
          problems.push(...(await check(page)).map((problem) => `${view.name}: ${problem}`));
      }
    } catch (error) {
      note(error);
    }
    await device.go(BLANK_PAGE).catch(note);
    for (const undo of undos) await undo().catch(note);
    await device.show(USUAL).catch(note);

    problems.push(...device.errors.splice(0));
    console.log([`${problems.length > 0 ? '✗' : '✓'} ${name}`, ...problems].join('\n    '));
    count += problems.length;
  }
  await page.close();
  return count;
}
