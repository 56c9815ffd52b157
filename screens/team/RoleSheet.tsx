import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import { ErrorNotice } from '../../components/Notice';
import type { Member } from '../../domain/company/records';
import type { Role } from '../../domain/permissions';
import { useRequest } from '../../hooks/useRequest';
import { useApi, useAppDispatch } from '../../store/hooks';
import { syncRequested } from '../../store/sync/slice';
import { RoleOptions } from './RoleOptions';

export function RoleSheet({
  member,
  isOpen,
  onClose,
}: SheetProps & { member: Member }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const api = useApi();
  const [chosenRole, setChosenRole] = useState<Role | null>(null);
  const role = chosenRole ?? member.role;
  const saving = useRequest(async () => {
    await api.put('/members/{id}/role', { path: { id: member.id }, body: { role } });
    onClose();
  });

  // Syncing waits for the sheet to close: owners who demote themselves lose this screen.
  function handleHidden(): void {
    setChosenRole(null);
    saving.clearError();
    dispatch(syncRequested());
  }

  return (
    <ModalSheet
      title={t('team.member.roleOf', { name: member.name })}
      isOpen={isOpen}
      onClose={onClose}
      onHidden={handleHidden}
      footer={
        <>
          <ErrorNotice text={saving.errorText} />
          <ActionButton
            title={t('team.member.changeRole')}
            isDisabled={role === member.role}
            isLoading={saving.isPending}
            onPress={saving.run}
          />
        </>
      }
    >
      <RoleOptions value={role} onChange={setChosenRole} />
    </ModalSheet>
  );
}
