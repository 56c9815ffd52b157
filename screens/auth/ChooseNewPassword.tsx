import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { formatWrappableEmail } from '../../utils/emailText';
import { CodeField, parseCode } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import { StepScreen } from './StepScreen';

export function ChooseNewPassword({ route }: ScreenProps<'ChooseNewPassword'>): ReactElement {
  const { resetToken, email } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const form = useForm({ defaultValues: { code: '', newPassword: '' } });

  const handleSubmit = useFormSubmit(form, async ({ code, newPassword }) => {
    const challenge = await api.post('/auth/password-reset/confirm', {
      body: { resetToken, code: parseCode(code), newPassword },
    });
    navigation.replace(challenge.method ? 'EnterCode' : 'ChooseSecondStep', { challenge });
  });

  return (
    <StepScreen
      title={t('auth.confirmEmail.title')}
      form={form}
      submitTitle={t('common.continue')}
      onSubmit={handleSubmit}
    >
      <AppText>{t('auth.confirmEmail.message', { email: formatWrappableEmail(email) })}</AppText>
      <CodeField hint={t('auth.confirmEmail.hint')} onSubmit={() => form.setFocus('newPassword')} />
      <NewPasswordField />
      <Notice tone="primary" text={t('auth.passwordReset.nextStep')} />
    </StepScreen>
  );
}
