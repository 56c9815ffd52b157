import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import type { SheetProps } from '../../components/ModalSheet';
import type { Invoice, Payment } from '../../domain/billing/records';
import { getNetCents, getPayableCents } from '../../domain/billing/status';
import { formatCents } from '../../domain/format';
import { parseCentsInput } from '../../domain/numberInput';
import { useCustomerAccount } from '../../store/billing/hooks';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { formatCentsInput } from '../../utils/format';
import { AmountField } from './AmountField';

type PaymentSheetProps = SheetProps & { payment: Payment };

export function ReversalSheet({ payment, ...sheet }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { reason: '' } });

  function handleSave({ reason }: { reason: string }): void {
    const input = { id: payment.id, reason: reason.trim() };
    dispatch(submitMutations([{ type: 'reversePayment', input }]));
  }

  return (
    <FormSheet
      {...sheet}
      title={t('billing.payments.reverse')}
      submitTitle={t('billing.payments.reverse')}
      form={form}
      onSave={handleSave}
    >
      <AppText color="muted">{t('billing.payments.reverseMessage')}</AppText>
      <TextField name="reason" label={t('billing.payments.reason')} />
    </FormSheet>
  );
}

export function RefundSheet({ payment, ...sheet }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const form = useForm({ values: { cents: formatCentsInput(getNetCents(payment)), reason: '' } });

  function handleSave(values: { cents: string; reason: string }): void {
    const input = {
      id: payment.id,
      refundId: generateId(),
      cents: parseCentsInput(values.cents) ?? NaN,
      reason: values.reason.trim(),
    };
    dispatch(submitMutations([{ type: 'refundPayment', input }]));
  }

  return (
    <FormSheet
      {...sheet}
      title={t('billing.payments.refund')}
      submitTitle={t('billing.payments.refund')}
      form={form}
      onSave={handleSave}
    >
      <AppText color="muted">{t('billing.payments.refundMessage')}</AppText>
      <AmountField />
      <TextField name="reason" label={t('billing.payments.reason')} />
    </FormSheet>
  );
}

export function CreditSheet({
  invoice,
  ...sheet
}: SheetProps & { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const { creditCents } = useCustomerAccount(invoice.customerId);
  const form = useForm({
    values: { cents: formatCentsInput(Math.min(creditCents, getPayableCents(invoice))) },
  });

  function handleSave(values: { cents: string }): void {
    const cents = parseCentsInput(values.cents) ?? NaN;
    const input = { id: generateId(), invoiceId: invoice.id, cents };
    dispatch(submitMutations([{ type: 'applyCredit', input }]));
  }

  return (
    <FormSheet
      {...sheet}
      title={t('billing.payments.applyCredit')}
      submitTitle={t('billing.payments.applyCredit')}
      form={form}
      onSave={handleSave}
    >
      <AppText color="muted">
        {t('billing.payments.creditAvailable', { amount: formatCents(creditCents) })}
      </AppText>
      <AmountField />
    </FormSheet>
  );
}
