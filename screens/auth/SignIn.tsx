import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { FieldScrollView } from '../../components/forms/FieldScrollView';
import { Form } from '../../components/forms/Form';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { passwordLength } from '../../domain/auth/credentials';
import { assertValid, checkEmail, checkText } from '../../domain/validation';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation } from '../../navigation/routes';
import { useApi, useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatErrorBody } from '../../utils/errorText';
import { useLinkedInviteCode } from './useInviteLink';

export function SignIn(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const endReason = useAppSelector(state => state.session.endReason);
  const hasInvite = useLinkedInviteCode() !== null;
  const form = useForm({ defaultValues: { email: '', password: '' } });

  const handleSubmit = useFormSubmit(form, async ({ email, password }) => {
    assertValid({
      email: checkEmail(email.trim(), { required: true }),
      password: checkText(password, { required: true, maxLength: passwordLength.max }),
    });
    const challenge = await api.post('/auth/login', { body: { email, password } });
    navigation.navigate(challenge.method ? 'EnterCode' : 'ChooseSecondStep', { challenge });
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <SafeAreaView style={layout.fill}>
        <FieldScrollView contentStyle={styles.content}>
          <View style={styles.brand}>
            <BrandMark size={72} />
            <AppText role="heading" variant="headline" color="primary">
              {t('common.appName')}
            </AppText>
            <AppText color="muted" style={layout.centeredText}>
              {t('auth.tagline')}
            </AppText>
          </View>
          {endReason && <Notice tone="warning" text={formatErrorBody(endReason)} />}
          {hasInvite && (
            <Notice tone="primary" icon="mail-open-outline" text={t('auth.join.signInFirst')} />
          )}
          <Form form={form}>
            <TextField name="email" label={t('auth.email')} kind="email" autoComplete="username" />
            <PasswordField
              name="password"
              label={t('auth.password')}
              autoComplete="current-password"
              returnKeyType="go"
              onSubmitEditing={handleSubmit}
            />
            <SubmitButton title={t('auth.signIn')} onPress={handleSubmit} />
          </Form>
          <ActionButton
            title={t('auth.createAccount')}
            variant="secondary"
            onPress={() => navigation.navigate('SignUp')}
          />
          <ActionButton
            title={t('auth.passwordReset.link')}
            variant="plain"
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: form.getValues('email') })
            }
          />
        </FieldScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    padding: spacing.page,
  },
  brand: { alignItems: 'center', gap: spacing.tiny, marginBottom: spacing.page },
});
