/** The parts that the tours' pictures share. Each is SVG, on a canvas of 1500 × 1000. */

export function canvas(...layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1500" height="1000">${layers.join('')}</svg>`;
}

export function shape(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
}

export function line(path: string, stroke: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function disc(x: number, y: number, r: number, fill: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}" opacity="${opacity}"/>`;
}

export function box(x: number, y: number, w: number, h: number, fill: string, round = 0): string {
  return `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${round}" fill="${fill}"/>`;
}

type Placement = [x: number, y: number, scale?: number, degrees?: number];

/** A negative scale mirrors the parts from left to right. */
export function at([x, y, scale = 1, degrees = 0]: Placement, ...parts: string[]): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale} ${Math.abs(scale)})">${parts.join('')}</g>`;
}

type Between = (least: number, most: number) => number;

/** `between` looks random, and gives the same picture every time. */
export function repeat(count: number, draw: (index: number, between: Between) => string): string {
  let turn = count;
  const between: Between = (least, most) =>
    least + (most - least) * (Math.abs(Math.sin(++turn * 12.9898) * 43758.5453) % 1);
  return Array.from({ length: count }, (_, index) => draw(index, between)).join('');
}

export function pick(colours: string[], index: number): string {
  return String(colours[index % colours.length]);
}

/** A shape whose colours blend from top to bottom. */
export function blend(path: string, ...colours: string[]): string {
  const id = colours.join('').replaceAll('#', 'c');
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>${shape(path, `url(#${id})`)}`;
}

export function sky(...colours: string[]): string {
  return blend('M0 0h1500v760H0z', ...colours);
}

export function sun(x: number, y: number, r: number, colour = '#FFF4C9'): string {
  return repeat(4, (ring) => disc(x, y, r * (1 + ring * 0.55), colour, ring ? 0.16 : 1));
}

export function sea(horizon: number, ...colours: string[]): string {
  const glints = repeat(70, (_, between) => {
    const depth = between(12, 1000 - horizon);
    const path = `M${between(-40, 1500)} ${horizon + depth}h${between(14, 40 + depth / 4)}`;
    return line(path, '#fff', 2 + depth / 110, between(0.12, 0.4));
  });
  return blend(`M0 ${horizon}h1500V1000H0z`, ...colours) + glints;
}

export function cloud(colour = '#fff'): string {
  const outline =
    'M-150 0a34 34 0 0 1 30-48 52 52 0 0 1 72-30 66 66 0 0 1 124 16 46 46 0 0 1 70 62z';
  return shape(outline, colour, 0.92);
}

export function birds(colour: string): string {
  return repeat(4, (index, between) =>
    at(
      [index * 62, between(-45, 45), between(0.6, 1.2), between(-14, 14)],
      shape('M-26-6Q-10-16 0-2 10-16 26-6 10-9 0 5-10-9-26-6z', colour),
    ),
  );
}

/** Its summit is at the origin. */
export function volcano(light: string, shade: string): string {
  return (
    blend(
      'M-900 520Q-330 350-95 30q25-32 60-20l45 14 42-24q28-4 52 34Q330 350 900 520z',
      shade,
      light,
    ) +
    shape('M52 0q28-4 52 34Q330 350 900 520H330Q230 400 150 330 170 230 80 150z', '#06302E', 0.18) +
    shape('M-50 50q-50 190-270 400Q-90 300-50 50M5 90q20 200-70 380Q50 300 5 90', '#06302E', 0.16)
  );
}

function frond(colour: string): string {
  const leaflets = repeat(17, (index) => {
    const along = (index + 1) / 17;
    const [x, y] = [along * 230, -150 * along + 190 * along ** 2];
    const length = 22 + 48 * Math.sin(along * 2.7);
    const below = `M${x - 12} ${y}q4 ${length / 2} 20 ${length}q4-${length / 2}-2-${length}z`;
    return shape(`${below}M${x - 14} ${y}l${length}-${length / 2.6}L${x + 4} ${y + 4}z`, colour);
  });
  return line('M0 0Q115-75 230 40', colour, 6) + leaflets;
}

export function palm(leaves = ['#14613F', '#238552'], trunk = '#7A5A3C'): string {
  const crown = repeat(10, (index) => {
    const side = index % 2 ? 1 : -1;
    const tier = Math.floor(index / 2);
    return at([70, -500, side * 0.9, side * (tier * 30 - 66)], frond(pick(leaves, tier)));
  });
  const nuts = disc(58, -482, 14, trunk) + disc(84, -480, 14, trunk);
  return shape('M-22 0Q-20-290 62-500h17Q14-290 22 0z', trunk) + crown + nuts;
}

/** A band of treetops across the picture, filled down to its foot. */
export function forest(top: number, size: number, ...greens: string[]): string {
  const count = Math.round(5200 / size);
  const crowns = repeat(count, (index, between) => {
    const x = ((index * 618) % 1560) - 30 + between(-30, 30);
    const y = top + Math.sin(x / 190 + top) * size * 0.7 + (index / count) * size * 2.4;
    const r = between(0.7, 1.2) * size;
    return (
      disc(x, y, r, pick(greens, index)) + disc(x - r / 5, y - r / 4, r * 0.62, '#EFFFB0', 0.08)
    );
  });
  return box(0, top + size, 1500, 1000, pick(greens, 0)) + crowns;
}

export function fern(...greens: string[]): string {
  return repeat(8, (index) => {
    const side = index % 2 ? 1 : -1;
    return at(
      [0, 0, side * (1.15 - index / 22), side * (index * 9 - 80)],
      frond(pick(greens, index)),
    );
  });
}

export function hibiscus(colour: string): string {
  const petals = repeat(5, (index) =>
    at([0, 0, 1, index * 72], shape('M0 0C-44-22-34-66 0-60 34-66 44-22 0 0z', colour)),
  );
  return petals + disc(0, 0, 14, '#8E1537') + line('M0 0l24-26', '#FFE08A', 6);
}

/** Someone walking to the right, with their feet at the origin. */
export function walker(shirt: string, skin = '#7B4A2D'): string {
  return [
    line('M0-66l16 30-2 34M-2-66l-8 34-16 28', skin, 11),
    line('M0-68l12 22M-2-68l-6 24', '#27384A', 17),
    line('M0-76l4-38', shirt, 28),
    line('M6-112l14 26 18 2', skin, 9),
    disc(8, -143, 14, skin),
    shape('M-16-147h50l-11-5q-4-14-15-14t-15 14z', '#F6E3B4'),
  ].join('');
}
