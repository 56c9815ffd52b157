import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { StepScreen } from './StepScreen';

export function ChooseSecondStep({ route }: ScreenProps<'ChooseSecondStep'>): ReactElement {
  const { challengeToken, availableMethods } = route.params.challenge;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const form = useForm({
    defaultValues: { method: availableMethods[0] ?? 'authenticator', phone: '' },
  });
  const method = useWatch({ control: form.control, name: 'method' });

  const handleSubmit = useFormSubmit(form, async values => {
    const challenge = await api.post('/auth/second-step', { body: { challengeToken, ...values } });
    navigation.navigate('EnterCode', { challenge });
  });

  return (
    <StepScreen
      title={t('auth.secondStep.title')}
      subtitle={t('auth.secondStep.subtitle')}
      form={form}
      submitTitle={t('common.continue')}
      onSubmit={handleSubmit}
    >
      <AppText>{t('auth.secondStep.message')}</AppText>
      <SegmentedControl
        options={availableMethods.map(value => ({ value, label: t(`auth.secondStep.${value}`) }))}
        value={method}
        onChange={value => form.setValue('method', value)}
      />
      {method === 'sms' ? (
        <TextField
          name="phone"
          label={t('auth.secondStep.phone')}
          kind="phone"
          autoComplete="tel"
        />
      ) : (
        <Notice
          tone="primary"
          icon="shield-checkmark-outline"
          text={t('auth.secondStep.authenticatorHint')}
        />
      )}
    </StepScreen>
  );
}
