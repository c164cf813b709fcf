import {
  at,
  birds,
  blend,
  box,
  canvas,
  cloud,
  disc,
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

export function catamaran(): string {
  const boat = [
    shape('M-330 50q300 70 680 0-300-30-680 0z', '#04688F', 0.35),
    shape('M-230-32h560l-40 58h-500z', '#CFE3EA'),
    shape('M-6-640Q-190-420-230-130H-6z', '#FFFFFF'),
    shape('M-190-300H-6v50h-198z', '#0F7A6B'),
    shape('M12-620Q350-430 310-60 170-150 30-110 110-360 12-620z', '#F4572E'),
    shape('M12-620Q270-400 220-106q-50-16-100-16Q180-380 12-620z', '#FFC93C'),
    line('M0-60v-590M0-124h-240', '#44545E', 8),
    at([-235, -16, 0.58], walker('#F2495C')),
    at([190, -16, 0.58], walker('#2D8FD5', '#E3B08A')),
    shape('M-180-16v-66q0-12 14-12H50l84 78z', '#F3F8FA'),
    shape('M-160-74H40l36 34h-236z', '#24485C'),
    shape('M-300-20h580q-14 56-64 76h-480z', '#FFFFFF'),
    line('M-282 8H256', '#0F7A6B', 9),
    line('M-470 66q50-20 100-4t100-2 110 0 120 0 120 0 130-10', '#fff', 12, 0.85),
  ];
  return canvas(
    sky('#2F9FE3', '#CDF0F7'),
    sun(190, 160, 60),
    at([1160, 300, 0.6], volcano('#7DC08A', '#3F8C8C')),
    at([1170, 335, 0.8], cloud()),
    at([1040, 150, 0.6], cloud()),
    shape('M0 610V500q90-70 190 10 90-30 220 100z', '#6FB08A'),
    sea(605, '#0F86C0', '#19BFD0', '#8CEBD9'),
    at([240, 350], birds('#fff')),
    at([660, 790, 1.08], ...boat),
  );
}

function coral(colour: string): string {
  const branches =
    'M0 0v-190M0-40q-70-20-76-110M0-70q64-14 70-100M-60-90l-52-20M0-130l-34-50M52-108l54-14';
  return line(branches, colour, 22) + line(branches, '#fff', 5, 0.2);
}

export function turtle(): string {
  const fish = (colour: string): string =>
    shape('M40 0Q4-38-30-4l-22-18v44l22-18Q4 38 40 0z', colour) +
    line('M4-16v32M-12-12v24', '#12395B', 5, 0.7) +
    disc(24, -3, 3, '#12395B');
  const body = [
    shape('M90-20q70-130-10-210-10 110-60 190zM-170 30q-80 10-120 80 100 10 170-50z', '#5E9463'),
    shape('M150-20q60-20 100-50 80-24 104 30-10 46-90 52-50 20-100 44z', '#8DBB77'),
    shape('M-200 20Q0 140 190 20z', '#F0E2A8'),
    blend('M-220 24Q-150-140 20-136 150-124 196 18 0 76-220 24z', '#B9803C', '#6E4A26'),
    line(
      'M-190 4Q0 50 180 0M-120 16l24-62-26-40M-96-46l80-14 22-72M-16-60l34 86M-16-60l110 10 26-42M94-50l26 62',
      '#EBC980',
      6,
    ),
    shape('M140 30Q150 190-50 260 40 150 50 44z', '#8DBB77'),
    repeat(7, (spot) => disc(104 - spot ** 2 * 2.2, 66 + spot * 24, 13 - spot, '#4F7F52')),
    disc(302, -46, 10, '#16262B') + disc(305, -49, 3, '#fff'),
    line('M346-28q-24 14-52 8', '#3F6843', 4),
  ];
  return canvas(
    blend('M0 0h1500v1000H0z', '#5FE0DC', '#149AC4', '#0B5796'),
    repeat(6, (ray) => shape(`M${420 + ray * 170} 0h80L${ray * 300} 1000h-190z`, '#fff', 0.07)),
    shape('M0 800q150-150 330-40t420 10 400-60 350 20v270H0z', '#0B4F86', 0.6),
    blend('M0 910q400-70 760-10t740-20v120H0z', '#BFDCC4', '#E9DDB0'),
    repeat(11, (index, between) =>
      at(
        [index * 150, between(960, 1020), 0.55 + Math.abs(index - 5) * 0.2, between(-12, 12)],
        coral(pick(['#FF7A6B', '#B879D9', '#FFB84C', '#F78FB8'], index)),
      ),
    ),
    repeat(16, (index, between) =>
      disc(index * 100, 1010, between(36, 70), pick(['#1F8F87', '#6A5AB5', '#2FB39A'], index)),
    ),
    repeat(9, (index, between) =>
      at([90 + (index % 3) * 120 + between(0, 70), 110 + index * 30, 0.85, -10], fish('#FFD84C')),
    ),
    repeat(5, (index, between) =>
      at([between(1130, 1420), 480 + index * 46, -0.9], fish('#FF9A5C')),
    ),
    repeat(12, (index, between) =>
      disc(between(1170, 1260), 290 - index * 24, between(5, 15), '#fff', 0.4),
    ),
    at([700, 490, 1.3, -12], ...body),
  );
}

export function sunsetKayak(): string {
  const dusk = '#2A1B3D';
  const kayak = (colour: string): string =>
    [
      shape('M-190 26q190 44 380 0z', dusk, 0.35),
      line('M-6-6l6-58', dusk, 34) + disc(4, -104, 18, dusk),
      line('M4-66l44 22M0-68l30-22', dusk, 11),
      line('M6-160L78 30', dusk, 6) + line('M2-170l12 32M70 10l12 32', dusk, 19),
      shape('M-210-14Q0 2 210-14 150 34 0 32-150 34-210-14z', colour),
    ].join('');
  return canvas(
    sky('#4B3388', '#E2588A', '#FF9D57', '#FFD98A'),
    sun(760, 550, 115, '#FFEDB0'),
    at([420, 290, 1.2], cloud('#F58B8E')),
    at([1060, 370, 0.9], cloud('#FFB48A')),
    at([1290, 440, 0.34], volcano('#9A4F86', '#7A4385')),
    sea(610, '#F2867A', '#8A4690', '#33296B'),
    repeat(13, (ripple, between) => {
      const width = between(120, 280) - ripple * 6;
      return box(760 - width / 2 + between(-24, 24), 618 + ripple * 22, width, 8, '#FFE2A0', 4);
    }),
    at([880, 210], birds(dusk)),
    at([1090, 740, 0.8], kayak('#19BFD0')),
    at([680, 850, 1.3], kayak('#FFC93C')),
    shape('M0 880q220 10 430 120H0z', dusk),
    at([70, 960, 1.4], palm([dusk], dusk)),
    at([190, 980, 0.85, 10], palm([dusk], dusk)),
  );
}
