import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptySectionText } from '../../components/EmptySectionText';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { IconAction } from '../../components/IconAction';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { Section } from '../../components/Section';
import { joinDetails } from '../../domain/format';
import { canDeleteAttachment } from '../../domain/jobs/attachmentRules';
import type { JobNote } from '../../domain/jobs/records';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToggle } from '../../hooks/useToggle';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { useActor, usePermission } from '../../store/session/hooks';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { sortNewestFirst } from '../../utils/sorting';

function NoteRow({ note }: { note: JobNote }): ReactElement {
  const { t } = useTranslation();
  const { formatDayOfInstant } = useDateFormat();
  const submit = useSubmitMutations();
  const author = useRecord('member', note.memberId);
  const canDelete = canDeleteAttachment(note, useActor());
  const deleteSheet = useToggle();
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <AppText selectable>{note.text}</AppText>
        <View style={layout.wrappingRow}>
          <AppText variant="secondary">
            {joinDetails(author?.name, formatDayOfInstant(note.createdAt))}
          </AppText>
          <RecordSyncBadge type="jobNote" id={note.id} />
        </View>
      </View>
      {canDelete && (
        <IconAction
          icon="trash-outline"
          variant="plain"
          color="muted"
          label={t('jobs.notes.remove')}
          onPress={deleteSheet.open}
        />
      )}
      <ConfirmSheet
        title={t('jobs.notes.removeTitle')}
        message={t('jobs.removeMessage')}
        confirmTitle={t('common.remove')}
        isDestructive
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        onConfirm={() => submit({ type: 'deleteJobNote', input: { id: note.id } })}
      />
    </View>
  );
}

export function JobNotesSection({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const canEdit = usePermission('jobs.edit');
  const notes = sortNewestFirst(useRecordsBy('jobNote', 'jobId', jobId), note => note.createdAt);
  const noteSheet = useToggle();
  const form = useForm({ defaultValues: { text: '' } });

  function handleSave({ text }: { text: string }): void {
    const input = { id: generateId(), jobId, text: text.trim() };
    dispatch(submitMutations([{ type: 'addJobNote', input }]));
  }

  return (
    <Section
      title={t('jobs.notes.title')}
      note={canEdit ? t('jobs.notes.add') : undefined}
      onNotePress={noteSheet.open}
    >
      {notes.length === 0 ? (
        <EmptySectionText text={t('jobs.notes.empty')} />
      ) : (
        <RowGroup>
          {notes.map(note => (
            <NoteRow key={note.id} note={note} />
          ))}
        </RowGroup>
      )}
      <FormSheet
        title={t('jobs.notes.add')}
        form={form}
        isOpen={noteSheet.isOpen}
        onClose={noteSheet.close}
        onSave={handleSave}
      >
        <TextField name="text" label={t('jobs.notes.field')} kind="multiline" autoFocus />
      </FormSheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.medium },
});
