import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/forms/PasswordField';
import { TextField } from '../../components/forms/TextField';
import { passwordLength, validateSignUp } from '../../domain/auth/credentials';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { StepScreen } from './StepScreen';

export function SignUp(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const form = useForm({ defaultValues: { name: '', email: '', password: '' } });

  const handleSubmit = useFormSubmit(form, async values => {
    const body = { ...values, email: values.email.trim() };
    validateSignUp(body);
    const { signUpToken } = await api.post('/auth/sign-up', { body });
    navigation.navigate('ConfirmEmail', { signUpToken, email: body.email });
  });

  return (
    <StepScreen
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      form={form}
      submitTitle={t('common.continue')}
      onSubmit={handleSubmit}
    >
      <TextField name="name" label={t('auth.signUp.name')} kind="name" autoComplete="name" />
      <TextField name="email" label={t('auth.email')} kind="email" autoComplete="email" />
      <PasswordField
        name="password"
        label={t('auth.password')}
        hint={t('auth.signUp.passwordHint', { length: passwordLength.min })}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={handleSubmit}
      />
    </StepScreen>
  );
}
