import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconAction } from '../../components/IconAction';
import { useToggle } from '../../hooks/useToggle';

interface DeleteActionProps {
  title: string;
  message: string;
  onConfirm(): void;
}

export function DeleteAction(props: DeleteActionProps): ReactElement {
  const { t } = useTranslation();
  const { isOpen, open, close } = useToggle();
  const label = t('common.delete');
  return (
    <>
      <IconAction icon="trash-outline" variant="plain" color="error" label={label} onPress={open} />
      <ConfirmSheet {...props} confirmTitle={label} isDestructive isOpen={isOpen} onClose={close} />
    </>
  );
}
