import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { formatCents, joinDetails } from '../../domain/format';
import { calculateBonusCents } from '../../domain/time/payroll';
import type { PieceEntry } from '../../domain/time/records';
import { getPieceEntryStatus } from '../../domain/time/status';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { FigureWithStatus } from './TimeStatus';
import { formatQuantity } from './timeText';

interface PieceEntryRowProps {
  entry: PieceEntry;
  /** A job's list names the member, and a member's list names the job. */
  shows: 'member' | 'job';
}

export function PieceEntryRow({ entry, shows }: PieceEntryRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatDay } = useDateFormat();
  const canReadRates = usePermission('prices.read');
  const kind = useRecord('pieceKind', entry.kindId);
  const job = useRecord('job', entry.jobId);
  const member = useRecord('member', entry.memberId);
  const quantity = formatQuantity(entry.qty, kind);
  return (
    <ListRow
      title={kind?.name ?? quantity}
      subtitle={joinDetails(
        canReadRates && quantity,
        formatDay(entry.date),
        shows === 'job' ? job?.title : member?.name,
      )}
      trailing={
        <FigureWithStatus
          figure={canReadRates ? formatCents(calculateBonusCents(entry)) : quantity}
          status={getPieceEntryStatus(entry)}
        >
          <RecordSyncBadge type="pieceEntry" id={entry.id} />
        </FigureWithStatus>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('PieceEntryDetail', { pieceEntryId: entry.id })}
    />
  );
}
