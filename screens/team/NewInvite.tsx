import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { Role } from '../../domain/permissions';
import { inviteLifetimeDays } from '../../domain/team/membership';
import { calculateSeatUsage } from '../../domain/team/seats';
import { useApi, useAppDispatch } from '../../store/hooks';
import { useRecords } from '../../store/records/hooks';
import { useCompany, usePermission } from '../../store/session/hooks';
import { syncRequested } from '../../store/sync/slice';
import { showSuccessToast } from '../../utils/toasts';
import { useOpenWebAccount } from '../settings/useOpenWebAccount';
import { RoleOptions } from './RoleOptions';

interface InviteValues {
  email: string;
  role: Role;
}

export function NewInvite(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const api = useApi();
  const canEdit = usePermission('team.edit');
  const openWebAccount = useOpenWebAccount();
  const { plan } = useCompany();
  const { usedCount } = calculateSeatUsage(useRecords('member'), useRecords('invite'), new Date());
  const form = useForm<InviteValues>({ defaultValues: { email: '', role: 'tech' } });
  const role = useWatch({ control: form.control, name: 'role' });

  async function handleSave(body: InviteValues): Promise<void> {
    const { email } = await api.post('/invites', { body });
    showSuccessToast(t('team.invite.sent', { email }));
    dispatch(syncRequested());
  }

  if (!canEdit) {
    return <UnavailableScreen title={t('team.invite.title')} reason="forbidden" />;
  }
  return (
    <FormScreen
      title={t('team.invite.title')}
      form={form}
      submitTitle={t('team.invite.send')}
      onSave={handleSave}
    >
      {usedCount >= plan.seats && (
        <Notice
          tone="warning"
          text={t('team.seats.fullHint')}
          trailingText={t('team.seats.add')}
          onPress={openWebAccount}
        />
      )}
      <TextField
        name="email"
        label={t('auth.email')}
        hint={t('team.invite.emailHint', { dayCount: inviteLifetimeDays })}
        kind="email"
      />
      <FieldFrame label={t('team.role')}>
        <RoleOptions value={role} onChange={value => form.setValue('role', value)} />
      </FieldFrame>
    </FormScreen>
  );
}
