import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useApi, useAppDispatch } from '../../store/hooks';
import { enterCompany } from '../../store/session/actions';
import { getDeviceTimeZone, TimeZoneField } from '../setup/TimeZoneField';
import { CompanyStep } from './CompanyStep';

export function CreateCompany({ onJoin }: { onJoin(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const api = useApi();
  const form = useForm({ defaultValues: { name: '', timeZone: getDeviceTimeZone() } });

  const handleSubmit = useFormSubmit(form, body =>
    dispatch(enterCompany(api.post('/company', { body }))),
  );

  return (
    <CompanyStep
      icon="business-outline"
      title={t('auth.company.title')}
      form={form}
      submitTitle={t('auth.company.create')}
      onSubmit={handleSubmit}
      switchTitle={t('auth.company.joinInstead')}
      onSwitch={onJoin}
    >
      <TextField name="name" label={t('auth.company.name')} kind="name" />
      <TimeZoneField />
    </CompanyStep>
  );
}
