import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/forms/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { StepScreen } from './StepScreen';

export function ForgotPassword({ route }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const form = useForm({ defaultValues: { email: route.params.email } });

  const handleSubmit = useFormSubmit(form, async body => {
    const { resetToken } = await api.post('/auth/password-reset', { body });
    navigation.navigate('ChooseNewPassword', { resetToken, email: body.email.trim() });
  });

  return (
    <StepScreen
      title={t('auth.passwordReset.title')}
      form={form}
      submitTitle={t('auth.passwordReset.send')}
      onSubmit={handleSubmit}
    >
      <AppText>{t('auth.passwordReset.message')}</AppText>
      <TextField
        name="email"
        label={t('auth.email')}
        kind="email"
        autoComplete="username"
        returnKeyType="go"
        onSubmitEditing={handleSubmit}
      />
    </StepScreen>
  );
}
