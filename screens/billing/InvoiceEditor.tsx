import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { listJobLines } from '../../domain/billing/invoiceRules';
import type { InvoiceFields, Quote } from '../../domain/billing/records';
import { addDays } from '../../domain/calendar';
import { calculateTotals } from '../../domain/money';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useBillingSettings, useNextInvoiceId, useTaxRate } from '../../store/billing/hooks';
import { useAppDispatch } from '../../store/hooks';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { runRuleSteps } from '../../store/records/queries';
import { trimValues } from '../../utils/formValues';
import { CustomerField } from './CustomerField';
import { DocumentFormScreen } from './DocumentFormScreen';
import { InvoiceDateFields } from './InvoiceDateFields';
import { LinesField, reuseUnchangedLines } from './LinesField';
import { SiteField } from './SiteFields';

type EditorFields = InvoiceFields & { customerId: string };

function pickEditorFields(fields: EditorFields): EditorFields {
  const { customerId, siteId, issueDate, dueDate, lines, notes, terms } = fields;
  return { customerId, siteId, issueDate, dueDate, lines, notes, terms };
}

function useBlankInvoice(
  jobId: string,
  customerId: string,
  quote: Quote | undefined,
): EditorFields {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { defaultDueDays } = useBillingSettings();
  const job = useRecord('job', jobId);
  const [lines] = useState(() =>
    dispatch((_dispatch, getState) => runRuleSteps(getState().replica.tables, listJobLines(jobId))),
  );
  return {
    customerId: job?.customerId ?? customerId,
    siteId: job?.siteId ?? '',
    issueDate: today,
    dueDate: addDays(today, defaultDueDays),
    lines,
    notes: '',
    terms: quote?.terms ?? '',
  };
}

export function InvoiceEditor({ route }: ScreenProps<'InvoiceEditor'>): ReactElement {
  const { invoiceId, jobId = '', rejectedId } = route.params;
  const navigation = useAppNavigation();
  const invoice = useRecord('invoice', invoiceId);
  const [quote] = useRecordsBy('quote', 'jobId', jobId);
  const [jobInvoiceId] = useState(useNextInvoiceId(jobId));
  const { recordId, initialFields, save } = useRecordEditor<EditorFields>({
    record: invoice,
    blankFields: useBlankInvoice(jobId, route.params.customerId ?? '', quote),
    rejectedId,
    buildCreate: (fields, id) => ({
      type: 'createInvoice',
      input: {
        ...fields,
        ...(jobId ? { id: jobInvoiceId, jobId } : { id }),
        shownTaxRate: taxRate,
      },
    }),
    buildUpdate: (changes, id) => ({
      type: 'updateInvoice',
      input: { ...changes, id, shownTaxRate: taxRate },
    }),
  });
  const form = useForm({ defaultValues: pickEditorFields(initialFields) });
  const [customerId, lines] = useWatch({ control: form.control, name: ['customerId', 'lines'] });
  const taxRate = useTaxRate(invoice ?? { customerId, quoteId: quote?.id });
  const { total } = calculateTotals(lines, taxRate);

  function handleSave(values: EditorFields): void {
    save({
      ...trimValues(values),
      siteId: values.siteId || null,
      lines: reuseUnchangedLines(values.lines, initialFields.lines),
    });
  }

  function openNewInvoice(): void {
    navigation.replace('InvoiceDetail', { invoiceId: jobId ? jobInvoiceId : recordId });
  }

  return (
    <DocumentFormScreen
      type="invoice"
      document={invoice}
      totalCents={total}
      form={form}
      onSave={handleSave}
      onCreated={openNewInvoice}
    >
      <CustomerField isFixed={Boolean(invoice ?? jobId)} />
      {!(invoice?.jobId ?? jobId) && <SiteField />}
      <InvoiceDateFields />
      <LinesField taxRate={taxRate} />
    </DocumentFormScreen>
  );
}
