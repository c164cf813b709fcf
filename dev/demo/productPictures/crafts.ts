import { at, box, disc, line, repeat, shape } from '../tourPictures/scenery';
import { HALF_COCONUT, STEAM } from './pantry';
import { CREAM, GOLD, hibiscus, leaf, oval, shadow, solid, studio } from './studio';

const CLAY = '#C2603A';
const DARK_CLAY = '#8F3F22';

/** Motifs in staggered rows, with dots of wax between them. */
function batik(motif: (index: number) => string): string {
  const dots = repeat(260, (_, between) =>
    disc(between(-420, 420), between(-760, 40), 4.5, CREAM, 0.7),
  );
  return (
    dots +
    repeat(25, (n) => {
      const row = Math.floor(n / 5);
      return at([-430 + (n % 5) * 200 + (row % 2) * 100, -680 + row * 165, 0.72, n * 47], motif(n));
    })
  );
}

export function batikWrap(): string {
  const peg = box(-11, -42, 22, 84, '#B9844A', 6);
  return studio(
    ['#CBEAF2', '#9CCB8A'],
    line('M-520-730Q0-660 520-730', '#7A5A3A', 7),
    shadow(270),
    solid(
      'M-300-708Q0-682 300-708C280-500 370-300 335-90Q180-30 20-80T-275-70C-250-300-325-500-300-708Z',
      '#0B7C8C',
      batik((n) => hibiscus(n % 2 ? GOLD : '#F4796B', CREAM)),
      line('M345-110Q180-50 20-100T-290-90', '#173A63', 56),
      line('M-130-700Q-140-400-90-90M120-700Q130-400 190-60', '#04222B', 34, 0.1),
    ),
    at([-270, -708], peg),
    at([0, -696], peg),
    at([270, -708], peg),
  );
}

export function batikShirt(): string {
  const sprig = (n: number): string =>
    repeat(3, (blade) => at([-60, 0, 0.95, blade * 42 - 42], leaf(n % 2 ? '#7FD1C7' : CREAM)));
  return studio(
    ['#FBE2C0', '#E8B983'],
    shadow(230),
    line('M0-660V-700C50-715 36-770 0-766Q-26-764-28-740', '#7A5A3A', 10),
    solid(
      'M-85-660H85L250-600 385-400 275-325 215-410V-50Q0-20-215-50V-410L-275-325-385-400-250-600Z',
      '#21407F',
      batik(sprig),
      box(-20, -560, 40, 540, '#182F60'),
    ),
    shape('M-85-660H85L0-535Z', '#101F42'),
    shape('M-85-668 0-535-72-500-135-630ZM85-668 0-535 72-500 135-630Z', '#3560B0'),
    repeat(5, (n) => disc(0, -480 + n * 92, 10, CREAM)),
  );
}

function turtle(fill: string, markings: string): string {
  const flippers = shape('M40-50Q120-80 135 0Q90-30 50-10ZM36 50Q90 60 76 112Q44 96 22 72Z', fill);
  return [
    flippers,
    at([0, 0, -1], flippers),
    oval(0, -100, 25, 34, fill),
    oval(0, 0, 66, 82, fill),
    line(
      'M0-36 28-18V18L0 36-28 18V-18ZM0-36V-76M0 36V76M28-18 56-36M28 18 56 36M-28-18-56-36M-28 18-56 36',
      markings,
      6,
    ),
  ].join('');
}

export function batikTote(): string {
  return studio(
    ['#D5EFE6', '#97CFBE'],
    shadow(260),
    line('M-110-470C-110-720 170-720 170-470', '#B99662', 24),
    solid(
      'M-295-480H295L255-24Q252 0 226 0H-226Q-252 0-255-24Z',
      '#E0593C',
      batik((n) => at([0, 0, 0.85], turtle(n % 2 ? CREAM : '#FFC95C', '#E0593C'))),
      box(-300, -480, 600, 50, '#8E2B1C'),
    ),
    line('M-140-452C-140-740 140-740 140-452', '#E6CB9A', 26),
    disc(-140, -452, 8, '#7A5A3A'),
    disc(140, -452, 8, '#7A5A3A'),
  );
}

function zigzag(y: number): string {
  return line(`M-320 ${y}${'l20-26 20 26'.repeat(16)}`, '#F3CFA6', 7);
}

export function coalPot(): string {
  return studio(
    ['#F4E3CF', '#D9B994'],
    shadow(220),
    solid(
      'M-140-270H140L205-20Q0 24-205-20Z',
      CLAY,
      shape('M-72-40V-110A72 72 0 0 1 72-110V-40Z', '#40190C'),
      oval(0, -52, 52, 14, '#F58A2A'),
    ),
    line('M-290-390C-400-400-370-300-250-318M290-390C400-400 370-300 250-318', DARK_CLAY, 30),
    solid('M-310-430H310Q280-230 0-220Q-280-230-310-430Z', CLAY, zigzag(-305)),
    oval(0, -430, 315, 66, '#D97A50'),
    oval(0, -430, 275, 46, '#F0701F'),
    repeat(24, (n, between) =>
      at(
        [-215 + (n % 8) * 61, -470 + Math.floor(n / 8) * 24, between(0.85, 1.15), between(0, 90)],
        box(
          -26,
          -24,
          52,
          48,
          n % 5 === 2 ? '#FFB03A' : `hsl(15,8%,${Math.round(between(14, 30))}%)`,
          13,
        ),
      ),
    ),
    at([0, -540, 1.2], STEAM),
  );
}

export function waterJug(): string {
  return studio(
    ['#BFDDD9', '#83B5AF'],
    shadow(200),
    line('M-150-420C-190-740 190-740 150-420', DARK_CLAY, 40),
    shape('M-215-210Q-330-290-365-440L-305-465Q-270-370-190-350Z', '#CE7049'),
    solid(
      'M-110-470H110C330-400 330-90 140 0H-140C-330-90-330-400-110-470Z',
      CLAY,
      box(-300, -305, 600, 96, DARK_CLAY),
      zigzag(-244),
      repeat(13, (n) => disc(n * 44 - 264, -176, 7, '#F3CFA6')),
    ),
    oval(0, -470, 122, 24, DARK_CLAY),
    shape('M-100-476Q0-560 100-476Z', '#D97A50'),
    disc(0, -532, 24, DARK_CLAY),
  );
}

function mug(glaze: string): string {
  return [
    shadow(135),
    line('M130-265C270-285 270-80 125-90', glaze, 36),
    solid(
      'M-145-330H145V-70Q145 0 80 0H-80Q-145 0-145-70Z',
      CLAY,
      shape(`M-150-340V-110${'q25 44 50 0t50 0'.repeat(3)}V-340Z`, glaze),
      line(`M-150-220${'q25-30 50 0t50 0'.repeat(3)}`, CREAM, 8),
    ),
    oval(0, -330, 145, 32, CREAM),
    oval(0, -327, 126, 21, '#54301A'),
  ].join('');
}

export function mugs(): string {
  return studio(
    ['#FBE7B9', '#E5C27C'],
    at([-150, -60, -1.1], mug('#27589C'), at([0, -380], STEAM)),
    at([120, 55, 1.15], mug('#159488'), at([20, -380], STEAM)),
  );
}

export function strawHat(): string {
  const weave = (rx: number, ry: number, y: number): string =>
    `<ellipse cy="${y}" rx="${rx}" ry="${ry}" fill="none" stroke="#BE9245" stroke-width="6" stroke-dasharray="20 10"/>`;
  return studio(
    ['#8FD3E0', '#F3DFB4'],
    shadow(300),
    at(
      [0, -250, 1, -10],
      solid(
        'M-420 0A420 175 0 0 1 420 0A420 175 0 0 1-420 0Z',
        '#E9C57C',
        repeat(6, (n) => weave(235 + n * 34, 84 + n * 16, 0)),
      ),
      solid(
        'M-195 0C-205-380 205-380 195 0Q0 90-195 0Z',
        '#F0D18E',
        repeat(8, (n) => weave(260, 70 + n * 30, -330)),
        line('M-205-38Q0 52 205-38', '#D9483B', 72),
      ),
      at([135, -10], at([0, 0, 0.9, -20], leaf()), at([0, 0, 0.85], hibiscus(CREAM, GOLD))),
    ),
  );
}

export function necklace(): string {
  const drop = (fill: string): string =>
    solid('M0 0C50 6 86 96 66 150C46 196-54 192-70 140C-82 92-44 6 0 0Z', fill) +
    line('M-36 70Q-50 104-42 134', '#FFFFFF', 10, 0.55) +
    line('M0-22V6M-26 18H26M-38 36 34 26', '#DDE3E6', 8);
  return studio(
    ['#E4DDF2', '#B7ABD6'],
    shadow(200),
    solid(
      'M-105-700H105C105-570 200-560 320-520C330-330 220-160 180 0H-180C-220-160-330-330-320-520C-200-560-105-570-105-700Z',
      '#24384A',
    ),
    line('M-122-618C-210-470-110-365 0-360C110-365 210-470 122-618', '#DDE3E6', 8),
    at([-122, -388, 0.62, 26], drop('#8DB9F0')),
    at([122, -388, 0.62, -26], drop('#B5E6A8')),
    at([0, -338, 1.08], drop('#62D6C8')),
  );
}

export function coconutSoap(): string {
  const bar = (fill: string): string =>
    solid(
      'M-190-140H190Q212-140 212-118V-22Q212 0 190 0H-190Q-212 0-212-22V-118Q-212-140-190-140Z',
      fill,
      line('M-220-60q60-60 120-10t120-10 120 0 100-10', '#FFFFFF', 16, 0.5),
    );
  return studio(
    ['#F9D9C4', '#E3AC8B'],
    at(
      [-70, 0, 1.1],
      shadow(212),
      bar('#8CC7A1'),
      at([18, -142], bar('#F2C35E')),
      at([-8, -284], bar(CREAM)),
      line('M-6 0V-426M8 0V-426M0-428C-150-560-170-410 0-428C150-560 170-410 0-428', '#9A6B3B', 9),
    ),
    at([270, 90, 1.1], HALF_COCONUT),
    at([-320, 55, 0.62], hibiscus('#FFFFFF', GOLD)),
  );
}
