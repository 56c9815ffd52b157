import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadingRows } from '../../components/LoadingRows';
import { RetryNotice } from '../../components/RetryNotice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { useFocusedRequest } from '../../hooks/useFocusedRequest';
import { useAppNavigation } from '../../navigation/routes';
import type { ApiClient, ApiSchemas } from '../../services/apiClient';
import { useAppSelector } from '../../store/hooks';
import { formatWrappableEmail } from '../../utils/emailText';
import { DeviceRow } from './DeviceRow';

function loadSecurity(api: ApiClient): Promise<ApiSchemas['AccountSecurity']> {
  return api.get('/account/security', {});
}

function SignInSection({ security }: { security: ApiSchemas['AccountSecurity'] }): ReactElement {
  const { method, availableMethods, phoneLastDigits, recoveryCodeCount } = security;
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const hasCodes = recoveryCodeCount > 0;
  return (
    <Section title={t('security.signIn')}>
      <RowGroup>
        <ListRow
          title={t('security.password.title')}
          leading={<IconTile icon="key-outline" />}
          onPress={() => navigate('ChangePassword')}
        />
        <ListRow
          title={t('auth.secondStep.subtitle')}
          subtitle={
            method === 'sms'
              ? t('security.secondStep.bySms', { digits: phoneLastDigits })
              : t('auth.secondStep.authenticator')
          }
          leading={<IconTile icon="shield-checkmark-outline" />}
          onPress={() => navigate('ChangeSecondStep', { availableMethods })}
        />
        <ListRow
          title={t('security.recovery.title')}
          subtitle={
            hasCodes
              ? t('security.recovery.remaining', { count: recoveryCodeCount })
              : t('security.recovery.none')
          }
          leading={<IconTile icon="help-buoy-outline" tone={hasCodes ? 'primary' : 'warning'} />}
          onPress={() => navigate('RecoveryCodes')}
        />
      </RowGroup>
    </Section>
  );
}

export function AccountSecurity(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const email = useAppSelector(state => state.session.account?.email);
  const { data: security, errorText, reload } = useFocusedRequest(loadSecurity);
  return (
    <ScreenLayout title={t('security.title')} subtitle={email && formatWrappableEmail(email)}>
      {errorText && <RetryNotice text={errorText} onRetry={reload} />}
      {!security && !errorText && <LoadingRows />}
      {security && (
        <TwoPane
          first={<SignInSection security={security} />}
          second={
            <>
              <Section title={t('security.devices.title')}>
                <RowGroup>
                  {security.devices.map(device => (
                    <DeviceRow key={device.id} device={device} onRevoked={reload} />
                  ))}
                </RowGroup>
              </Section>
              <Section title={t('security.account')}>
                <RowGroup>
                  <ListRow
                    title={t('security.deletion.title')}
                    titleColor="error"
                    leading={<IconTile icon="trash-outline" tone="error" />}
                    onPress={() => navigate('DeleteAccount')}
                  />
                </RowGroup>
              </Section>
            </>
          }
        />
      )}
    </ScreenLayout>
  );
}
