import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/Notice';
import type { ErrorBody } from '../../domain/errors';
import { useRequest } from '../../hooks/useRequest';
import { useToggle } from '../../hooks/useToggle';
import { spacing } from '../../styles/tokens';
import { formatErrorBody } from '../../utils/errorText';

interface RejectedCardProps {
  title: string;
  error: ErrorBody | undefined;
  /** What the user entered. */
  children: ReactNode;
  fixTitle: string;
  onFix(): void;
  onDiscard(): void;
  /** For a change that concerns a job. */
  onOpenJob?(): void;
}

export function RejectedCard({
  title,
  error,
  children,
  fixTitle,
  onFix,
  onDiscard,
  onOpenJob,
}: RejectedCardProps): ReactElement {
  const { t } = useTranslation();
  const discardSheet = useToggle();
  const choice = useRequest((action: () => void) => action());
  return (
    <Card>
      <View style={styles.details}>
        <AppText variant="rowTitle">{title}</AppText>
        {children}
      </View>
      <ErrorNotice text={choice.errorText ?? (error && formatErrorBody(error))} />
      <ButtonRow>
        <ActionButton
          title={t('common.discard')}
          variant="secondary"
          isCompact
          onPress={discardSheet.open}
        />
        {onOpenJob && (
          <ActionButton
            title={t('today.openJob')}
            variant="secondary"
            isCompact
            onPress={onOpenJob}
          />
        )}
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

const styles = StyleSheet.create({ details: { gap: spacing.tiny } });
