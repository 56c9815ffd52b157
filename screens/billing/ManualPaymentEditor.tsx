import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { Form } from '../../components/forms/Form';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ManualPaymentInput } from '../../domain/billing/paymentRules';
import { manualPaymentMethods, type BillingDocument } from '../../domain/billing/records';
import { getDocumentReference, getPayableCents, isQuote } from '../../domain/billing/status';
import { joinDetails } from '../../domain/format';
import { parseCentsInput } from '../../domain/numberInput';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToday } from '../../hooks/useToday';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector, usePlatform } from '../../store/hooks';
import { checkMutation, submitMutations } from '../../store/outbox/actions';
import { selectOutboxEntry } from '../../store/outbox/selectors';
import { useRecord } from '../../store/records/hooks';
import { getErrorBody } from '../../utils/errorText';
import { formatCentsInput } from '../../utils/format';
import { showSuccessToast } from '../../utils/toasts';
import { AmountField } from './AmountField';
import { formatDocumentTitle } from './billingText';
import { PaymentReviewSheet } from './PaymentReviewSheet';

type PaymentInput = Required<ManualPaymentInput>;

interface PaymentFormProps {
  document: BillingDocument;
  rejectedId?: string;
}

/** The payment that the form starts from: the payable amount, or what the server rejected. */
function useInitialPayment({ document, rejectedId }: PaymentFormProps): PaymentInput {
  const { generateId } = usePlatform();
  const today = useToday();
  const rejectedEntry = useAppSelector(state => selectOutboxEntry(state, rejectedId));
  const [payment] = useState<PaymentInput>(() => ({
    ...getDocumentReference(document),
    id: generateId(),
    method: 'check',
    cents: getPayableCents(document),
    date: today,
    checkNumber: '',
    ...(rejectedEntry?.type === 'recordPayment' && rejectedEntry.input),
    // A technician's phone has no earlier checks to compare with, so only the server can tell.
    allowsRepeatedCheck: rejectedEntry?.error?.code === 'duplicate_check_number',
  }));
  return payment;
}

function PaymentForm(props: PaymentFormProps): ReactElement {
  const { document, rejectedId } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const customer = useRecord('customer', document.customerId);
  const initialPayment = useInitialPayment(props);
  const [payment, setPayment] = useState(initialPayment);
  const [isSaved, setIsSaved] = useState(false);
  const reviewSheet = useToggle();
  const form = useForm({
    defaultValues: { ...initialPayment, cents: formatCentsInput(initialPayment.cents) },
  });
  const { field: methodField } = useController({ control: form.control, name: 'method' });

  /** Throws any refusal other than a repeated check number, which the review asks about. */
  function isRepeatedCheck(input: PaymentInput): boolean {
    try {
      dispatch(checkMutation({ type: 'recordPayment', input }));
      return initialPayment.allowsRepeatedCheck && input.checkNumber === initialPayment.checkNumber;
    } catch (error) {
      if (getErrorBody(error)?.code !== 'duplicate_check_number') {
        throw error;
      }
      return true;
    }
  }

  const handleReview = useFormSubmit(form, values => {
    const input = {
      ...values,
      cents: parseCentsInput(values.cents) ?? NaN,
      checkNumber: values.method === 'check' ? values.checkNumber.trim() : '',
      allowsRepeatedCheck: false,
    };
    setPayment({ ...input, allowsRepeatedCheck: isRepeatedCheck(input) });
    Keyboard.dismiss();
    reviewSheet.open();
  });
  const handleConfirm = useFormSubmit(form, () => {
    dispatch(submitMutations([{ type: 'recordPayment', input: payment }], rejectedId));
    showSuccessToast(t('billing.payments.recorded'));
    setIsSaved(true);
  });

  // The screen is left in an effect, after the render that has lifted the guard.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Form form={form}>
      <ScreenLayout
        isSingleColumn
        title={t(isQuote(document) ? 'billing.payments.recordDeposit' : 'billing.payments.record')}
        subtitle={joinDetails(formatDocumentTitle(document), customer?.name)}
        footer={<SubmitButton title={t('billing.payments.review')} onPress={handleReview} />}
      >
        <SegmentedControl
          options={manualPaymentMethods.map(value => ({
            value,
            label: t(`billing.payments.methods.${value}`),
          }))}
          value={methodField.value}
          onChange={methodField.onChange}
        />
        <AmountField />
        {methodField.value === 'check' && (
          <TextField name="checkNumber" label={t('billing.payments.checkNumber')} kind="integer" />
        )}
        <DateTimeField name="date" label={t('billing.payments.date')} mode="date" />
      </ScreenLayout>
      <PaymentReviewSheet
        document={document}
        payment={payment}
        isOpen={reviewSheet.isOpen}
        onClose={reviewSheet.close}
        onConfirm={handleConfirm}
      />
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaved} />
    </Form>
  );
}

export function ManualPaymentEditor({ route }: ScreenProps<'ManualPaymentEditor'>): ReactElement {
  const { type, documentId, rejectedId } = route.params;
  const { t } = useTranslation();
  const document = useRecord(type, documentId);
  return document ? (
    <PaymentForm document={document} rejectedId={rejectedId} />
  ) : (
    <UnavailableScreen title={t('billing.payments.record')} reason="missing" />
  );
}
