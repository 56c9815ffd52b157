import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../components/MenuSheet';
import { Notice } from '../../components/Notice';
import type { CustomerRecords } from '../../domain/customers/records';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { usePermission } from '../../store/session/hooks';

const typeNames = { customer: 'Customer', site: 'Site', well: 'Well' } as const;

export interface ArchivableProps {
  type: keyof CustomerRecords;
  record: { id: string; archived: boolean };
}

/** The overflow menu of a customer, site or well: edit and archive. */
export function RecordMenu({
  type,
  record,
  name,
  onEdit,
}: ArchivableProps & { name: string; onEdit(): void }): ReactElement {
  const { t } = useTranslation();
  const submit = useSubmitMutations();
  const canEdit = usePermission('customers.edit');
  const canArchive = usePermission('customers.archive') && !record.archived;
  return (
    <OverflowMenu
      title={name}
      items={[
        canEdit && {
          title: t(`customers.editor.edit${typeNames[type]}`),
          icon: 'create-outline',
          onPress: onEdit,
        },
        canArchive && {
          title: t('customers.archive.action'),
          icon: 'archive-outline',
          isDestructive: true,
          confirmation: {
            title: t('customers.archive.title', { name }),
            message: t('customers.archive.message'),
          },
          onPress: () => submit({ type: `archive${typeNames[type]}`, input: { id: record.id } }),
        },
      ]}
    />
  );
}

/** Says that a record is archived, and offers to restore it. */
export function ArchivedNotice({ type, record }: ArchivableProps): ReactElement | null {
  const { t } = useTranslation();
  const submit = useSubmitMutations();
  const canRestore = usePermission('customers.archive');
  if (!record.archived) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon="archive-outline"
      text={t('customers.archive.notice')}
      trailingText={canRestore ? t('customers.archive.restore') : undefined}
      onPress={
        canRestore
          ? () => submit({ type: `restore${typeNames[type]}`, input: { id: record.id } })
          : undefined
      }
    />
  );
}
