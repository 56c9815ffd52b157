import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { checkAccessCode } from '../../domain/auth/accessCode';
import { assertValid } from '../../domain/validation';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { AccessCodeField } from './AccessCodeField';
import { SecondStepFields } from './SecondStepFields';
import { StepScreen } from './StepScreen';

export function ChooseSecondStep({ route }: ScreenProps<'ChooseSecondStep'>): ReactElement {
  const { challengeToken, availableMethods, needsResetCode } = route.params.challenge;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const form = useForm({
    defaultValues: { method: availableMethods[0] ?? 'authenticator', phone: '', resetCode: '' },
  });

  const handleSubmit = useFormSubmit(form, async values => {
    assertValid({ resetCode: needsResetCode ? checkAccessCode(values.resetCode) : null });
    const challenge = await api.post('/auth/second-step', { body: { challengeToken, ...values } });
    navigation.navigate('ConfirmEnrollment', { challenge });
  });

  return (
    <StepScreen
      title={t('auth.secondStep.title')}
      subtitle={t('auth.secondStep.subtitle')}
      form={form}
      submitTitle={t('common.continue')}
      onSubmit={handleSubmit}
    >
      {needsResetCode && (
        <AccessCodeField
          name="resetCode"
          label={t('auth.secondStep.resetCode')}
          hint={t('auth.secondStep.resetCodeHint')}
        />
      )}
      <AppText>{t('auth.secondStep.message')}</AppText>
      <SecondStepFields methods={availableMethods} />
    </StepScreen>
  );
}
