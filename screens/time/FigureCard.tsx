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
  unit: string;
  status: TimeStatus;
  children: ReactNode;
}

/** The top of a shift's or a piece entry's screen. */
export function FigureCard(props: FigureCardProps): ReactElement {
  const { label, figure, unit, status, children } = props;
  return (
    <Card>
      <View style={[layout.spreadRow, layout.wrappingRow]}>
        <View style={layout.shrink}>
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="headline">
            {figure}
            <AppText variant="label" color="muted">{` ${unit}`}</AppText>
          </AppText>
        </View>
        <TimeStatusBadge status={status} />
      </View>
      {children}
    </Card>
  );
}
