import { createContext, use } from 'react';

/** A meaning with two colours: one for text and icons, and a tint to put behind them. */
export type Tone = 'secondary' | 'accent' | 'green' | 'blue' | 'amber' | 'red';

export const LIGHT = {
  ground: '#F2F2F6',
  card: '#FFFFFF',
  separator: '#D5D5DA',
  backdrop: '#00000066',
  text: '#111114',
  onAccent: '#FFFFFF',
  secondary: '#5F5F66',
  accent: '#0A6A73',
  green: '#1B7236',
  blue: '#1D5BC4',
  amber: '#8A5300',
  red: '#B3261E',
  tint: {
    secondary: '#ECECF0',
    accent: '#DFF1F2',
    green: '#E2F4E7',
    blue: '#E3EDFD',
    amber: '#FDF0D5',
    red: '#FCE6E4',
  },
};

export type Palette = typeof LIGHT;
export type Colour = Exclude<keyof Palette, 'tint'>;

export const DARK: Palette = {
  ground: '#000000',
  card: '#1C1C1E',
  separator: '#3A3A3D',
  backdrop: '#000000B3',
  text: '#FFFFFF',
  onAccent: '#00282C',
  secondary: '#A6A6AD',
  accent: '#5CCFD8',
  green: '#6BD88A',
  blue: '#8AB8FF',
  amber: '#F5BC57',
  red: '#FF8A80',
  tint: {
    secondary: '#2C2C2F',
    accent: '#12353A',
    green: '#15331E',
    blue: '#162B4D',
    amber: '#3A2C0E',
    red: '#421B18',
  },
};

export const PaletteContext = createContext(LIGHT);

export const usePalette = () => use(PaletteContext);
