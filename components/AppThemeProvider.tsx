import { ThemeProvider } from '@rneui/themed';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { createWellheadTheme } from '../theme';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(() => createWellheadTheme(mode), [mode]);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={mode === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
