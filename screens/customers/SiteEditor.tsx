import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { blankSite, formatSiteValues, parseSiteValues } from './formValues';
import { SiteFieldset } from './SiteFieldset';

export function SiteEditor({ route }: ScreenProps<'SiteEditor'>): ReactElement {
  const { siteId, customerId = '', rejectedId } = route.params;
  const { t } = useTranslation();
  const site = useRecord('site', siteId);
  const customer = useRecord('customer', site?.customerId ?? customerId);
  const editor = useRecordEditor({
    record: site,
    blankFields: blankSite,
    rejectedId,
    buildCreate: (fields, id) => ({ type: 'createSite', input: { ...fields, id, customerId } }),
    buildUpdate: (changes, id) => ({ type: 'updateSite', input: { ...changes, id } }),
  });
  const form = useForm({ defaultValues: { site: formatSiteValues(editor.initialFields) } });

  return (
    <FormScreen
      title={t(siteId ? 'customers.editor.editSite' : 'customers.editor.newSite')}
      subtitle={customer?.name}
      form={form}
      fieldGroups={{ createSite: 'site', updateSite: 'site' }}
      onSave={values => editor.save(parseSiteValues(values.site))}
    >
      <SiteFieldset />
    </FormScreen>
  );
}
