import {
  at,
  birds,
  blend,
  box,
  canvas,
  cloud,
  disc,
  fern,
  forest,
  hibiscus,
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

function carriage(): string {
  const shirts = ['#E8503A', '#FFC93C', '#fff', '#2D8FD5'];
  return [
    repeat(5, (seat) =>
      at(
        [26 + seat * 42, -112],
        box(-11, -12, 22, 24, pick(shirts, seat), 8),
        disc(0, -21, 9, pick(['#7B4A2D', '#E3B08A'], seat)),
      ),
    ),
    repeat(6, (post) => line(`M${5 + post * 42} -100v-58`, '#FFF6E0', 4)),
    shape('M-6-154q4-20 26-20h180q22 0 26 20z', '#0F7A6B'),
    box(0, -108, 220, 94, '#FFF6E0', 6),
    box(0, -44, 220, 30, '#1F5FA8'),
    box(0, -50, 220, 7, '#FFC93C'),
    repeat(5, (pane) => box(12 + pane * 41, -92, 32, 34, '#2C5566', 8)),
    ...[30, 62, 158, 190].map((x) => disc(x, -12, 13, '#22303A')),
  ].join('');
}

export function railway(): string {
  const engine = [
    box(0, -128, 74, 112, '#FFC93C', 8),
    box(60, -88, 116, 72, '#FFC93C', 14),
    box(-8, -138, 90, 14, '#1F5FA8', 6),
    box(16, -112, 42, 34, '#2C5566', 6),
    box(-14, -44, 200, 28, '#1F5FA8', 4),
    repeat(5, (vent) => line(`M${94 + vent * 13} -74v18`, '#B9841A', 4)),
    repeat(3, (wheel) => disc(32 + wheel * 54, -16, 17, '#22303A')),
  ];
  const trestle = 'M-26 0l-34 330M26 0l34 330M-26 0l63 110h-74l86 110h-98L37 110M26 0l-63 110';
  return canvas(
    sky('#4FB3E8', '#BFE8F5', '#FFF3D1'),
    sun(1250, 170, 58),
    sea(520, '#1C86BE', '#4FD1D0'),
    at([470, 130], volcano('#8CC45A', '#2F7D63')),
    at([610, 215, 0.9], cloud()),
    at([130, 190, 0.7], cloud()),
    at([920, 170], birds('#27506B')),
    blend('M0 600q400-90 760 10t740 110v280H0z', '#B9D957', '#4E9F45'),
    repeat(7, (row) => line(`M0 ${640 + row * 34}q400-90 760 10t740 110`, '#3F8F3F', 5, 0.25)),
    repeat(6, (pier) => at([110 + pier * 256, 660], line(trestle, '#7C3424', 8))),
    box(0, 640, 1500, 28, '#9A4430'),
    repeat(3, (car) => at([170 + car * 290, 640, 1.26], carriage())),
    at([1052, 640, 1.26], ...engine),
    forest(910, 56, '#1B6B45', '#27824E', '#379A55'),
    at([1450, 1200, -0.8], palm()),
    at([90, 1030, 1.1], fern('#0E4D36', '#14613F')),
  );
}

export function zipLine(): string {
  const rider = [
    line('M0 0v150', '#22303A', 6),
    box(-26, -12, 52, 24, '#E8503A', 10),
    line('M0 168l78-14 70 34M4 176l70 14 52 52', '#8A5534', 23),
    line('M150 190l14-20M128 244l18-16', '#fff', 20),
    line('M-4 168l52-9M0 176l44 9', '#27384A', 36),
    line('M-14 156l-34-62', '#FFC93C', 52),
    line('M-44 92l38-14 6-44M-58 96l-54-6-34-42', '#8A5534', 17),
    disc(-64, 44, 26, '#8A5534'),
    shape('M-96 52a31 31 0 1 1 60-22z', '#E8503A'),
    line('M-58 58q8 0 12-8', '#fff', 4),
  ];
  return canvas(
    sky('#8FDDE0', '#F4FBD9'),
    sun(260, 150, 64),
    at([1090, 150, 1.1], volcano('#A5DBB4', '#66B7A4')),
    at([1000, 290, 1.1], cloud()),
    forest(500, 34, '#74C08F', '#82CA93'),
    forest(610, 46, '#3F9E66', '#4FAE69', '#62B96B'),
    shape('M1050 600q90-50 190 0l50 330h-290z', '#4A6660'),
    blend('M1105 580q40-12 80 0l28 350h-136z', '#FFFFFF', '#9FE6F0'),
    repeat(9, (fall, between) =>
      line(`M${1108 + fall * 9} ${between(600, 740)}v${between(50, 130)}`, '#5CC3DA', 3),
    ),
    forest(850, 62, '#17663F', '#217A48', '#2E8C4F'),
    line('M-10 150L1510 420', '#22303A', 6),
    at([640, 265, 1.45, 10], ...rider),
    at([70, 1040, 1.9], fern('#0A3F2D', '#0F5237')),
    at([1440, 1050, 1.5], fern('#0A3F2D', '#0F5237')),
    at([300, 920], hibiscus('#F2495C')),
    at([410, 970, 0.7, 30], hibiscus('#FF8A4C')),
  );
}

export function craterHike(): string {
  const hiker = (shirt: string, pack: string, skin?: string): string =>
    box(-34, -128, 28, 50, pack, 10) + walker(shirt, skin) + line('M38-96l8 96', '#3A2A22', 4);
  return canvas(
    sky('#5C6BC0', '#F29FA5', '#FFE0A3'),
    sun(1270, 440, 66),
    sea(560, '#E9A9A6', '#5F7FBF'),
    at([260, 200, 1.1], cloud('#FBC9C5')),
    at([880, 180, 1.12], volcano('#4E9C78', '#4A5C8C')),
    at([640, 450, 1.2], cloud('#FFEDE3')),
    at([1130, 520, 0.9], cloud('#FFEDE3')),
    at([1130, 150], birds('#3D3F78')),
    forest(730, 36, '#2F7A66', '#38876B'),
    forest(850, 52, '#1D5F52', '#256C58'),
    blend('M0 830l150-36 170-34 190-38 120 6 50 70 90 70 50 132H0z', '#5A4A4F', '#22272F'),
    shape('M510 722l120 6 50 70 90 70 50 132H600l-20-160z', '#000', 0.2),
    at([540, 722, 1.6], hiker('#FFC93C', '#E8503A')),
    at([340, 756, 1.5], hiker('#F2495C', '#2D8FD5', '#E3B08A')),
    at([60, 1030, 1.5], fern('#0D3B34', '#145043')),
    at([1400, 1060, 1.4], fern('#0D3B34', '#145043')),
  );
}

export function sugarMill(): string {
  const stones = repeat(90, (index, between) => {
    const row = index % 15;
    const half = 140 - row * 3.8;
    const colour = pick(['#8E8271', '#D3C6AC', '#A39580', '#7C7265'], index);
    return box(between(-half, half - 40), -28 - row * 28, between(26, 40), 19, colour, 6);
  });
  const blossom = repeat(170, (index, between) => {
    const [turn, reach] = [between(0, Math.PI), Math.sqrt(between(0, 1))];
    const colour = pick(['#E23B2A', '#F4572E', '#2F8A4A', '#FF7A3C', '#E23B2A'], index);
    const [x, y] = [Math.cos(turn) * reach * 300, -270 - Math.sin(turn) * reach * 170];
    return disc(x, y, between(16, 40), colour);
  });
  return canvas(
    sky('#6EC6F0', '#E6F7F2'),
    at([800, 170, 1.1], volcano('#7FBF86', '#3E8A86')),
    at([810, 235, 1.25], cloud()),
    at([190, 170, 0.8], cloud()),
    forest(660, 38, '#3B9158', '#4CA25E'),
    blend('M0 770q700-90 1500 0v230H0z', '#B5DB5E', '#5BAA48'),
    shape('M440 810h80q40 100 380 190H520q-70-90-80-190z', '#F3E2B8'),
    at(
      [480, 815, 1.08],
      shape('M-150 0l60-440H90L150 0z', '#B9AB92'),
      stones,
      shape('M40-440h50L150 0H70z', '#000', 0.14),
      box(-100, -456, 200, 22, '#8E8271', 5),
      shape('M-44 0v-110a44 44 0 0 1 88 0V0zM-20-270v-44a20 20 0 0 1 40 0v44z', '#37302B'),
    ),
    at(
      [1110, 850],
      line('M0 0q14-90 0-150', '#5B4030', 44),
      line('M0-140q-60-70-180-130M0-140q70-80 190-130M0-140l10-160', '#5B4030', 20),
      blossom,
    ),
    at([760, 900], walker('#fff')),
    at([90, 900, 1.05], palm()),
    forest(985, 44, '#17663F', '#217A48'),
    repeat(9, (index, between) =>
      at(
        [60 + index * 175, between(935, 985), between(0.5, 0.85), index * 40],
        hibiscus(pick(['#F2495C', '#FFC93C', '#F78FB8'], index)),
      ),
    ),
  );
}
