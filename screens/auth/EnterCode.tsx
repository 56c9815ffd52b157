import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/Notice';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRequest } from '../../hooks/useRequest';
import type { ScreenProps } from '../../navigation/routes';
import { useApi, useAppDispatch, usePlatform } from '../../store/hooks';
import { startSession } from '../../store/session/actions';
import { showSuccessToast } from '../../utils/toasts';
import { AuthenticatorSetup } from './AuthenticatorSetup';
import { CodeField, parseCode } from './CodeField';
import { StepScreen } from './StepScreen';

export function EnterCode({ route }: ScreenProps<'EnterCode'>): ReactElement {
  const { challengeToken, method, phoneLastDigits, authenticatorSetup } = route.params.challenge;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const api = useApi();
  const { deviceName } = usePlatform();
  const form = useForm({ defaultValues: { code: '' } });

  const handleSubmit = useFormSubmit(form, async ({ code }) => {
    const body = { challengeToken, code: parseCode(code), deviceName };
    await dispatch(startSession(await api.post('/auth/verify', { body })));
  });
  const resend = useRequest(async () => {
    await api.post('/auth/resend', { body: { challengeToken } });
    showSuccessToast(t('auth.code.resent'));
  });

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
      <AppText>
        {method === 'sms'
          ? t('auth.code.sentBySms', { digits: phoneLastDigits })
          : authenticatorMessage}
      </AppText>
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
    </StepScreen>
  );
}
