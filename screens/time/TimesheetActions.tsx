import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/IconAction';
import { OverflowMenu } from '../../components/MenuSheet';
import { OptionSheet } from '../../components/OptionSheet';
import type { CalendarDate } from '../../domain/calendar';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { formatWeekdayName } from '../../utils/format';
import { useWorkWeek } from './useWorkWeek';

export function TimesheetActions({ weekStart }: { weekStart: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const workWeek = useWorkWeek();
  const weekdaySheet = useToggle();
  const weekdayOptions = Array.from({ length: 7 }, (_item, value) => ({
    value,
    label: formatWeekdayName(value),
  }));
  return (
    <>
      <IconAction
        icon="share-outline"
        label={t('time.export.title')}
        onPress={() => navigation.navigate('TimeExport', { weekStart })}
      />
      <OverflowMenu
        title={t('time.timesheets.title')}
        items={[
          {
            title: t('time.shift.add'),
            icon: 'add-circle-outline',
            onPress: () => navigation.navigate('ShiftEditor', { date: weekStart }),
          },
          {
            title: t('time.rates.title'),
            icon: 'pricetags-outline',
            onPress: () => navigation.navigate('PieceRates'),
          },
          {
            title: t('time.weekStartDay.title'),
            icon: 'calendar-outline',
            confirmation: {
              title: t('time.weekStartDay.changeTitle'),
              message: t('time.weekStartDay.changeMessage'),
              confirmTitle: t('time.weekStartDay.choose'),
            },
            onPress: weekdaySheet.open,
          },
        ]}
      />
      <OptionSheet
        title={t('time.weekStartDay.title')}
        options={weekdayOptions}
        selectedValue={workWeek.weekStartDay}
        isOpen={weekdaySheet.isOpen}
        onClose={weekdaySheet.close}
        onSelect={weekStartDay => submit({ type: 'setWeekStartDay', input: { weekStartDay } })}
      />
    </>
  );
}
