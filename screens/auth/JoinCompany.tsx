import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { checkAccessCode, normalizeAccessCode } from '../../domain/auth/accessCode';
import { assertValid } from '../../domain/validation';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ApiSchemas } from '../../services/apiClient';
import { useApi, useAppDispatch, useAppSelector } from '../../store/hooks';
import { enterCompany } from '../../store/session/actions';
import { AccessCodeField } from './AccessCodeField';
import { CompanyStep } from './CompanyStep';

type Invitation = ApiSchemas['Invitation'];

/** The invite that a complete `code` stands for, and before then the one to the user's address. */
function useInvitation(code: string): Invitation | undefined {
  const api = useApi();
  const addressedInvitation = useAppSelector(state => state.session.account?.invitation);
  const [invitationsByCode, setInvitationsByCode] = useState<Record<string, Invitation>>({});
  const isComplete = checkAccessCode(code) === null;

  useEffect(() => {
    if (isComplete) {
      api
        .post('/invites/lookup', { body: { code } })
        .then(invitation => setInvitationsByCode(known => ({ ...known, [code]: invitation })))
        // Joining reports the reason.
        .catch(() => undefined);
    }
  }, [api, code, isComplete]);

  return isComplete ? invitationsByCode[code] : addressedInvitation;
}

interface JoinCompanyProps {
  initialCode: string;
  onCreate(): void;
}

export function JoinCompany({ initialCode, onCreate }: JoinCompanyProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const api = useApi();
  const form = useForm({ defaultValues: { code: initialCode } });
  const invitation = useInvitation(
    normalizeAccessCode(useWatch({ control: form.control, name: 'code' })),
  );

  const handleSubmit = useFormSubmit(form, async body => {
    assertValid({ code: checkAccessCode(body.code) });
    await dispatch(enterCompany(api.post('/invites/accept', { body })));
  });

  return (
    <CompanyStep
      icon="people-outline"
      title={t('auth.join.title')}
      form={form}
      submitTitle={t('auth.join.submit')}
      onSubmit={handleSubmit}
      switchTitle={t('auth.join.createInstead')}
      onSwitch={onCreate}
    >
      <AccessCodeField
        name="code"
        label={t('auth.join.code')}
        hint={t('auth.join.codeHint')}
        returnKeyType="done"
      />
      {invitation && (
        <RowGroup>
          <ListRow
            title={invitation.companyName}
            subtitle={t('auth.join.invitedAs', { role: t(`common.roles.${invitation.role}`) })}
            leading={<IconTile icon="business-outline" />}
          />
        </RowGroup>
      )}
    </CompanyStep>
  );
}
