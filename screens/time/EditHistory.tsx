import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { joinDetails } from '../../domain/format';
import type { TimeEdit } from '../../domain/time/records';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRecord } from '../../store/records/hooks';
import { spacing } from '../../styles/tokens';
import { sortNewestFirst } from '../../utils/sorting';

function EditRow({ edit, description }: { edit: TimeEdit; description: string }): ReactElement {
  const { formatDayOfInstant } = useDateFormat();
  const author = useRecord('member', edit.authorId);
  return (
    <View style={styles.row}>
      <AppText variant="rowTitle" selectable>
        {edit.note}
      </AppText>
      <AppText>{description}</AppText>
      <AppText variant="secondary">
        {joinDetails(author?.name, formatDayOfInstant(edit.editedAt))}
      </AppText>
    </View>
  );
}

interface EditHistoryProps<Edit> {
  edits: Edit[];
  describeEdit(edit: Edit): string;
}

export function EditHistory<Edit extends TimeEdit>({
  edits,
  describeEdit,
}: EditHistoryProps<Edit>): ReactElement | null {
  const { t } = useTranslation();
  if (edits.length === 0) {
    return null;
  }
  return (
    <Section title={t('time.history')}>
      <RowGroup>
        {sortNewestFirst(edits, edit => edit.editedAt).map(edit => (
          <EditRow key={edit.id} edit={edit} description={describeEdit(edit)} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: spacing.medium } });
