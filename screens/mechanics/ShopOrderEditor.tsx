import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import type { Option } from '../../components/OptionSheet';
import { joinDetails } from '../../domain/format';
import type { ShopOrderFields } from '../../domain/mechanics/records';
import { parseNumberInput } from '../../domain/numberInput';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectOpenJobs } from '../../store/jobs/statusSelectors';
import { useRecord } from '../../store/records/hooks';
import { getRecord } from '../../store/records/queries';
import { formatNumberInput } from '../../utils/format';
import { trimValues } from '../../utils/formValues';
import { sortNewestFirst } from '../../utils/sorting';
import { OrderItemFields } from './OrderItemFields';
import { ShopForm } from './ShopForm';
import { useTruckOptions } from './useTrucks';

/** The open jobs, and the job `selectedId` even when it is finished. */
function useJobOptions(selectedId: string | null): Option<string | null>[] {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const tables = useAppSelector(state => state.replica.tables);
  const selectedJob = useRecord('job', selectedId);
  const otherJobs = useAppSelector(selectOpenJobs).filter(job => job.id !== selectedId);
  const jobs = [
    ...(selectedJob ? [selectedJob] : []),
    ...sortNewestFirst(otherJobs, job => job.createdAt),
  ];
  return [
    { value: null, label: t('mechanics.orders.noJob') },
    ...jobs.map(job => ({
      value: job.id,
      label: job.title,
      detail: joinDetails(
        getRecord(tables, 'customer', job.customerId)?.name,
        job.date && formatDay(job.date),
      ),
    })),
  ];
}

export function ShopOrderEditor({ route }: ScreenProps<'ShopOrderEditor'>): ReactElement {
  const { orderId, rejectedId } = route.params;
  const { t } = useTranslation();
  const order = useRecord('shopOrder', orderId);
  const editor = useRecordEditor<ShopOrderFields>({
    record: order,
    blankFields: {
      supplier: '',
      items: [{ desc: '', qty: 1 }],
      truckId: route.params.truckId ?? null,
      jobId: route.params.jobId ?? null,
      note: '',
    },
    rejectedId,
    buildCreate: (fields, id) => ({ type: 'requestParts', input: { ...fields, id } }),
    buildUpdate: (changes, id) => ({ type: 'updateShopOrder', input: { ...changes, id } }),
  });
  const { supplier, items, truckId, jobId, note } = editor.initialFields;
  const defaultValues = {
    supplier,
    truckId,
    jobId,
    note,
    items: items.map(({ desc, qty }) => ({ desc, qty: formatNumberInput(qty) })),
  };
  const form = useForm({ defaultValues });
  const truckOptions = useTruckOptions(truckId);
  const jobOptions = useJobOptions(jobId);

  function handleSave(values: typeof defaultValues): void {
    const enteredItems = values.items.map(({ desc, qty }) => ({
      desc: desc.trim(),
      qty: parseNumberInput(qty) ?? NaN,
    }));
    // The editor compares by reference, and an unchanged array must not undo a teammate's edit.
    const isUnchanged =
      enteredItems.length === items.length &&
      enteredItems.every((item, index) => shallowEqual(item, items[index]));
    editor.save({ ...trimValues(values), items: isUnchanged ? items : enteredItems });
  }

  return (
    <ShopForm
      title={t(orderId ? 'mechanics.orders.edit' : 'mechanics.orders.request')}
      isMissing={orderId !== undefined && !order}
      form={form}
      submitTitle={orderId ? undefined : t('mechanics.orders.send')}
      onSave={handleSave}
    >
      <OrderItemFields />
      <TextField
        name="supplier"
        label={t('mechanics.orders.supplier')}
        hint={t('mechanics.orders.supplierHint')}
        kind="name"
      />
      <SelectField name="truckId" label={t('mechanics.truck')} options={truckOptions} />
      <SelectField name="jobId" label={t('jobs.job')} options={jobOptions} />
      <TextField name="note" label={t('mechanics.orders.note')} kind="multiline" />
    </ShopForm>
  );
}
