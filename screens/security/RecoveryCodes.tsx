import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { StepScreen } from '../auth/StepScreen';
import { CurrentPasswordField } from './CurrentPasswordField';
import { NewRecoveryCodes } from './NewRecoveryCodes';

export function RecoveryCodes(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const form = useForm({ defaultValues: { password: '' } });
  const [codes, setCodes] = useState<string[] | null>(null);

  const handleSubmit = useFormSubmit(form, async body => {
    setCodes((await api.post('/account/recovery-codes', { body })).codes);
  });

  if (codes) {
    return <NewRecoveryCodes codes={codes} onSaved={navigation.goBack} />;
  }
  return (
    <StepScreen
      title={t('security.recovery.title')}
      form={form}
      submitTitle={t('security.recovery.create')}
      onSubmit={handleSubmit}
    >
      <AppText>{t('security.recovery.message')}</AppText>
      <CurrentPasswordField />
      <Notice tone="primary" text={t('security.endsOtherSessions')} />
    </StepScreen>
  );
}
