import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Every screen and tab that a feature declares. It is read as text, since Node cannot load the app. */
export async function declaredScreens(root: string): Promise<string[]> {
  const folder = join(root, 'app/src/features');
  const sources = await Promise.all(
    (await readdir(folder)).map((feature) => readFile(join(folder, feature, 'index.ts'), 'utf8')),
  );
  return sources.flatMap((source) => {
    const screens = /interface Screens \{(.*?)\n {2}\}/s.exec(source)?.[1] ?? '';
    return [
      ...(screens.match(/(?<=^ {4})\w+(?=:)/gm) ?? []),
      ...(source.match(/(?<=tab: \{\s+name: ')\w+/g) ?? []),
    ];
  });
}
