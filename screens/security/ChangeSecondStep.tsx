import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { SecondStepFields } from '../auth/SecondStepFields';
import { StepScreen } from '../auth/StepScreen';
import { CurrentPasswordField } from './CurrentPasswordField';

export function ChangeSecondStep({ route }: ScreenProps<'ChangeSecondStep'>): ReactElement {
  const { availableMethods } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const form = useForm({
    defaultValues: { password: '', method: availableMethods[0] ?? 'authenticator', phone: '' },
  });

  const handleSubmit = useFormSubmit(form, async body => {
    const challenge = await api.post('/account/second-step', { body });
    navigation.navigate('ConfirmSecondStep', { challenge });
  });

  return (
    <StepScreen
      title={t('security.secondStep.title')}
      form={form}
      submitTitle={t('common.continue')}
      onSubmit={handleSubmit}
    >
      <AppText>{t('security.secondStep.message')}</AppText>
      <CurrentPasswordField />
      <SecondStepFields methods={availableMethods} />
    </StepScreen>
  );
}
