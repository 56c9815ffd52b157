import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { layout } from '../../styles/layout';
import { openExternalUrl } from '../../utils/externalLinks';
import { QrCode } from './QrCode';

export function AuthenticatorSetup({ secret, uri }: { secret: string; uri: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <QrCode text={uri} label={t('auth.code.qrCode')} />
      <View>
        <AppText variant="secondary" style={layout.centeredText}>
          {t('auth.code.setupKey')}
        </AppText>
        <AppText variant="amount" selectable style={styles.setupKey} testID="setup-key">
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

const styles = StyleSheet.create({
  // Narrow enough that the eight groups of the key wrap into two similar lines.
  setupKey: { maxWidth: 210, alignSelf: 'center', textAlign: 'center' },
});
