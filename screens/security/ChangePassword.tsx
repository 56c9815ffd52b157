import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { Notice } from '../../components/Notice';
import { useApi } from '../../store/hooks';
import { showSuccessToast } from '../../utils/toasts';
import { NewPasswordField } from '../auth/NewPasswordField';
import { CurrentPasswordField } from './CurrentPasswordField';

export function ChangePassword(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const form = useForm({ defaultValues: { password: '', newPassword: '' } });
  return (
    <FormScreen
      title={t('security.password.title')}
      form={form}
      onSave={async body => {
        await api.post('/account/password', { body });
        showSuccessToast(t('security.password.changed'));
      }}
    >
      <CurrentPasswordField />
      <NewPasswordField />
      <Notice tone="primary" text={t('security.endsOtherSessions')} />
    </FormScreen>
  );
}
