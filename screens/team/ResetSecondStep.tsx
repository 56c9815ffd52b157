import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { useRecord } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { StepScreen } from '../auth/StepScreen';
import { CurrentPasswordField } from '../security/CurrentPasswordField';

export function ResetSecondStep({ route }: ScreenProps<'ResetSecondStep'>): ReactElement {
  const { memberId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const name = useRecord('member', memberId)?.name;
  const form = useForm({ defaultValues: { password: '' } });
  const [resetCode, setResetCode] = useState<string | null>(null);
  const heading = { title: t('team.reset.title'), subtitle: name };

  const handleSubmit = useFormSubmit(form, async body => {
    const reset = await api.post('/members/{id}/second-step-reset', {
      path: { id: memberId },
      body,
    });
    setResetCode(reset.resetCode);
  });

  if (resetCode) {
    return (
      <ScreenLayout
        isSingleColumn
        {...heading}
        footer={<ActionButton title={t('common.done')} onPress={navigation.goBack} />}
      >
        <Card>
          <AppText variant="secondary" style={layout.centeredText}>
            {t('auth.secondStep.resetCode')}
          </AppText>
          <AppText
            variant="screenTitle"
            color="primary"
            selectable
            style={layout.centeredText}
            testID="reset-code"
          >
            {resetCode}
          </AppText>
        </Card>
        <AppText>{t('team.reset.instructions', { name })}</AppText>
        <Notice tone="warning" text={t('team.reset.shownOnce')} />
      </ScreenLayout>
    );
  }
  return (
    <StepScreen
      {...heading}
      form={form}
      submitTitle={t('team.reset.submit')}
      onSubmit={handleSubmit}
    >
      <AppText>{t('team.reset.message', { name })}</AppText>
      <Notice tone="warning" text={t('team.reset.warning', { name })} />
      <CurrentPasswordField />
    </StepScreen>
  );
}
