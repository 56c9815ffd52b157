import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useRequest } from '../../hooks/useRequest';
import { layout } from '../../styles/layout';

interface NewRecoveryCodesProps {
  codes: string[];
  onSaved(): void | Promise<void>;
}

export function NewRecoveryCodes({ codes, onSaved }: NewRecoveryCodesProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useRequest(onSaved);
  const sharing = useRequest(() =>
    Share.share({ message: [t('security.recovery.shareHeading'), ...codes].join('\n') }),
  );
  return (
    <ScreenLayout
      isSingleColumn
      icon="help-buoy-outline"
      title={t('security.recovery.title')}
      footer={
        <ActionButton
          title={t('security.recovery.saved')}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.run()}
        />
      }
    >
      <AppText>{t('security.recovery.purpose')}</AppText>
      <Notice tone="warning" text={t('security.recovery.shownOnce')} />
      <Card>
        <View style={styles.codes}>
          {codes.map(code => (
            <AppText
              key={code}
              variant="amount"
              selectable
              style={styles.code}
              testID="recovery-code"
            >
              {code}
            </AppText>
          ))}
        </View>
      </Card>
      <ActionButton
        title={t('security.recovery.share')}
        icon="share-outline"
        variant="secondary"
        onPress={sharing.run}
      />
      <ErrorNotice text={confirmation.errorText ?? sharing.errorText} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  // At most two columns, so that the ten codes fill every row.
  codes: { ...layout.wrappingRow, maxWidth: 400, alignSelf: 'center' },
  code: { minWidth: 158, flexGrow: 1, textAlign: 'center' },
});
