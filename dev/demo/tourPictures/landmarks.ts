import {
  at,
  birds,
  blend,
  box,
  canvas,
  cloud,
  disc,
  forest,
  line,
  palm,
  pick,
  repeat,
  sea,
  shape,
  sky,
  sun,
  volcano,
  walker,
} from './scenery';

function rampart(width: number, height: number): string {
  const stones = repeat(Math.round(width / 7), (index, between) => {
    const y = 10 + Math.floor(between(0, height / 20 - 1)) * 20;
    return box(
      between(4, width - 36),
      y,
      32,
      13,
      pick(['#6F6A68', '#A59C8F', '#7D7771'], index),
      3,
    );
  });
  return [
    shape(`M0 0h${width}l26 ${height}H-26z`, '#8F887F'),
    repeat(width / 70 + 0.5, (merlon) => box(merlon * 70, -26, 46, 28, '#8F887F')),
    stones,
    box(-4, 0, width + 8, 8, '#D9CDB6'),
    shape(`M${width - 70} 0h70l26 ${height}h-110z`, '#000', 0.18),
  ].join('');
}

export function fortress(): string {
  const flag = [
    line('M0 0v-170', '#F7F1E3', 6),
    shape('M0-170h120L0-90z', '#169B4A'),
    shape('M120-170v80H0z', '#D6202F'),
    shape('M0-90v-20l90-60h30v20l-90 60z', '#FCD116'),
    shape('M0-90v-14l99-66h21v14l-99 66z', '#1A1A1A'),
    disc(42, -118, 6, '#fff') + disc(78, -142, 6, '#fff'),
  ];
  const cannon = [
    at(
      [0, -92, 1, -12],
      shape('M-110-38L190-22v44L-110 38a38 38 0 0 1 0-76z', '#232B31'),
      box(180, -29, 22, 58, '#232B31', 8) + disc(-156, 0, 14, '#232B31'),
      line('M-104-22L170-11', '#5D6B75', 6),
    ),
    shape('M-130-20v-30h50v-22h50v-20h90l16 72z', '#9A4430'),
    ...[-86, 40].map((x) => disc(x, -24, 30, '#3A2A22') + disc(x, -24, 9, '#C9A66B')),
  ];
  return canvas(
    sky('#3E9BDC', '#A9DCF2', '#FFE9BF'),
    sun(1290, 330, 54),
    at([1270, 465, 0.24], volcano('#8FB6CC', '#7FA3C2')),
    sea(580, '#1670B0', '#2FB9CF'),
    at([1040, 190], cloud()),
    at([150, 240, 0.8], cloud()),
    blend('M0 560q160-110 480-110t470 170q110 170 300 260H0z', '#A8CF55', '#3E9447'),
    at([520, 280], ...flag),
    at([300, 300], rampart(466, 172)),
    repeat(4, (port) => shape(`M${360 + port * 96} 400v-34a17 17 0 0 1 34 0v34z`, '#2F2B2B')),
    at([130, 470], rampart(746, 150)),
    shape('M450 620v-66a44 44 0 0 1 88 0v66z', '#2F2B2B'),
    shape('M450 620h88q60 70 250 140H560q-90-60-110-140z', '#EBDDB5'),
    at([600, 700, 0.55], walker('#E8503A')),
    forest(800, 42, '#217A48', '#2E8C4F', '#44A055'),
    at([-20, 900, 2], rampart(816, 60)),
    at([1100, 905, 1.4], ...cannon),
  );
}

/** Stone below and painted boards above, as Basseterre's old houses are. */
function townHouse(wall: string, roof: string): string {
  const openings = repeat(3, (bay) =>
    at(
      [52 + bay * 88, 0],
      box(-30, -296, 60, 76, roof, 3),
      box(-17, -296, 34, 76, '#2C5566'),
      line('M0-296v76M-17-260h34', '#fff', 3),
      shape('M-26 0v-96a26 26 0 0 1 52 0V0z', '#4A3B33'),
    ),
  );
  return [
    box(0, -330, 280, 170, wall),
    repeat(9, (board) => line(`M2 ${board * 18 - 320}h276`, '#000', 2, 0.07)),
    box(0, -160, 280, 160, '#D9CDB6'),
    shape('M-16-328l62-84h188l62 84z', roof),
    openings,
    repeat(18, (rail) => line(`M${4 + rail * 16} -206v42`, '#fff', 4)),
    line('M0-208h280M0-162h280', '#fff', 8),
    repeat(10, (flap) =>
      shape(`M${flap * 28} -158h28v22a14 14 0 0 1-28 0z`, pick([roof, '#FFF6E0'], flap)),
    ),
  ].join('');
}

export function circus(): string {
  const clock = [
    box(-110, -26, 220, 26, '#B9AB92', 4),
    box(-74, -170, 148, 146, '#1E6B52', 6),
    shape('M-36-40v-70a36 36 0 0 1 72 0v70z', '#0F4534'),
    box(-50, -360, 100, 190, '#27805F'),
    line('M-58-184v-166M58-184v-166', '#1E6B52', 14),
    box(-22, -330, 44, 124, '#0F4534', 22),
    box(-72, -510, 144, 144, '#1E6B52', 8),
    ...[-182, -374, -520].map((y) => box(-88, y, 176, 15, '#E9C46A', 5)),
    shape('M-76-520q60-30 76-104 16 74 76 104z', '#27805F'),
    line('M0-620v-36', '#E9C46A', 7),
    disc(0, -440, 56, '#E9C46A') + disc(0, -440, 48, '#FFFBEF'),
    repeat(12, (hour) => at([0, -440, 1, hour * 30], line('M0-42v6', '#22303A', 3))),
    line('M-22-454L0-440l26-22', '#22303A', 6),
  ];
  const stall = [
    line('M0-60v-170', '#5B4030', 7),
    shape('M-150-190Q0-330 150-190z', '#E8503A') + shape('M-56-190Q0-330 56-190z', '#FFF6E0'),
    repeat(34, (fruit, between) =>
      disc(
        between(-98, 98),
        between(-104, -80),
        15,
        pick(['#FFB02E', '#7CB342', '#F4572E'], fruit),
      ),
    ),
    box(-118, -80, 236, 80, '#A8703F', 5),
    line('M-112-52h224M-112-26h224', '#7A4E28', 4),
  ];
  const walls = ['#F78FB8', '#FFD66B', '#FFF1D6', '#6FD3C7', '#8FB8F2'];
  return canvas(
    sky('#57BDEB', '#FFF3D1'),
    at([1080, 130], volcano('#8CC47A', '#4E9A86')),
    at([330, 170], cloud()),
    at([1190, 110], birds('#27506B')),
    at([470, 720, 0.95], palm()),
    blend('M0 750h1500v250H0z', '#E9D8B8', '#C4A983'),
    repeat(90, (_, between) =>
      line(`M${between(0, 1500)} ${between(790, 1000)}h34`, '#fff', 9, 0.2),
    ),
    repeat(5, (house) =>
      at(
        [house * 308 - 6, 770],
        townHouse(pick(walls, house), pick(['#C8452F', '#0F7A6B', '#1F5FA8'], house)),
      ),
    ),
    at([750, 910, 1.15], ...clock),
    at([240, 950, 1.1], ...stall),
    at([470, 950, -1.35], walker('#FFC93C')),
    at([1040, 930, 1.25], walker('#F2495C', '#E3B08A')),
    at([1160, 945, 1.35], walker('#fff')),
    at([1440, 1020, -1.3], palm()),
  );
}
