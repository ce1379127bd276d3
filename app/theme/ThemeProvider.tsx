import { StatusBar } from 'react-native';
import type { ReactNode } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  PaperProvider,
} from 'react-native-paper';

import { DARK, LIGHT, type Palette, PaletteContext } from './palette';
import { FONTS } from './typography';

const overPaper = (
  base: MD3Theme,
  palette: Palette,
  inverse: Palette,
): MD3Theme => ({
  ...base,
  fonts: configureFonts({
    config: { fontFamily: FONTS.regular, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...base.colors,
    primary: palette.accent,
    surfaceVariant: palette.tint.secondary,
    inverseSurface: inverse.tint.secondary,
    inverseOnSurface: inverse.text,
    backdrop: palette.backdrop,
    elevation: { ...base.colors.elevation, level3: palette.card },
  },
});

const LIGHT_PAPER = overPaper(MD3LightTheme, LIGHT, DARK);
const DARK_PAPER = overPaper(MD3DarkTheme, DARK, LIGHT);

export function ThemeProvider({
  dark,
  children,
}: {
  dark: boolean;
  children: ReactNode;
}) {
  return (
    <PaletteContext value={dark ? DARK : LIGHT}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={dark ? DARK_PAPER : LIGHT_PAPER}>
        {children}
      </PaperProvider>
    </PaletteContext>
  );
}
