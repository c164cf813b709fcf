import { useIsDark } from '../../../ui';

const light = {
  sea: '#8FCDE3',
  reef: '#9DD6E7',
  shallows: '#B2E3EB',
  shore: '#F6EBCB',
  land: '#D3E8BE',
  highland: '#6FB27C',
  town: '#F1ECDF',
  farm: '#E0ECC0',
  forest: '#A9D3A0',
  grass: '#C2E2AE',
  airport: '#DADFE4',
  majorRoad: '#FFDF8E',
  road: '#FFFFFF',
  roadEdge: '#BDB595',
  label: '#22332F',
  quietLabel: '#46594F',
  seaLabel: '#2A6683',
  halo: '#F7FBF2',
};

export type Palette = typeof light;

const dark: Palette = {
  sea: '#0B2433',
  reef: '#0E2E3E',
  shallows: '#123C4B',
  shore: '#53624C',
  land: '#263F34',
  highland: '#10301F',
  town: '#374743',
  farm: '#2D4534',
  forest: '#1C3A2B',
  grass: '#284A36',
  airport: '#39454D',
  majorRoad: '#9A8B5C',
  road: '#66776F',
  roadEdge: '#182822',
  label: '#E6EFEA',
  quietLabel: '#B4C6BD',
  seaLabel: '#6FA3BA',
  halo: '#11201B',
};

/** The grey that is as bright as a colour. */
function greyOf(hex: string): string {
  const channel = (at: number): number => parseInt(hex.slice(at, at + 2), 16);
  const level = Math.round(0.3 * channel(1) + 0.59 * channel(3) + 0.11 * channel(5));
  return `rgb(${level}, ${level}, ${level})`;
}

export function inGrey(palette: Palette): Palette {
  const greys = Object.entries(palette).map(([name, colour]) => [name, greyOf(colour)]);
  return Object.fromEntries(greys) as Palette;
}

export function usePalette(): Palette {
  return useIsDark() ? dark : light;
}
