import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { contactMethods, type HomeownerContact } from '../../domain/homeowners/records';
import type { ScreenProps } from '../../navigation/routes';
import { useApi, useAppDispatch } from '../../store/hooks';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { syncRequested } from '../../store/sync/slice';
import { formatWrappableEmail } from '../../utils/emailText';
import { showSuccessToast } from '../../utils/toasts';
import { formatRecipient } from './formatRecipient';

export function HomeownerInvite({ route }: ScreenProps<'HomeownerInvite'>): ReactElement {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useAppDispatch();
  const customer = useRecord('customer', customerId);
  const [link] = useRecordsBy('homeownerLink', 'customerId', customerId);

  function getDefaultContact(method: HomeownerContact['method']): HomeownerContact {
    const recipientOnFile = (method === 'email' ? customer?.email : customer?.phone) ?? '';
    return { method, recipient: link?.method === method ? formatRecipient(link) : recipientOnFile };
  }

  const form = useForm({
    defaultValues: getDefaultContact(link?.method ?? (customer?.email ? 'email' : 'text')),
  });
  const [method, recipient] = useWatch({ control: form.control, name: ['method', 'recipient'] });

  async function handleSave(body: HomeownerContact): Promise<void> {
    const path = { id: customerId };
    const savedLink = await api.put('/customers/{id}/homeowner-link', { path, body });
    showSuccessToast(t('homeowners.invite.sent', { recipient: formatRecipient(savedLink) }));
    dispatch(syncRequested());
  }

  return (
    <FormScreen
      title={t('homeowners.invite.title')}
      subtitle={customer?.name}
      form={form}
      submitTitle={t('homeowners.invite.send')}
      onSave={handleSave}
    >
      <SegmentedControl
        options={contactMethods.map(value => ({
          value,
          label: t(`homeowners.invite.methods.${value}`),
        }))}
        value={method}
        onChange={value => form.reset(getDefaultContact(value))}
      />
      <TextField
        name="recipient"
        label={t(`homeowners.invite.labels.${method}`)}
        hint={t('homeowners.invite.hint')}
        kind={method === 'email' ? 'email' : 'phone'}
      />
      {link?.linkedAt && recipient !== formatRecipient(link) && (
        <Notice
          tone="warning"
          text={t('homeowners.invite.replacesLink', {
            recipient: formatWrappableEmail(formatRecipient(link)),
          })}
        />
      )}
      <AppText color="muted">{t('homeowners.invite.visibility')}</AppText>
    </FormScreen>
  );
}
