export type Mode = 'light' | 'dark';

const SURFACES = {
  dark: {
    page: '#000000',
    panel: '#222222',
    text: '#FFFFFF',
    dim: '#A6A6A6',
    outline: '#808080',
    divider: '#3A3A3A',
    good: '#4CC27A',
    waiting: '#DAA520',
    bad: '#F2766B',
    scrim: '#000000CC',
  },
  light: {
    page: '#FFFFFF',
    panel: '#DDDDDD',
    text: '#000000',
    dim: '#595959',
    outline: '#767676',
    divider: '#C4C4C4',
    good: '#17692F',
    waiting: '#7A5600',
    bad: '#A82218',
    scrim: '#00000099',
  },
};

/** A palette's stored id is its place here, from 1. */
export const PALETTES = [
  { name: 'titicaca', dark: '#5F9EA0', light: '#27666A' },
  { name: 'sky', dark: '#4FC3F7', light: '#005F99' },
  { name: 'indigo', dark: '#8C9EFF', light: '#2F3FBF' },
  { name: 'lupin', dark: '#CE8CFF', light: '#7420A8' },
  { name: 'cantuta', dark: '#FF70C8', light: '#A3126F' },
  { name: 'flamingo', dark: '#FFA8B4', light: '#9C3448' },
  { name: 'clay', dark: '#FF8F4D', light: '#9E3F00' },
  { name: 'maize', dark: '#F5E04A', light: '#695E00' },
  { name: 'ichu', dark: '#A8D45A', light: '#3A6A00' },
  { name: 'lagoon', dark: '#3DE8C8', light: '#00694F' },
  { name: 'vicuna', dark: '#D2B48C', light: '#6E5138' },
  { name: 'silver', dark: '#CFD8E3', light: '#37424F' },
] as const;

export type Colours = typeof SURFACES.dark & { accent: string };
export type Tone = keyof Colours;

export function coloursOf(paletteId: number, mode: Mode): Colours {
  return { ...SURFACES[mode], accent: PALETTES[paletteId - 1][mode] };
}
