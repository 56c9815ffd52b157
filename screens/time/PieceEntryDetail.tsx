import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { DetailText } from '../../components/DetailText';
import { ScreenLayout } from '../../components/ScreenLayout';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { formatCents, joinDetails } from '../../domain/format';
import { calculateBonusCents } from '../../domain/time/payroll';
import { canEditPieceEntry } from '../../domain/time/pieceRules';
import { getPieceEntryStatus } from '../../domain/time/status';
import { buildApproval } from '../../domain/time/week';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { useActor, usePermission } from '../../store/session/hooks';
import { EditHistory } from './EditHistory';
import { FigureCard } from './FigureCard';
import { formatQuantity, formatRate, formatWorkDay } from './timeText';

export function PieceEntryDetail({ route }: ScreenProps<'PieceEntryDetail'>): ReactElement {
  const { pieceEntryId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const { role } = useActor();
  const canManage = usePermission('time.manage');
  const canReadRates = usePermission('prices.read');
  const entry = useRecord('pieceEntry', pieceEntryId);
  const kind = useRecord('pieceKind', entry?.kindId);
  const member = useRecord('member', entry?.memberId);
  const job = useRecord('job', entry?.jobId);
  const customer = useRecord('customer', job?.customerId);
  const edits = useRecordsBy('pieceEdit', 'pieceEntryId', pieceEntryId);
  if (!entry || !kind) {
    return <UnavailableScreen title={t('time.pieceWork')} reason="missing" />;
  }
  return (
    <ScreenLayout title={kind.name} subtitle={joinDetails(member?.name, formatWorkDay(entry.date))}>
      <FigureCard
        label={t('time.piece.quantity')}
        figure={formatQuantity(entry.qty, kind)}
        status={getPieceEntryStatus(entry)}
      >
        {canReadRates && (
          <>
            <DetailText
              label={t('time.pieceBonus')}
              value={formatCents(calculateBonusCents(entry))}
            />
            <DetailText
              label={t('time.piece.rateLabel')}
              value={formatRate(entry.rateCents, kind)}
            />
          </>
        )}
        <DetailText label={t('time.piece.job')} value={joinDetails(job?.title, customer?.name)} />
      </FigureCard>
      <ButtonRow>
        {canEditPieceEntry(entry, role) && (
          <ActionButton
            title={t('time.piece.edit')}
            icon="create-outline"
            variant="secondary"
            onPress={() => navigation.navigate('PieceEntryEditor', { pieceEntryId })}
          />
        )}
        {canManage && !entry.approved && (
          <ActionButton
            title={t('time.approve')}
            icon="checkmark"
            onPress={() =>
              submit({
                type: 'approveTime',
                input: buildApproval({ shifts: [], pieceEntries: [entry] }),
              })
            }
          />
        )}
      </ButtonRow>
      <EditHistory
        edits={edits}
        describeEdit={({ previousQty, qty }) =>
          t('time.shift.changed', {
            before: formatQuantity(previousQty, kind),
            after: formatQuantity(qty, kind),
          })
        }
      />
    </ScreenLayout>
  );
}
