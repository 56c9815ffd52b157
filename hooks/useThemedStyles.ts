import { useTheme } from '@rneui/themed';
import { palettes, type Palette, type ThemeMode } from '../theme';

export function useThemeMode(): ThemeMode {
  return useTheme().theme.mode;
}

export function usePalette(): Palette {
  return palettes[useThemeMode()];
}

const stylesByMode: Record<ThemeMode, WeakMap<object, unknown>> = {
  light: new WeakMap(),
  dark: new WeakMap(),
};

/** Calls `createStyles` once per theme, however many components use it. */
export function useThemedStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  const mode = useThemeMode();
  if (!stylesByMode[mode].has(createStyles)) {
    stylesByMode[mode].set(createStyles, createStyles(palettes[mode]));
  }
  return stylesByMode[mode].get(createStyles) as Styles;
}
