import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '../../components/IconAction';
import { SegmentedControl } from '../../components/SegmentedControl';
import { boardViews, type BoardView } from '../../domain/crews/boardPeriod';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

interface PeriodBarProps {
  view: BoardView;
  onViewChange(view: BoardView): void;
  onShift(direction: 1 | -1): void;
}

export function PeriodBar({ view, onViewChange, onShift }: PeriodBarProps): ReactElement {
  const { t } = useTranslation();
  const isMonth = view === 'month';
  return (
    <View style={styles.bar}>
      <IconAction
        icon="chevron-back"
        variant="plain"
        label={t(isMonth ? 'board.previousMonth' : 'board.previousWeek')}
        onPress={() => onShift(-1)}
      />
      <View style={layout.fill}>
        <SegmentedControl
          options={boardViews.map(value => ({ value, label: t(`board.views.${value}`) }))}
          value={view}
          onChange={onViewChange}
        />
      </View>
      <IconAction
        icon="chevron-forward"
        variant="plain"
        label={t(isMonth ? 'board.nextMonth' : 'board.nextWeek')}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.small },
});
