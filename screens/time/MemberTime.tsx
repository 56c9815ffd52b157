import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowList } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { IconAction } from '../../components/IconAction';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { CalendarDate } from '../../domain/calendar';
import { summarizeMemberWeek, type MemberWeek } from '../../domain/time/week';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { useActor, usePermission } from '../../store/session/hooks';
import { ApproveAllButton } from './ApproveAllButton';
import { DayChart } from './DayChart';
import { PieceEntryRow } from './PieceEntryRow';
import { ShiftRow } from './ShiftRow';
import { formatWeek } from './timeText';
import { useWeekSelection, useWorkWeek } from './useWorkWeek';
import { WeekCard } from './WeekCard';

const listNames = ['shifts', 'pieceWork'] as const;

function WeekLists({ week, now }: { week: MemberWeek; now: string }): ReactElement {
  const { t } = useTranslation();
  const isOwnWeek = useActor().memberId === week.memberId;
  const [listName, setListName] = useState<(typeof listNames)[number]>('shifts');
  const list =
    listName === 'shifts'
      ? {
          rows: week.shifts.map(shift => <ShiftRow key={shift.id} shift={shift} now={now} />),
          emptyText: t(isOwnWeek ? 'time.myTime.noShifts' : 'time.myTime.noShiftsOfMember'),
        }
      : {
          rows: week.pieceEntries.map(entry => (
            <PieceEntryRow key={entry.id} entry={entry} shows="job" />
          )),
          emptyText: t('time.myTime.noPieceWork'),
        };
  return (
    <>
      <SegmentedControl
        options={listNames.map(value => ({ value, label: t(`time.${value}`) }))}
        value={listName}
        onChange={setListName}
      />
      {list.rows.length > 0 ? (
        <RowList>{list.rows}</RowList>
      ) : (
        <EmptySectionText text={list.emptyText} />
      )}
    </>
  );
}

interface WeekScreenProps {
  title: string;
  memberId: string;
  initialDate?: CalendarDate;
  /** Adds the office's actions. */
  isReview?: boolean;
}

function WeekScreen({ title, memberId, initialDate, isReview }: WeekScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const workWeek = useWorkWeek();
  const selection = useWeekSelection(initialDate);
  const { weekStart } = selection;
  const shifts = useRecordsBy('shift', 'memberId', memberId);
  const pieceEntries = useRecordsBy('pieceEntry', 'memberId', memberId);
  const week = useMemo(
    () => summarizeMemberWeek(memberId, { shifts, pieceEntries }, weekStart, workWeek),
    [memberId, shifts, pieceEntries, weekStart, workWeek],
  );
  return (
    <ScreenLayout
      title={title}
      subtitle={formatWeek(weekStart)}
      body="refresh"
      actions={
        isReview && (
          <IconAction
            icon="add"
            label={t('time.shift.add')}
            onPress={() => navigation.navigate('ShiftEditor', { memberId, date: weekStart })}
          />
        )
      }
    >
      <TwoPane
        first={
          <>
            <WeekCard selection={selection} totals={week}>
              <DayChart days={week.days} />
            </WeekCard>
            {isReview && week.hasOvertimeWithBonus && (
              <Notice tone="warning" text={t('time.myTime.overtimeWithBonus')} />
            )}
            {isReview && <ApproveAllButton weeks={[week]} now={now} />}
          </>
        }
        second={<WeekLists week={week} now={now} />}
      />
    </ScreenLayout>
  );
}

export function MyTime(): ReactElement {
  const { t } = useTranslation();
  return <WeekScreen title={t('time.myTime.title')} memberId={useActor().memberId} />;
}

/** One member's week, as the office reviews it. */
export function MemberTime({ route }: ScreenProps<'MemberTime'>): ReactElement {
  const { t } = useTranslation();
  const canManage = usePermission('time.manage');
  const member = useRecord('member', route.params.memberId);
  if (!canManage || !member) {
    return (
      <UnavailableScreen
        title={t('time.timesheets.title')}
        reason={canManage ? 'missing' : 'forbidden'}
      />
    );
  }
  return (
    <WeekScreen
      title={member.name}
      memberId={member.id}
      initialDate={route.params.weekStart}
      isReview
    />
  );
}
