import { useLayoutEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from './components/AppThemeProvider';
import { CrashBoundary } from './components/CrashBoundary';
import { StoreProvider } from './components/StoreProvider';
import { ToastHost } from './components/ToastHost';
import { i18n } from './i18n';
import { chooseLanguage } from './i18n/languages';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppPlatform } from './platform/appPlatform';
import { AppLockGate } from './screens/appLock/AppLockGate';
import { LanguageGate } from './screens/settings/LanguageGate';

export function App({ platform }: { platform: AppPlatform }): ReactElement {
  // The launch and crash screens can appear before the stored language is read.
  useLayoutEffect(() => {
    i18n.changeLanguage(chooseLanguage(platform.getPreferredLanguages()));
  }, [platform]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <AppThemeProvider>
            <CrashBoundary onError={platform.crashReporter.reportError}>
              <StoreProvider platform={platform}>
                <LanguageGate>
                  <AppLockGate>
                    <RootNavigator />
                  </AppLockGate>
                </LanguageGate>
              </StoreProvider>
            </CrashBoundary>
            <ToastHost />
          </AppThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
