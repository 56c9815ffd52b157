import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetChoice } from '../hooks/useSheetChoice';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ModalSheet, type SheetProps } from './ModalSheet';

export interface Confirmation {
  title: string;
  message: string;
  confirmTitle?: string;
  cancelTitle?: string;
}

interface ConfirmSheetProps extends SheetProps, Confirmation {
  confirmTitle: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { title, message, confirmTitle, cancelTitle, isDestructive, isOpen, onClose, onConfirm } =
    props;
  const { t } = useTranslation();
  const { choose, onHidden } = useSheetChoice(onClose);
  return (
    <ModalSheet title={title} isOpen={isOpen} onClose={onClose} onHidden={onHidden}>
      <AppText color="muted">{message}</AppText>
      <ActionButton
        title={confirmTitle}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => choose(onConfirm)}
      />
      <ActionButton
        title={cancelTitle ?? t('common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </ModalSheet>
  );
}
