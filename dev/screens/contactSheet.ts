import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type View, VIEWS } from './views';

export function pictureName(shot: string, view: View): string {
  return `${shot}-${view.name}.png`;
}

function rowOf(shot: string): string {
  const pictures = VIEWS.map((view) => {
    const file = pictureName(shot, view);
    const width = view.viewport.width / 2;
    return `<a href="${file}"><img src="${file}" alt="${view.name}" width="${width}" loading="lazy"></a>`;
  });
  return `<h2>${shot}</h2><div>${pictures.join('')}</div>`;
}

/** Returns its path. */
export async function writeContactSheet(folder: string, shots: string[]): Promise<string> {
  const path = join(folder, 'index.html');
  await writeFile(
    path,
    `<!doctype html><html lang="en"><meta charset="utf-8"><title>Island Ride screens</title>
<style>body { font-family: system-ui; background: #ddd } div { display: flex; gap: 8px }</style>
${shots.map(rowOf).join('\n')}`,
  );
  return path;
}
