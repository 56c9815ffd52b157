import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from './MenuSheet';

interface DeleteMenuProps {
  title: string;
  /** Such as "Delete reading". The confirmation asks it as a question. */
  actionTitle: string;
  message: string;
  onDelete(): void;
}

/** The "…" menu of an editor whose only further action deletes its record. */
export function DeleteMenu({
  title,
  actionTitle,
  message,
  onDelete,
}: DeleteMenuProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = {
    title: t('common.question', { action: actionTitle }),
    message,
    confirmTitle: t('common.delete'),
  };
  return (
    <OverflowMenu
      title={title}
      items={[
        {
          title: actionTitle,
          icon: 'trash-outline',
          isDestructive: true,
          confirmation,
          onPress: onDelete,
        },
      ]}
    />
  );
}
