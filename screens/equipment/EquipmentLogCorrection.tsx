import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { ErrorNotice } from '../../components/Notice';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { Well } from '../../domain/customers/records';
import type { Equipment } from '../../domain/equipment/records';
import { joinDetails } from '../../domain/format';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import type { OutboxEntry } from '../../store/outbox/entries';
import { selectOutboxEntry } from '../../store/outbox/selectors';
import { useRecord } from '../../store/records/hooks';
import { formatErrorBody } from '../../utils/errorText';
import { useWellWithParents } from '../customers/useCustomerRecords';
import { LogFields } from './LogFields';
import { getOutgoingId, isLogMutation, restoreLogValues, type LogMutation } from './logValues';
import { useSaveLog } from './useSaveLog';

interface CorrectionFormProps {
  entry: OutboxEntry & LogMutation;
  well: Well;
  outgoingItem: Equipment | undefined;
  subtitle: string;
}

function CorrectionForm({
  entry,
  well,
  outgoingItem,
  subtitle,
}: CorrectionFormProps): ReactElement {
  const { t } = useTranslation();
  const saveLog = useSaveLog(well.siteId);
  const form = useForm({ defaultValues: restoreLogValues(entry, well.id, outgoingItem) });
  // A new item keeps its ID, so that the later changes that name it are sent again.
  const itemId = entry.type === 'pullEquipment' ? undefined : entry.input.id;
  return (
    <FormScreen
      title={t('equipment.sheet.title')}
      subtitle={subtitle}
      form={form}
      onSave={values => saveLog(values, { itemId, rejectedId: entry.id })}
    >
      <ErrorNotice text={entry.error && formatErrorBody(entry.error)} />
      <LogFields />
    </FormScreen>
  );
}

/** The in/out form, filled in from a change that the server rejected. */
export function EquipmentLogCorrection({
  route,
}: ScreenProps<'EquipmentLogCorrection'>): ReactElement {
  const { t } = useTranslation();
  const currentEntry = useAppSelector(state => selectOutboxEntry(state, route.params.rejectedId));
  // Saving removes the entry from the outbox before the screen has closed.
  const [entry] = useState(currentEntry && isLogMutation(currentEntry) ? currentEntry : undefined);
  const outgoingItem = useRecord('equipment', entry && getOutgoingId(entry));
  const job = useRecord('job', entry?.input.jobId);
  const wellId = entry && 'wellId' in entry.input ? entry.input.wellId : outgoingItem?.wellId;
  const { well, customer } = useWellWithParents(wellId ?? job?.wellId);
  if (!entry || !well) {
    return <UnavailableScreen title={t('equipment.sheet.title')} reason="missing" />;
  }
  return (
    <CorrectionForm
      entry={entry}
      well={well}
      outgoingItem={outgoingItem}
      subtitle={joinDetails(customer?.name, well.name)}
    />
  );
}
