import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/Notice';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRequest } from '../../hooks/useRequest';
import type { ApiSchemas } from '../../services/apiClient';
import { useApi } from '../../store/hooks';
import { showSuccessToast } from '../../utils/toasts';
import { AuthenticatorSetup } from './AuthenticatorSetup';
import { CodeField, parseCode } from './CodeField';
import { StepScreen } from './StepScreen';

interface ChallengeStepProps {
  challenge: ApiSchemas['SignInChallenge'];
  /** Throws to refuse the code. */
  onCode(code: string): Promise<void>;
  children?: ReactNode;
}

/** Asks for the six-digit code of `challenge`, at sign-in and when the second step is changed. */
export function ChallengeStep({ challenge, onCode, children }: ChallengeStepProps): ReactElement {
  const { challengeToken, method, availableMethods, phoneLastDigits, authenticatorSetup } =
    challenge;
  const { t } = useTranslation();
  const api = useApi();
  const form = useForm({ defaultValues: { code: '' } });
  const handleSubmit = useFormSubmit(form, ({ code }) => onCode(parseCode(code)));
  const resend = useRequest(async () => {
    await api.post('/auth/resend', { body: { challengeToken } });
    showSuccessToast(t('auth.code.resent'));
  });

  const smsMessage = availableMethods.includes('sms')
    ? t('auth.code.sentBySms', { digits: phoneLastDigits })
    : t('errors.sms_unavailable');
  const authenticatorMessage = t(
    authenticatorSetup ? 'auth.code.addToAuthenticator' : 'auth.code.fromAuthenticator',
  );
  return (
    <StepScreen
      title={t('auth.code.title')}
      subtitle={t('auth.secondStep.subtitle')}
      form={form}
      submitTitle={t('auth.code.verify')}
      onSubmit={handleSubmit}
    >
      <AppText>{method === 'sms' ? smsMessage : authenticatorMessage}</AppText>
      {authenticatorSetup && <AuthenticatorSetup {...authenticatorSetup} />}
      <CodeField onSubmit={handleSubmit} />
      {method === 'sms' && (
        <ActionButton
          title={t('auth.code.resend')}
          variant="plain"
          isLoading={resend.isPending}
          onPress={resend.run}
        />
      )}
      <ErrorNotice text={resend.errorText} />
      {children}
    </StepScreen>
  );
}
