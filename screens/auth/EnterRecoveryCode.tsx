import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { checkAccessCode } from '../../domain/auth/accessCode';
import { assertValid } from '../../domain/validation';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { completeSignIn } from '../../store/session/actions';
import { AccessCodeField } from './AccessCodeField';
import { StepScreen } from './StepScreen';

export function EnterRecoveryCode({ route }: ScreenProps<'EnterRecoveryCode'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { code: '' } });

  const handleSubmit = useFormSubmit(form, async ({ code }) => {
    assertValid({ code: checkAccessCode(code) });
    await dispatch(completeSignIn(route.params.challengeToken, code));
  });

  return (
    <StepScreen
      title={t('auth.recovery.title')}
      form={form}
      submitTitle={t('auth.code.verify')}
      onSubmit={handleSubmit}
    >
      <AppText>{t('auth.recovery.message')}</AppText>
      <AccessCodeField
        name="code"
        label={t('auth.recovery.label')}
        hint={t('auth.recovery.hint')}
        returnKeyType="go"
        onSubmitEditing={handleSubmit}
      />
    </StepScreen>
  );
}
