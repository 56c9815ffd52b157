import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { TextField } from '../../components/forms/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useApi, useAppDispatch, useAppSelector } from '../../store/hooks';
import { replaceAccount, signOut } from '../../store/session/actions';
import { getErrorBody } from '../../utils/errorText';
import { getDeviceTimeZone, TimeZoneField } from '../setup/TimeZoneField';
import { StepScreen } from './StepScreen';

export function CreateCompany(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const api = useApi();
  const email = useAppSelector(state => state.session.account?.email);
  const form = useForm({ defaultValues: { name: '', timeZone: getDeviceTimeZone() } });

  const handleSubmit = useFormSubmit(form, async body => {
    const account = await api.post('/company', { body }).catch(error => {
      // An earlier attempt created the company, but its response was lost.
      if (getErrorBody(error)?.code === 'already_in_company') {
        return api.get('/account', {});
      }
      throw error;
    });
    await dispatch(replaceAccount(account));
  });

  return (
    <StepScreen
      icon="business-outline"
      title={t('auth.company.title')}
      subtitle={t('auth.company.signedInAs', { email })}
      form={form}
      submitTitle={t('auth.company.create')}
      onSubmit={handleSubmit}
    >
      <TextField name="name" label={t('auth.company.name')} kind="name" />
      <TimeZoneField />
      <ActionButton title={t('auth.signOut')} variant="plain" onPress={() => dispatch(signOut())} />
    </StepScreen>
  );
}
