import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { blankWell } from '../../domain/customers/wellRules';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { formatWellValues, parseWellValues } from './formValues';
import { WellFieldset } from './WellFieldset';

export function WellEditor({ route }: ScreenProps<'WellEditor'>): ReactElement {
  const { wellId, siteId = '', rejectedId } = route.params;
  const { t } = useTranslation();
  const well = useRecord('well', wellId);
  const site = useRecord('site', well?.siteId ?? siteId);
  const editor = useRecordEditor({
    record: well,
    blankFields: blankWell,
    rejectedId,
    buildCreate: (fields, id) => ({ type: 'createWell', input: { ...fields, id, siteId } }),
    buildUpdate: (changes, id) => ({ type: 'updateWell', input: { ...changes, id } }),
  });
  const form = useForm({ defaultValues: { well: formatWellValues(editor.initialFields) } });

  return (
    <FormScreen
      title={t(wellId ? 'customers.editor.editWell' : 'customers.editor.newWell')}
      subtitle={site?.address}
      form={form}
      fieldGroups={{ createWell: 'well', updateWell: 'well' }}
      onSave={values => editor.save(parseWellValues(values.well))}
    >
      <WellFieldset />
    </FormScreen>
  );
}
