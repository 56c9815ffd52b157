import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { formatCents, formatNumber, joinDetails } from '../../domain/format';
import { calculateBonusCents } from '../../domain/time/payroll';
import { canEditPieceEntry } from '../../domain/time/pieceRules';
import type { PieceEntry, PieceKind } from '../../domain/time/records';
import { getPieceEntryStatus } from '../../domain/time/status';
import { buildApproval } from '../../domain/time/week';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { useActor, usePermission } from '../../store/session/hooks';
import { JobRow } from '../jobs/JobRow';
import { EditHistory } from './EditHistory';
import { FigureCard } from './FigureCard';
import { formatQuantity, formatWorkDay } from './timeText';

function PieceEntryCard({ entry, kind }: { entry: PieceEntry; kind: PieceKind }): ReactElement {
  const { t } = useTranslation();
  const canReadRates = usePermission('prices.read');
  return (
    <FigureCard
      label={t('time.piece.quantity')}
      figure={formatNumber(entry.qty)}
      unit={kind.unit}
      status={getPieceEntryStatus(entry)}
    >
      {canReadRates && (
        <MetricRow>
          <MetricTile
            label={t('time.pieceBonus')}
            value={formatCents(calculateBonusCents(entry))}
          />
          <MetricTile
            label={t('time.piece.rateLabel')}
            value={formatCents(entry.rateCents)}
            unit={t('time.piece.perUnit', { unit: kind.unit })}
          />
        </MetricRow>
      )}
    </FigureCard>
  );
}

function PieceEntryActions({ entry }: { entry: PieceEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const { role } = useActor();
  const canManage = usePermission('time.manage');
  return (
    <ButtonRow>
      {canEditPieceEntry(entry, role) && (
        <ActionButton
          title={t('time.piece.edit')}
          icon="create-outline"
          variant="secondary"
          onPress={() => navigation.navigate('PieceEntryEditor', { pieceEntryId: entry.id })}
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
  );
}

export function PieceEntryDetail({ route }: ScreenProps<'PieceEntryDetail'>): ReactElement {
  const { pieceEntryId } = route.params;
  const { t } = useTranslation();
  const entry = useRecord('pieceEntry', pieceEntryId);
  const kind = useRecord('pieceKind', entry?.kindId);
  const member = useRecord('member', entry?.memberId);
  const job = useRecord('job', entry?.jobId);
  const edits = useRecordsBy('pieceEdit', 'pieceEntryId', pieceEntryId);
  if (!entry || !kind) {
    return <UnavailableScreen title={t('time.pieceWork')} reason="missing" />;
  }
  return (
    <ScreenLayout title={kind.name} subtitle={joinDetails(member?.name, formatWorkDay(entry.date))}>
      <TwoPane
        first={
          <>
            <PieceEntryCard entry={entry} kind={kind} />
            <PieceEntryActions entry={entry} />
          </>
        }
        second={
          <>
            {job && (
              <Section title={t('time.piece.job')}>
                <RowGroup>
                  <JobRow job={job} />
                </RowGroup>
              </Section>
            )}
            <EditHistory
              edits={edits}
              describeEdit={({ previousQty, qty }) =>
                t('time.shift.changed', {
                  before: formatQuantity(previousQty, kind),
                  after: formatQuantity(qty, kind),
                })
              }
            />
          </>
        }
      />
    </ScreenLayout>
  );
}
