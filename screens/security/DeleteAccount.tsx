import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Form } from '../../components/forms/Form';
import { TextField } from '../../components/forms/TextField';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { getDeletionOutcome } from '../../domain/team/membership';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation } from '../../navigation/routes';
import { useApi, useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQueuedCount, selectRejectedCount } from '../../store/outbox/selectors';
import { useRecord, useRecords } from '../../store/records/hooks';
import { eraseSession } from '../../store/session/actions';
import { showSuccessToast } from '../../utils/toasts';
import { CurrentPasswordField } from './CurrentPasswordField';

interface DeletionFormProps {
  /** `undefined` for a user with no company. */
  companyName: string | undefined;
  closesCompany: boolean;
}

function DeletionForm({ companyName, closesCompany }: DeletionFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const api = useApi();
  const unsentCount = useAppSelector(
    state => selectQueuedCount(state) + selectRejectedCount(state),
  );
  const form = useForm({ defaultValues: { password: '', companyName: '' } });
  const { errors, isSubmitting } = form.formState;

  const handleSubmit = useFormSubmit(form, async body => {
    await api.post('/account/delete', { body });
    await dispatch(eraseSession(null));
    showSuccessToast(t('security.deletion.done'));
  });

  return (
    <Form form={form}>
      <ScreenLayout
        isSingleColumn
        title={t('security.deletion.title')}
        footer={
          <>
            <ErrorNotice text={errors.root?.message} />
            <ActionButton
              title={t(
                closesCompany ? 'security.deletion.submitWithCompany' : 'security.deletion.submit',
              )}
              variant="danger"
              isLoading={isSubmitting}
              onPress={handleSubmit}
            />
          </>
        }
      >
        <AppText>{t('security.deletion.message')}</AppText>
        {companyName !== undefined && (
          <Notice
            tone={closesCompany ? 'error' : 'primary'}
            text={t(
              closesCompany ? 'security.deletion.closesCompany' : 'security.deletion.leavesCompany',
              { companyName },
            )}
          />
        )}
        {unsentCount > 0 && (
          <Notice tone="warning" text={t('security.deletion.unsent', { count: unsentCount })} />
        )}
        {closesCompany && (
          <TextField
            name="companyName"
            label={t('auth.company.name')}
            hint={t('security.deletion.typeName', { companyName })}
            kind="name"
          />
        )}
        <CurrentPasswordField />
      </ScreenLayout>
    </Form>
  );
}

export function DeleteAccount(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const membership = useAppSelector(state => state.session.account?.membership);
  const company = useRecord('company', membership?.companyId);
  const member = useRecord('member', membership?.memberId);
  const members = useRecords('member');
  const outcome = member && getDeletionOutcome(members, member);

  if (outcome !== 'needsAnotherOwner') {
    return <DeletionForm companyName={company?.name} closesCompany={outcome === 'closesCompany'} />;
  }
  return (
    <ScreenLayout title={t('security.deletion.title')}>
      <ListPlaceholder
        icon="people-outline"
        title={t('security.deletion.lastOwnerTitle')}
        message={t('security.deletion.lastOwnerMessage')}
      >
        <ActionButton
          title={t('security.deletion.openTeam')}
          onPress={() => navigation.navigate('Team')}
        />
      </ListPlaceholder>
    </ScreenLayout>
  );
}
