/** The parts that the products' pictures share. Things stand with their foot at 0,0. */
import { at, box, disc, line, repeat, shape } from '../tourPictures/scenery';

export const CREAM = '#FFF8EA';
export const LEAF = '#2F7D4F';
export const SEA = '#00695F';
export const GOLD = '#F2B134';

export function oval(
  x: number,
  y: number,
  rx: number,
  ry: number,
  fill: string,
  opacity = 1,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" opacity="${opacity}"/>`;
}

/** A shape with `decoration` cut to its outline, lit from the left. */
export function solid(outline: string, fill: string, ...decoration: string[]): string {
  const id = outline.replace(/\W/g, '_');
  return [
    `<clipPath id="${id}"><path d="${outline}"/></clipPath>`,
    shape(outline, fill),
    `<g clip-path="url(#${id})">${decoration.join('')}</g>`,
    shape(outline, 'url(#light)'),
  ].join('');
}

export function shadow(halfWidth: number): string {
  return oval(halfWidth / 6, 2, halfWidth * 1.2, 12 + halfWidth / 14, '#2B1A0E', 0.17);
}

export function leaf(fill = LEAF): string {
  return shape('M0 0Q70-58 170 0Q70 58 0 0Z', fill) + line('M6 0H140', '#FFFFFF', 4, 0.3);
}

export function hibiscus(petals: string, heart: string): string {
  const petal =
    shape('M0 0C-70-40-52-108 0-98C52-108 70-40 0 0Z', petals) + line('M0-8V-52', heart, 7);
  return repeat(5, (turn) => at([0, 0, 1, turn * 72], petal)) + disc(0, 0, 17, heart);
}

const FROND = repeat(13, (step) => {
  const blade = shape('M0 0Q120-34 270 0Q120 14 0 0Z', '#FFFFFF');
  const size = 1 - step / 22;
  return (
    at([step * 40, 0, size, 52 - step * 3], blade) + at([step * 40, 0, size, step * 3 - 52], blade)
  );
});

const LIGHT = `<linearGradient id="light">
  <stop stop-color="#FFF" stop-opacity=".16"/><stop offset=".4" stop-color="#FFF" stop-opacity="0"/>
  <stop offset=".6" stop-opacity="0"/><stop offset="1" stop-color="#200" stop-opacity=".2"/>
</linearGradient>`;

/** A wall and a table, with 0,0 at the middle of the table. */
export function studio([wall, table]: [string, string], ...things: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000">${[
    LIGHT,
    box(0, 0, 1000, 1000, wall),
    disc(500, 500, 370, '#FFFFFF', 0.26),
    `<g opacity=".24">${at([1060, -50, 1, 138], FROND)}</g>`,
    box(0, 740, 1000, 260, table),
    at([500, 840], ...things),
  ].join('')}</svg>`;
}
