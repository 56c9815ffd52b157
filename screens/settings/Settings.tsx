import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { LegalLinks } from '../../components/LegalLinks';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { appVersion } from '../../constants/appVersion';
import { useAppNavigation } from '../../navigation/routes';
import { selectIsAppLockOn } from '../../store/appLock/slice';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { MenuSection } from '../more/MenuSection';
import { LanguageControl } from './LanguageControl';
import { ThemeTiles } from './ThemeTiles';
import { useOpenWebAccount } from './useOpenWebAccount';

export function Settings(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const openWebAccount = useOpenWebAccount();
  const isLockOn = useAppSelector(selectIsAppLockOn);
  return (
    <ScreenLayout title={t('settings.title')}>
      <TwoPane
        first={
          <>
            <Section title={t('settings.appearance')}>
              <ThemeTiles />
            </Section>
            <Section title={t('settings.language')}>
              <LanguageControl />
            </Section>
            <MenuSection
              title={t('settings.security')}
              links={[
                {
                  title: t('appLock.title'),
                  subtitle: t(isLockOn ? 'appLock.on' : 'appLock.off'),
                  icon: 'lock-closed-outline',
                  onPress: () => navigate('AppLockSettings'),
                },
                {
                  title: t('settings.accountSecurity'),
                  subtitle: t('settings.accountSecurityHint'),
                  icon: 'shield-checkmark-outline',
                  onPress: () => navigate('AccountSecurity'),
                },
              ]}
            />
            <MenuSection
              title={t('more.company')}
              links={[
                {
                  title: t('setup.details.title'),
                  icon: 'business-outline',
                  permission: 'company.edit',
                  onPress: () => navigate('CompanyDetailsEditor', {}),
                },
                {
                  title: t('setup.quoteDefaults.title'),
                  icon: 'document-text-outline',
                  permission: 'prices.edit',
                  onPress: () => navigate('QuoteDefaultsEditor', {}),
                },
                {
                  title: t('settings.payments'),
                  subtitle: t('settings.paymentsHint'),
                  icon: 'card-outline',
                  permission: 'payments.manage',
                  onPress: () => navigate('PaymentsSetup'),
                },
                {
                  title: t('settings.plan'),
                  subtitle: t('settings.planHint'),
                  icon: 'open-outline',
                  permission: 'plan.edit',
                  onPress: openWebAccount,
                },
              ]}
            />
          </>
        }
        second={
          <>
            <MenuSection
              title={t('settings.kiosk')}
              links={[
                {
                  title: t('settings.kioskPin'),
                  icon: 'keypad-outline',
                  onPress: () => navigate('KioskPin'),
                },
                {
                  title: t('settings.startKiosk'),
                  icon: 'tablet-portrait-outline',
                  permission: 'time.manage',
                  onPress: () => navigate('KioskSetup'),
                },
              ]}
            />
            <MenuSection
              title={t('settings.data')}
              links={[
                {
                  title: t('settings.import'),
                  icon: 'document-text-outline',
                  permission: 'imports.run',
                  onPress: () => navigate('Import', {}),
                },
                {
                  title: t('settings.accounting'),
                  icon: 'swap-horizontal-outline',
                  permission: 'accounting.manage',
                  onPress: () => navigate('Accounting'),
                },
                {
                  title: t('settings.export'),
                  icon: 'share-outline',
                  permission: 'accounting.manage',
                  onPress: () => navigate('AccountingExport'),
                },
              ]}
            />
            <MenuSection
              title={t('settings.help')}
              links={[
                {
                  title: t('settings.feedback.title'),
                  subtitle: t('settings.feedback.hint'),
                  icon: 'chatbubble-ellipses-outline',
                  onPress: () => navigate('FeedbackEditor', {}),
                },
              ]}
            />
          </>
        }
      />
      <LegalLinks />
      <AppText variant="secondary" style={layout.centeredText}>
        {t('settings.version', { version: appVersion })}
      </AppText>
    </ScreenLayout>
  );
}
