import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatusBadge } from '../../components/StatusBadge';
import type { FlowTest, FlowTestPhase } from '../../domain/wellTests/records';
import { layout } from '../../styles/layout';
import { usePhaseTimer } from './usePhaseTimer';

interface FlowTestTimerProps {
  test: FlowTest;
  phase: FlowTestPhase;
}

export function TimerBadge({ test, phase }: FlowTestTimerProps): ReactElement {
  return <StatusBadge tone="warning" label={usePhaseTimer(test, phase)} />;
}

export function TimerCard({ test, phase }: FlowTestTimerProps): ReactElement {
  const { t } = useTranslation();
  const timerText = usePhaseTimer(test, phase);
  return (
    <Card>
      <View style={layout.spreadRow}>
        <View style={layout.shrink}>
          <AppText variant="secondary">{t(`wellTests.test.timerCaptions.${phase}`)}</AppText>
          <AppText role="timer" variant="headline" color="primary">
            {timerText}
          </AppText>
        </View>
        <StatusBadge
          tone={phase === 'pumping' ? 'warning' : 'primary'}
          label={t(`wellTests.test.statuses.${phase}`)}
        />
      </View>
    </Card>
  );
}
