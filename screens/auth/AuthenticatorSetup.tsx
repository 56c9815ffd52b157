import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { openExternalUrl } from '../../utils/externalLinks';
import { QrCode } from './QrCode';

export function AuthenticatorSetup({ secret, uri }: { secret: string; uri: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <QrCode text={uri} label={t('auth.code.qrCode')} />
      <View>
        <AppText variant="secondary">{t('auth.code.setupKey')}</AppText>
        <AppText variant="amount" selectable testID="setup-key">
          {secret.replace(/(.{4})(?!$)/g, '$1 ')}
        </AppText>
      </View>
      <ActionButton
        title={t('auth.code.openAuthenticator')}
        icon="open-outline"
        variant="secondary"
        isCompact
        onPress={() => openExternalUrl(uri)}
      />
    </Card>
  );
}
