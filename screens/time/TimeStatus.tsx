import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/StatusBadge';
import type { TimeStatus } from '../../domain/time/status';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing, type Tone } from '../../styles/tokens';

const tonesByStatus: Record<TimeStatus, Tone> = {
  open: 'primary',
  flagged: 'error',
  edited: 'warning',
  waiting: 'neutral',
  approved: 'success',
};

export function TimeStatusBadge({ status }: { status: TimeStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge label={t(`time.status.${status}`)} tone={tonesByStatus[status]} />;
}

interface FigureWithStatusProps {
  figure: string;
  status: TimeStatus | null;
  children?: ReactNode;
}

/** The end of a row: hours or an amount above its badges, or beside them at large text. */
export function FigureWithStatus({
  figure,
  status,
  children,
}: FigureWithStatusProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  return (
    <View style={isLargeText ? styles.row : styles.column}>
      <AppText variant="amount">{figure}</AppText>
      {status && <TimeStatusBadge status={status} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.small,
  },
  column: { alignItems: 'flex-end', gap: spacing.tiny / 2 },
});
