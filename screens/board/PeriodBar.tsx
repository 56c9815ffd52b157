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
  /** The period that the arrows move by. */
  shiftedPeriod: BoardView;
  onViewChange(view: BoardView): void;
  onShift(direction: 1 | -1): void;
}

export function PeriodBar({
  view,
  shiftedPeriod,
  onViewChange,
  onShift,
}: PeriodBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconAction
        icon="chevron-back"
        variant="plain"
        label={t(`board.previous.${shiftedPeriod}`)}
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
        label={t(`board.next.${shiftedPeriod}`)}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.small },
});
