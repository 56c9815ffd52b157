import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { IconAction } from '../../components/IconAction';
import { addDays } from '../../domain/calendar';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToggle } from '../../hooks/useToggle';
import { spacing } from '../../styles/tokens';
import type { WeekSelection } from './useWorkWeek';

export function WeekBar({ weekStart, currentWeekStart, selectDate }: WeekSelection): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const dateSheet = useToggle();
  const titlesByWeekStart = {
    [currentWeekStart]: t('time.week.current'),
    [addDays(currentWeekStart, -7)]: t('time.week.last'),
  };
  return (
    <View style={styles.bar}>
      <IconAction
        icon="chevron-back"
        variant="plain"
        label={t('time.week.previous')}
        onPress={() => selectDate(addDays(weekStart, -7))}
      />
      <ActionButton
        title={titlesByWeekStart[weekStart] ?? t('time.week.other', { date: formatDay(weekStart) })}
        icon="calendar-outline"
        variant="plain"
        isCompact
        onPress={dateSheet.open}
      />
      <IconAction
        icon="chevron-forward"
        variant="plain"
        label={t('time.week.next')}
        onPress={() => selectDate(addDays(weekStart, 7))}
      />
      <DateTimeSheet
        title={t('time.week.choose')}
        mode="date"
        value={weekStart}
        isOpen={dateSheet.isOpen}
        onClose={dateSheet.close}
        onSelect={selectDate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.small,
    marginVertical: -spacing.small,
  },
});
