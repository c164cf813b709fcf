import { at, box, disc, line, repeat, shape } from '../tourPictures/scenery';
import { CREAM, GOLD, hibiscus, LEAF, leaf, SEA, shadow, solid, studio } from './studio';

const LONG_NECK =
  'M-40-650H40L46-520C52-450 122-430 122-340V-36Q122 0 86 0H-86Q-122 0-122-36V-340C-122-430-52-450-46-520Z';

function bottle(filling: string, trim: string, emblem: string): string {
  return [
    shadow(122),
    solid(
      LONG_NECK,
      filling,
      box(-60, -600, 120, 56, CREAM),
      box(-125, -320, 250, 250, trim),
      box(-125, -302, 250, 214, CREAM),
      at([0, -195], emblem),
    ),
    line('M-88-345Q-84-392-48-428', '#FFFFFF', 13, 0.45),
    box(-49, -692, 98, 58, trim, 12),
  ].join('');
}

function scotchBonnet(fill: string): string {
  return [
    line('M0-135Q0-185 36-196', LEAF, 14),
    solid(
      'M0-135C60-170 120-120 100-60C90-20 60-8 40-12C20 6-20 6-40-12C-70-8-96-30-102-66C-116-124-56-168 0-135Z',
      fill,
    ),
    line('M-34-112Q-54-66-38-20M34-112Q54-66 40-20', '#5A1000', 6, 0.2),
    shape('M-36-142 0-156 36-142 0-122Z', LEAF),
  ].join('');
}

export function pepperSauce(): string {
  return studio(
    ['#FFD8B5', '#F2A56E'],
    bottle('#E2451B', LEAF, at([0, 78, 0.82], scotchBonnet('#D62718'))),
    at([-245, 50], shadow(85), scotchBonnet('#F7C21B')),
    at([300, 0, 0.8], shadow(85), scotchBonnet('#6FA83A')),
    at([185, 80, 1.05], shadow(85), scotchBonnet('#D62718')),
  );
}

function tumbler(drink: string): string {
  const ice = box(-36, -36, 72, 72, '#FFFFFF66', 14);
  return [
    shadow(95),
    solid(
      'M-112-260H112L94-14Q92 0 78 0H-78Q-92 0-94-14Z',
      '#FFFFFF99',
      box(-120, -190, 240, 164, drink),
      at([-34, -168, 1, -14], ice),
      at([34, -112, 1, 20], ice),
    ),
  ].join('');
}

export function rum(): string {
  const sugarMill = [
    shape('M-46 84-26-20Q0-44 26-20L46 84Z', GOLD),
    box(-12, 46, 24, 38, '#17342F', 10),
    repeat(4, (n) =>
      at([0, -22, 1, 45 + n * 90], box(-3, -88, 6, 88, CREAM), box(3, -88, 20, 58, CREAM)),
    ),
  ].join('');
  const cane = repeat(6, (n) => box(-17, -n * 96 - 92, 34, 90, n % 2 ? '#8FAE45' : '#A9BE55', 10));
  return studio(
    ['#2F6F68', '#1D4A45'],
    at(
      [-250, -30, 1, -9],
      cane,
      at([0, -560, 1, -60], leaf('#79AE4B')),
      at([0, -560, 0.9, -125], leaf('#79AE4B')),
    ),
    at(
      [-40, 0],
      shadow(190),
      box(-58, -690, 116, 74, '#7A4A26', 14),
      solid(
        'M-48-622H48V-510Q190-490 190-410L172-40Q170 0 130 0H-130Q-170 0-172-40L-190-410Q-190-490-48-510Z',
        '#C46A14',
        box(-50, -590, 100, 48, GOLD),
        box(-128, -385, 256, 300, GOLD, 22),
        box(-120, -377, 240, 284, '#17342F', 16),
        at([0, -228, 1.15], sugarMill),
      ),
      line('M-158-410-146-80', '#FFFFFF', 12, 0.35),
    ),
    at([265, 70, 0.95], tumbler('#D9821F')),
  );
}

export function sorrel(): string {
  return studio(
    ['#F3D3E4', '#D99BBB'],
    at([-80, 0], bottle('#8C1238', SEA, at([0, 0, 0.88], hibiscus('#C2184B', GOLD)))),
    at([190, 45, 1.15], line('M20-60 70-370 130-395', SEA, 14), tumbler('#A81543')),
    at(
      [-270, 30],
      at([0, 30, 1, 10], leaf()),
      at([0, 0, 0.9, -120], leaf()),
      hibiscus('#C2184B', '#6E0B2B'),
    ),
  );
}

export function gingerBeer(): string {
  const lime = [
    disc(0, 0, 84, '#4E9A36'),
    disc(0, 0, 74, '#F1F7D0'),
    repeat(8, (n) => at([0, 0, 1, n * 45], shape('M0-9-22-62Q0-71 22-62Z', '#A9D155'))),
  ].join('');
  const root = 'M-110-30Q0-50 110-28M-40-40-62-100M30-40 62-104 104-120';
  return studio(
    ['#CDE6F5', '#8DBFDE'],
    at([135, -45, 0.93], bottle('#E7C067', SEA, lime)),
    at([-95, 10], bottle('#EFCB76', '#C4561D', lime)),
    at(
      [235, 100],
      shadow(115),
      line(root, '#D3A56A', 60),
      line('M-70-58v44M0-62v44M70-52v42', '#A9783F', 5),
    ),
    at([-300, 85], shadow(65), at([0, -84], lime)),
  );
}
