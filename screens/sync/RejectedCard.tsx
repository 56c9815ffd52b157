import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/Notice';
import type { ErrorBody } from '../../domain/errors';
import { useRequest } from '../../hooks/useRequest';
import { useToggle } from '../../hooks/useToggle';
import { formatErrorBody } from '../../utils/errorText';

interface RejectedCardProps {
  title: string;
  error: ErrorBody | undefined;
  /** What the user entered. */
  children: ReactNode;
  fixTitle: string;
  onFix(): void;
  onDiscard(): void;
}

export function RejectedCard({
  title,
  error,
  children,
  fixTitle,
  onFix,
  onDiscard,
}: RejectedCardProps): ReactElement {
  const { t } = useTranslation();
  const discardSheet = useToggle();
  const choice = useRequest((action: () => void) => action());
  return (
    <Card>
      <AppText variant="rowTitle">{title}</AppText>
      {children}
      <ErrorNotice text={choice.errorText ?? (error && formatErrorBody(error))} />
      <ButtonRow>
        <ActionButton
          title={t('common.discard')}
          variant="secondary"
          isCompact
          onPress={discardSheet.open}
        />
        <ActionButton title={fixTitle} isCompact onPress={() => choice.run(onFix)} />
      </ButtonRow>
      <ConfirmSheet
        title={t('sync.discardTitle')}
        message={t('sync.discardMessage')}
        confirmTitle={t('common.discard')}
        isDestructive
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onConfirm={() => choice.run(onDiscard)}
      />
    </Card>
  );
}
