import { at, box, disc, line, repeat, shape } from '../tourPictures/scenery';
import { CREAM, GOLD, LEAF, leaf, oval, SEA, shadow, solid, studio } from './studio';

const JAR =
  'M-150-500H150V-460Q215-430 215-360V-60Q215 0 155 0H-155Q-215 0-215-60V-360Q-215-430-150-460Z';

function jar(filling: string, ...decoration: string[]): string {
  return (
    shadow(215) + solid(JAR, filling, ...decoration) + line('M-180-350V-90', '#FFFFFF', 16, 0.4)
  );
}

const BEE = [
  at([-22, -52, 1, -25], oval(0, 0, 24, 42, '#A9DCE8')),
  at([18, -54, 1, 22], oval(0, 0, 24, 42, '#C9ECF2')),
  solid(
    'M-72 0A72 46 0 0 1 72 0A72 46 0 0 1-72 0Z',
    GOLD,
    line('M-38-50V50M2-50V50M66-50V50', '#3B2A1A', 20),
  ),
  disc(38, -8, 6, '#3B2A1A'),
].join('');

export function honey(): string {
  const cell = shape('M0-44 38-22V22L0 44-38 22V-22Z', '#FFD56B', 0.5);
  return studio(
    ['#FCE3A3', '#EDBB5F'],
    jar(
      '#E8920C',
      repeat(42, (n) =>
        at(
          [-250 + (n % 7) * 84 + (Math.floor(n / 7) % 2) * 42, -20 - Math.floor(n / 7) * 73],
          cell,
        ),
      ),
      disc(0, -225, 135, CREAM),
      at([0, -200, 1.1], BEE),
    ),
    solid(
      'M-165-570H165L175-500 225-410 130-440 70-405 0-440-70-405-130-440-225-410-175-500Z',
      SEA,
      repeat(27, (n) => disc(-200 + (n % 9) * 50, -548 + Math.floor(n / 9) * 50, 7, CREAM)),
    ),
    line('M-174-498H174', '#E9CF9F', 14),
    at(
      [250, 55, 1, -10],
      line('M-330 0H0', '#A9672F', 20),
      repeat(4, (n) =>
        box(n * 30, -46 + Math.abs(n - 1.5) * 9, 25, 92 - Math.abs(n - 1.5) * 18, '#8E5222', 12),
      ),
    ),
  );
}

const MANGO = [
  solid(
    'M20-215C130-215 160-110 100-45C50 10-70 10-125-25C-150-45-110-70-95-110C-75-170-45-215 20-215Z',
    '#F7A823',
    disc(85, -190, 130, '#F07A2B'),
    disc(100, -210, 100, '#E4502E'),
  ),
  at([45, -212, 0.85, -150], leaf()),
].join('');

export function mangoChutney(): string {
  return studio(
    ['#CFE8CF', '#93C49C'],
    at(
      [-80, -10],
      jar(
        '#B9501A',
        repeat(46, (_, between) =>
          box(between(-220, 200), between(-470, -20), 34, 26, '#F29B30', 9),
        ),
        box(-220, -340, 440, 230, CREAM),
        line('M-220-322H220M-220-128H220', LEAF, 8),
        at([0, -148, 0.6], MANGO),
      ),
      solid(
        'M-150-565H150Q170-565 170-545V-485H-170V-545Q-170-565-150-565Z',
        '#D9A93C',
        repeat(12, (n) => line(`M${n * 28 - 154}-545v42`, '#A87B1E', 5)),
      ),
    ),
    at([235, 60, 1.1], shadow(100), MANGO),
  );
}

const PLATE = shadow(330) + oval(0, -22, 380, 74, '#E4DCCB') + oval(0, -34, 380, 70, CREAM);

function pile(block: (index: number) => string, step: number): string {
  const places = [
    [-200, 0],
    [-20, 0],
    [160, 0],
    [-110, 1],
    [70, 1],
    [-20, 2],
  ] as const;
  return places.map(([x, level], index) => at([x, -30 - level * step], block(index))).join('');
}

function sugared(count: number, height: number): string {
  return repeat(count, (_, between) =>
    disc(between(-70, 72), between(10 - height, -8), between(2, 4.5), '#FFFFFF', 0.8),
  );
}

export function guavaCheese(): string {
  const cube = (index: number): string =>
    [
      shape('M-80-145-42-178H118L80-145Z', '#E2606A'),
      shape('M80-145 118-178V-33L80 0Z', '#8F1F30'),
      box(-80, -145, 160, 145, '#BE3144'),
      sugared(34 + index, 145),
    ].join('');
  const halfGuava = [
    disc(0, -105, 105, '#7DB04A'),
    disc(0, -105, 93, '#F8EBC0'),
    disc(0, -105, 80, '#F4777F'),
    repeat(11, (n) => at([0, -105, 1, n * 33], oval(0, 44, 5, 9, CREAM))),
  ].join('');
  return studio(
    ['#FBD9D3', '#EDA79E'],
    at([-10, -20], PLATE, pile(cube, 150)),
    at([300, 95], shadow(85), at([-60, -20, 0.9, 185], leaf()), halfGuava),
  );
}

export const HALF_COCONUT = [
  shadow(100),
  solid(
    'M-130-125A130 125 0 0 0 130-125Z',
    '#6B4226',
    line('M-80-80l14 36M-20-66l4 44M44-70l-8 40M92-86l-16 34', '#4A2B16', 6),
  ),
  oval(0, -125, 130, 46, '#4A2B16'),
  oval(0, -126, 118, 38, '#FFFFFF'),
  oval(0, -123, 90, 24, '#E9E2D4'),
].join('');

export function sugarCakes(): string {
  const cake = (index: number): string =>
    solid(
      'M-84-10-88-70-80-128-44-140-8-132 34-142 80-130 88-74 84-8 30 0-30-3Z',
      '#FFFDF7',
      box(-90, -150, 180, 82, index === 1 || index === 3 ? '#C98A4B' : '#F0609B'),
      repeat(30 + index, (_, between) =>
        line(
          `M${between(-80, 70)} ${between(-135, -8)}l${between(6, 16)} ${between(-9, 9)}`,
          '#F3DDD0',
          4,
        ),
      ),
    );
  return studio(
    ['#A8DEE0', '#66B7BD'],
    at([30, -20], PLATE, at([20, 0, 1.1], pile(cake, 134))),
    at([-290, 105], HALF_COCONUT),
  );
}

export const STEAM = line('M-30 0q-30-40 0-80t0-80M35-10q-26-34 0-66t0-62', '#FFFFFF', 13, 0.75);

export function bushTea(): string {
  const grass = repeat(7, (n) =>
    at([0, 0, 1, n * 15 - 45], shape('M0 0Q-22-110 0-190Q16-110 0 0Z', n % 2 ? LEAF : '#79AE4B')),
  );
  return studio(
    ['#E3EBB8', '#B2C476'],
    at(
      [-115, -20],
      shadow(205),
      solid(
        'M-195-620H195L215-60 190 0H-190L-215-60Z',
        '#CC9A5E',
        box(-220, -620, 440, 62, '#B37F45'),
        line('M-200-530H200', '#B37F45', 6),
        box(-140, -450, 280, 330, CREAM, 140),
        at([0, -175, 1.05], grass),
      ),
    ),
    at(
      [215, 75],
      shadow(150),
      oval(0, -10, 180, 32, CREAM),
      line('M115-150C215-165 205-60 85-62', SEA, 22),
      solid('M-135-185H135Q130-40 55-14H-55Q-130-40-135-185Z', SEA),
      oval(0, -185, 135, 28, CREAM),
      oval(0, -182, 118, 19, '#D5A125'),
      at([0, -230], STEAM),
    ),
  );
}
