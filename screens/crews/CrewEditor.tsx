import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { OverflowMenu } from '../../components/MenuSheet';
import { crewColors, type Crew, type CrewFields } from '../../domain/crews/records';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { trimValues } from '../../utils/formValues';
import { ColorField } from './ColorField';
import { useCrews } from './useCrews';

function findUnusedColor(crews: Crew[]): string {
  const usedColors = crews.filter(crew => !crew.archived).map(crew => crew.color);
  return Object.values(crewColors).find(color => !usedColors.includes(color)) ?? crewColors.blue;
}

export function CrewEditor({ route }: ScreenProps<'CrewEditor'>): ReactElement {
  const { crewId, rejectedId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const crews = useCrews();
  const editor = useRecordEditor<CrewFields>({
    record: useRecord('crew', crewId),
    blankFields: {
      name: t('crews.editor.defaultName', { number: crews.length + 1 }),
      color: findUnusedColor(crews),
    },
    rejectedId,
    buildCreate: (fields, id) => ({ type: 'createCrew', input: { ...fields, id } }),
    buildUpdate: (changes, id) => ({ type: 'updateCrew', input: { ...changes, id } }),
  });
  const { name, color } = editor.initialFields;
  const form = useForm({ defaultValues: { name, color } });

  function handleArchive(): void {
    if (submit({ type: 'archiveCrew', input: { id: editor.recordId } })) {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={t(crewId ? 'crews.editor.editTitle' : 'crews.editor.newTitle')}
      actions={
        <OverflowMenu
          title={name}
          items={[
            crewId !== undefined && {
              title: t('crews.editor.archive'),
              icon: 'archive-outline',
              isDestructive: true,
              confirmation: {
                title: t('crews.editor.archiveTitle', { name }),
                message: t('crews.editor.archiveMessage'),
              },
              onPress: handleArchive,
            },
          ]}
        />
      }
      form={form}
      onSave={values => editor.save(trimValues(values))}
    >
      <TextField name="name" label={t('crews.editor.name')} selectTextOnFocus />
      <ColorField name="color" label={t('crews.editor.color')} />
    </FormScreen>
  );
}
