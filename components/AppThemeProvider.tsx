import { ThemeProvider } from '@rneui/themed';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import type { ThemePreference } from '../store/preferences/themePreference';
import { createWellheadTheme } from '../theme';

interface ThemeSelection {
  preference: ThemePreference;
  setPreference(preference: ThemePreference): void;
}

export const ThemeSelectionContext = createContext<ThemeSelection>({
  preference: 'system',
  setPreference: () => undefined,
});

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [preference, setPreference] = useState<ThemePreference>('system');
  const selection = useMemo(() => ({ preference, setPreference }), [preference]);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = preference === 'system' ? systemMode : preference;
  const theme = useMemo(() => createWellheadTheme(mode), [mode]);

  // Native pickers, dialogs and the keyboard take their colors from `Appearance`.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ThemeSelectionContext value={selection}>
      <ThemeProvider theme={theme}>
        <StatusBar barStyle={mode === 'dark' ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeProvider>
    </ThemeSelectionContext>
  );
}
