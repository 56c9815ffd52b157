import { createTheme, type CreateThemeOptions } from '@rneui/themed';

const lightPalette = {
  primary: '#0B4F6C',
  onPrimary: '#FFFFFF',
  primaryTint: '#E2EEF3',
  link: '#126C93',
  background: '#FAF9F6',
  surface: '#FFFFFF',
  inputFill: '#EFEDE7',
  raisedFill: '#FFFFFF',
  border: '#E3E1DA',
  text: '#16212A',
  muted: '#566470',
  success: '#146B53',
  successTint: '#DFF2EA',
  warning: '#845400',
  warningTint: '#FCF0D4',
  error: '#AE321C',
  errorTint: '#FBE6E1',
  chartGreen: '#6B8F71',
  chartBlue: '#3A94BD',
  chartAmber: '#C07F12',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;
export type ThemeMode = 'light' | 'dark';

const darkPalette: Palette = {
  primary: '#8CCFEA',
  onPrimary: '#06222F',
  primaryTint: '#16323F',
  link: '#5DB9DE',
  background: '#0E1317',
  surface: '#182026',
  inputFill: '#222C33',
  raisedFill: '#42525D',
  border: '#2B363E',
  text: '#EEF2F4',
  muted: '#A2B0BA',
  success: '#6FD6B2',
  successTint: '#12332A',
  warning: '#F0C76A',
  warningTint: '#382C10',
  error: '#F59C8A',
  errorTint: '#3D1D17',
  chartGreen: '#86B08D',
  chartBlue: '#3C87A8',
  chartAmber: '#DC9A28',
};

export const palettes: Record<ThemeMode, Palette> = { light: lightPalette, dark: darkPalette };

export function createWellheadTheme(mode: ThemeMode): CreateThemeOptions {
  return createTheme({ mode, lightColors: lightPalette, darkColors: darkPalette });
}
