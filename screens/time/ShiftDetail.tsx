import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { DetailText } from '../../components/DetailText';
import { IconAction } from '../../components/IconAction';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { toCalendarDate } from '../../domain/calendar';
import { joinDetails } from '../../domain/format';
import type { Shift, ShiftEdit } from '../../domain/time/records';
import { countShiftMinutes, listShiftFlags } from '../../domain/time/shifts';
import { getShiftStatus } from '../../domain/time/status';
import { buildApproval } from '../../domain/time/week';
import { useNow } from '../../hooks/useNow';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { useCompany, usePermission } from '../../store/session/hooks';
import { layout } from '../../styles/layout';
import { openSiteInMaps } from '../../utils/externalLinks';
import { EditHistory } from './EditHistory';
import { FigureCard } from './FigureCard';
import { formatClockTime, formatDuration, formatShiftTimes, formatWorkDay } from './timeText';

interface ClockEventRowProps {
  label: string;
  text: string;
  lat: number | null;
  lng: number | null;
}

function ClockEventRow({ label, text, lat, lng }: ClockEventRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <DetailText label={label} value={text} />
      </View>
      {lat !== null && (
        <IconAction
          icon="location-outline"
          label={t('time.shift.openMap', { event: label })}
          onPress={() => openSiteInMaps({ address: '', lat, lng })}
        />
      )}
    </View>
  );
}

function ShiftActions({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  return (
    <ButtonRow>
      <ActionButton
        title={t('time.shift.edit')}
        icon="create-outline"
        variant="secondary"
        onPress={() => navigation.navigate('ShiftEditor', { shiftId: shift.id })}
      />
      {!shift.approved && shift.outAt !== null && (
        <ActionButton
          title={t('time.approve')}
          icon="checkmark"
          onPress={() =>
            submit({
              type: 'approveTime',
              input: buildApproval({ shifts: [shift], pieceEntries: [] }),
            })
          }
        />
      )}
    </ButtonRow>
  );
}

export function ShiftDetail({ route }: ScreenProps<'ShiftDetail'>): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const canManage = usePermission('time.manage');
  const now = useNow();
  const shift = useRecord('shift', route.params.shiftId);
  const member = useRecord('member', shift?.memberId);
  const edits = useRecordsBy('shiftEdit', 'shiftId', route.params.shiftId);
  if (!shift) {
    return <UnavailableScreen title={t('time.shift.title')} reason="missing" />;
  }
  const formatTime = (instant: string): string => formatClockTime(instant, shift.inAt, timeZone);

  const describeEdit = (edit: ShiftEdit): string => {
    const after = formatShiftTimes(edit, timeZone, shift.inAt);
    if (edit.previousInAt === null) {
      return t('time.shift.added', { times: after });
    }
    const previousTimes = { inAt: edit.previousInAt, outAt: edit.previousOutAt };
    return t('time.shift.changed', {
      before: formatShiftTimes(previousTimes, timeZone, shift.inAt),
      after,
    });
  };

  return (
    <ScreenLayout
      isSingleColumn
      title={formatWorkDay(toCalendarDate(shift.inAt, timeZone))}
      subtitle={member?.name}
    >
      <FigureCard
        label={t('time.shift.length')}
        figure={formatDuration(countShiftMinutes(shift, now))}
        unit={t('time.hourUnit')}
        status={getShiftStatus(shift, now)}
      >
        <ClockEventRow
          label={t('time.shift.clockedIn')}
          text={joinDetails(formatTime(shift.inAt), t(`time.sources.${shift.source}`))}
          lat={shift.inLat}
          lng={shift.inLng}
        />
        <ClockEventRow
          label={t('time.shift.clockedOut')}
          text={shift.outAt ? formatTime(shift.outAt) : t('time.shift.stillOpen')}
          lat={shift.outLat}
          lng={shift.outLng}
        />
      </FigureCard>
      {listShiftFlags(shift, now).map(flag => (
        <Notice
          key={flag}
          tone={shift.approved ? 'neutral' : 'warning'}
          text={t(`time.flagDetails.${flag}`, {
            time: shift.otherOutAt && formatTime(shift.otherOutAt),
          })}
        />
      ))}
      {canManage && <ShiftActions shift={shift} />}
      <EditHistory edits={edits} describeEdit={describeEdit} />
    </ScreenLayout>
  );
}
