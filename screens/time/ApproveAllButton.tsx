import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import {
  buildApproval,
  listFlaggedShifts,
  selectRoutineTime,
  type MemberWeek,
} from '../../domain/time/week';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToggle } from '../../hooks/useToggle';
import { showSuccessToast } from '../../utils/toasts';
import { formatTimeCount } from './timeText';

/** Approves the closed, unflagged time of `weeks`. Renders nothing when there is none. */
export function ApproveAllButton({
  weeks,
  now,
}: {
  weeks: MemberWeek[];
  now: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const submit = useSubmitMutations();
  const confirmSheet = useToggle();
  const approval = buildApproval(selectRoutineTime(weeks, now));
  const flaggedCount = weeks.flatMap(week => listFlaggedShifts(week, now)).length;
  const time = formatTimeCount(approval.shifts.length, approval.pieceEntries.length);

  function handleConfirm(): void {
    if (submit({ type: 'approveTime', input: approval })) {
      showSuccessToast(t('time.timesheets.approvedToast', { time }));
    }
  }

  if (approval.shifts.length + approval.pieceEntries.length === 0) {
    return null;
  }
  return (
    <>
      <ActionButton
        title={t(
          flaggedCount > 0 ? 'time.timesheets.approveUnflagged' : 'time.timesheets.approveAll',
        )}
        icon="checkmark-done"
        isCompact
        onPress={confirmSheet.open}
      />
      <ConfirmSheet
        title={t('time.timesheets.approveTitle', { time })}
        message={
          flaggedCount > 0
            ? t('time.timesheets.flaggedRemain', { count: flaggedCount })
            : t('time.timesheets.approveMessage')
        }
        confirmTitle={t('time.approve')}
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        onConfirm={handleConfirm}
      />
    </>
  );
}
