import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRequest } from '../../hooks/useRequest';
import { useAppNavigation } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { StepScreen } from '../auth/StepScreen';
import { CurrentPasswordField } from './CurrentPasswordField';

function NewRecoveryCodes({ codes }: { codes: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sharing = useRequest(() =>
    Share.share({ message: [t('security.recovery.shareHeading'), ...codes].join('\n') }),
  );
  return (
    <ScreenLayout
      title={t('security.recovery.title')}
      footer={<ActionButton title={t('security.recovery.saved')} onPress={navigation.goBack} />}
    >
      <Notice tone="warning" text={t('security.recovery.shownOnce')} />
      <Card>
        <View style={layout.wrappingRow}>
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
      <ErrorNotice text={sharing.errorText} />
    </ScreenLayout>
  );
}

export function RecoveryCodes(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const form = useForm({ defaultValues: { password: '' } });
  const [codes, setCodes] = useState<string[] | null>(null);

  const handleSubmit = useFormSubmit(form, async body => {
    setCodes((await api.post('/account/recovery-codes', { body })).codes);
  });

  if (codes) {
    return <NewRecoveryCodes codes={codes} />;
  }
  return (
    <StepScreen
      title={t('security.recovery.title')}
      form={form}
      submitTitle={t('security.recovery.create')}
      onSubmit={handleSubmit}
    >
      <AppText>{t('security.recovery.message')}</AppText>
      <CurrentPasswordField />
      <Notice tone="primary" text={t('security.endsOtherSessions')} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({ code: { minWidth: 158, flexGrow: 1, textAlign: 'center' } });
