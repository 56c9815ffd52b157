import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { TimeStatus } from '../../domain/time/status';
import { layout } from '../../styles/layout';
import { TimeStatusBadge } from './TimeStatus';

interface FigureCardProps {
  label: string;
  figure: string;
  status: TimeStatus;
  children: ReactNode;
}

/** The top of a shift's or a piece entry's screen. */
export function FigureCard({ label, figure, status, children }: FigureCardProps): ReactElement {
  return (
    <Card>
      <View style={layout.spreadRow}>
        <View style={layout.fill}>
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="headline">{figure}</AppText>
        </View>
        <TimeStatusBadge status={status} />
      </View>
      {children}
    </Card>
  );
}
