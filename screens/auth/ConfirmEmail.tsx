import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { formatWrappableEmail } from '../../utils/emailText';
import { CodeField, parseCode } from './CodeField';
import { StepScreen } from './StepScreen';

export function ConfirmEmail({ route }: ScreenProps<'ConfirmEmail'>): ReactElement {
  const { signUpToken, email } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const form = useForm({ defaultValues: { code: '' } });

  const handleSubmit = useFormSubmit(form, async ({ code }) => {
    const challenge = await api.post('/auth/confirm-email', {
      body: { signUpToken, code: parseCode(code) },
    });
    // The account exists now, so Back leads to sign-in and not to the sign-up form.
    navigation.reset({
      routes: [{ name: 'SignIn' }, { name: 'ChooseSecondStep', params: { challenge } }],
    });
  });

  return (
    <StepScreen
      title={t('auth.confirmEmail.title')}
      form={form}
      submitTitle={t('common.continue')}
      onSubmit={handleSubmit}
    >
      <AppText>{t('auth.confirmEmail.message', { email: formatWrappableEmail(email) })}</AppText>
      <CodeField hint={t('auth.confirmEmail.hint')} onSubmit={handleSubmit} />
    </StepScreen>
  );
}
