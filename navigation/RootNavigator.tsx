import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useSyncOnForeground } from '../hooks/useSyncOnForeground';
import { useThemeMode } from '../hooks/useThemedStyles';
import { needsCompanyScreens, signedOutScreens } from '../screens/auth/Stack';
import { useInviteLinkListener } from '../screens/auth/useInviteLink';
import { kioskModeScreens } from '../screens/kiosk/Stack';
import { FirstDownload } from '../screens/sync/FirstDownload';
import { useAppSelector } from '../store/hooks';
import { selectAppStage, type AppStage } from '../store/session/selectors';
import { palettes, type ThemeMode } from '../theme';
import { Tabs } from './Tabs';

function createStageCondition(stage: AppStage): () => boolean {
  return function useIsStage() {
    return useAppSelector(selectAppStage) === stage;
  };
}

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    groups: {
      Kiosk: { if: createStageCondition('kiosk'), screens: kioskModeScreens },
      SignedOut: { if: createStageCondition('signedOut'), screens: signedOutScreens },
      NeedsCompany: { if: createStageCondition('needsCompany'), screens: needsCompanyScreens },
      Downloading: { if: createStageCondition('downloading'), screens: { FirstDownload } },
      Ready: { if: createStageCondition('ready'), screens: { Tabs } },
    },
  }),
);

function createNavigationTheme(mode: ThemeMode): Theme {
  const { primary, background, surface, muted, border, error } = palettes[mode];
  return {
    ...DefaultTheme,
    dark: mode === 'dark',
    colors: { primary, background, card: surface, text: muted, border, notification: error },
  };
}

export function RootNavigator(): ReactElement {
  const mode = useThemeMode();
  useSyncOnForeground();
  useInviteLinkListener();
  return <Navigation theme={useMemo(() => createNavigationTheme(mode), [mode])} />;
}
