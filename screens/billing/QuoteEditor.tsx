import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { TextField } from '../../components/forms/TextField';
import type { QuoteFields } from '../../domain/billing/records';
import { calculateTotals } from '../../domain/money';
import { parseCentsInput } from '../../domain/numberInput';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useTaxRate } from '../../store/billing/hooks';
import { useRecord } from '../../store/records/hooks';
import { useCompany } from '../../store/session/hooks';
import { formatCentsInput } from '../../utils/format';
import { trimValues } from '../../utils/formValues';
import { CustomerField } from './CustomerField';
import { DocumentFormScreen } from './DocumentFormScreen';
import { LinesField, reuseUnchangedLines } from './LinesField';
import { SiteField, WellField } from './SiteFields';

type EditorFields = QuoteFields & { customerId: string };
type QuoteValues = Omit<EditorFields, 'depositCents'> & { depositCents: string };

function formatQuoteValues(fields: EditorFields): QuoteValues {
  const { customerId, siteId, wellId, title, lines, notes, terms } = fields;
  const depositCents = fields.depositCents === 0 ? '' : formatCentsInput(fields.depositCents);
  return { customerId, siteId, wellId, title, lines, depositCents, notes, terms };
}

export function QuoteEditor({ route }: ScreenProps<'QuoteEditor'>): ReactElement {
  const { quoteId, duplicateOfId, draftLines = [], rejectedId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { quoteTerms } = useCompany();
  const quote = useRecord('quote', quoteId);
  const duplicatedQuote = useRecord('quote', duplicateOfId);
  const { recordId, initialFields, save } = useRecordEditor<EditorFields>({
    record: quote,
    blankFields: duplicatedQuote ?? {
      customerId: route.params.customerId ?? '',
      siteId: route.params.siteId ?? '',
      wellId: route.params.wellId ?? '',
      title: '',
      lines: draftLines,
      depositCents: 0,
      notes: '',
      terms: quoteTerms,
    },
    rejectedId,
    buildCreate: (fields, id) => ({
      type: 'createQuote',
      input: { ...fields, id, shownTaxRate: taxRate },
    }),
    buildUpdate: (changes, id) => ({
      type: 'updateQuote',
      input: { ...changes, id, shownTaxRate: taxRate },
    }),
  });
  const form = useForm({ defaultValues: formatQuoteValues(initialFields) });
  const [customerId, lines] = useWatch({ control: form.control, name: ['customerId', 'lines'] });
  const taxRate = useTaxRate(quote ?? { customerId });
  const { total } = calculateTotals(lines, taxRate);

  function handleSave(values: QuoteValues): void {
    save({
      ...trimValues(values),
      wellId: values.wellId || null,
      lines: reuseUnchangedLines(values.lines, initialFields.lines),
      depositCents: parseCentsInput(values.depositCents) ?? 0,
    });
  }

  function handleHalfDeposit(): void {
    form.setValue('depositCents', formatCentsInput(Math.round(total / 2)), { shouldDirty: true });
    form.clearErrors('depositCents');
  }

  return (
    <DocumentFormScreen
      type="quote"
      document={quote}
      totalCents={total}
      form={form}
      onSave={handleSave}
      onCreated={() => navigation.replace('QuoteDetail', { quoteId: recordId })}
    >
      <CustomerField isFixed={quote !== undefined} />
      <SiteField />
      <WellField />
      <TextField
        name="title"
        label={t('billing.editor.title')}
        placeholder={t('billing.editor.titlePlaceholder')}
      />
      <LinesField taxRate={taxRate} />
      <TextField
        name="depositCents"
        label={t('billing.editor.deposit')}
        hint={t('billing.editor.depositHint')}
        kind="currency"
        action={
          <ActionButton
            title={t('billing.editor.half')}
            variant="secondary"
            isCompact
            onPress={handleHalfDeposit}
          />
        }
      />
    </DocumentFormScreen>
  );
}
