import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { Section } from '../../components/Section';
import { formatNumber, joinDetails } from '../../domain/format';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppNavigation } from '../../navigation/routes';
import { useRecordsBy } from '../../store/records/hooks';
import { sortNewestFirst } from '../../utils/sorting';
import { formatModelName } from './sizingText';

export function WellSizingSection({ wellId }: { wellId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayOfInstant } = useDateFormat();
  const runs = sortNewestFirst(useRecordsBy('sizingRun', 'wellId', wellId), run => run.createdAt);
  return (
    <Section title={t('sizing.saved.section')}>
      {runs.length === 0 ? (
        <EmptySectionText text={t('sizing.saved.none')} />
      ) : (
        <RowGroup>
          {runs.map(({ id, chosenModel, inputs, tdhFt, createdAt }) => (
            <ListRow
              key={id}
              title={chosenModel ? formatModelName(chosenModel) : t('sizing.saved.noPump')}
              subtitle={joinDetails(
                t('sizing.saved.duty', {
                  flow: formatNumber(inputs.flowGpm),
                  head: formatNumber(tdhFt, 0),
                }),
                formatDayOfInstant(createdAt),
              )}
              leading={<IconTile icon="speedometer-outline" />}
              trailing={<RecordSyncBadge type="sizingRun" id={id} />}
              onPress={() => navigation.navigate('SavedSizing', { runId: id })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
