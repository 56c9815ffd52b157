import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { blankWell } from '../../domain/customers/wellRules';
import { customerText } from '../../i18n/customerText';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecord } from '../../store/records/hooks';
import { formatWellValues, parseWellValues, type WellValues } from '../customers/formValues';
import { useSiteWells } from '../customers/useCustomerRecords';
import { WellFieldset } from '../customers/WellFieldset';

/** Adds a well at the job's site and makes it the job's well. */
export function NewJobWell({ route }: ScreenProps<'NewJobWell'>): ReactElement {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const site = useRecord('site', useRecord('job', jobId)?.siteId);
  const name = useSiteWells(site?.id ?? '').length === 0 ? customerText.defaultWellName : '';
  const form = useForm({ defaultValues: { well: formatWellValues({ ...blankWell, name }) } });

  if (!site) {
    return <UnavailableScreen title={t('jobs.job')} reason="missing" />;
  }

  const handleSave = ({ well }: { well: WellValues }): void => {
    const wellId = generateId();
    dispatch(
      submitMutations([
        { type: 'createWell', input: { ...parseWellValues(well), id: wellId, siteId: site.id } },
        { type: 'updateJob', input: { id: jobId, wellId } },
      ]),
    );
  };

  return (
    <FormScreen
      title={t('customers.editor.newWell')}
      subtitle={site.address}
      form={form}
      fieldGroups={{ createWell: 'well' }}
      onSave={handleSave}
    >
      <WellFieldset />
    </FormScreen>
  );
}
