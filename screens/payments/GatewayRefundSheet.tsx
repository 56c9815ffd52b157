import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Form } from '../../components/forms/Form';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import { Notice } from '../../components/Notice';
import type { Payment } from '../../domain/billing/records';
import { getNetCents } from '../../domain/billing/status';
import { formatCents } from '../../domain/format';
import { parseCentsInput } from '../../domain/numberInput';
import { validateGatewayRefund } from '../../domain/payments/refunds';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useApi, useAppDispatch, useAppSelector, usePlatform } from '../../store/hooks';
import { selectIsOffline, syncRequested } from '../../store/sync/slice';
import { formatCentsInput } from '../../utils/format';
import { showSuccessToast } from '../../utils/toasts';
import { AmountField } from '../billing/AmountField';
import { formatPaymentName } from '../billing/billingText';

/** A gateway refund is never queued, because staff must know that the money has gone back. */
export function GatewayRefundSheet({
  payment,
  isOpen,
  onClose,
}: SheetProps & { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const isOffline = useAppSelector(selectIsOffline);
  const form = useForm({ values: { cents: formatCentsInput(getNetCents(payment)), reason: '' } });
  const cents = parseCentsInput(useWatch({ control: form.control, name: 'cents' })) ?? NaN;

  // The ID is kept until its refund has synced, so a retry after a lost response refunds once.
  const [refundId, setRefundId] = useState(generateId);
  if (!isOpen && payment.refunds.some(({ id }) => id === refundId)) {
    setRefundId(generateId());
  }

  const handleSubmit = useFormSubmit(form, async values => {
    const reason = values.reason.trim();
    validateGatewayRefund(payment, { id: refundId, cents, reason });
    await api.post('/payments/{id}/gateway-refunds', {
      path: { id: payment.id },
      body: { refundId, cents, reason },
    });
    dispatch(syncRequested());
    showSuccessToast(t('payments.refund.done'));
    onClose();
  });

  const submitTitle =
    cents > 0
      ? t('payments.refund.submit', { amount: formatCents(cents) })
      : t('payments.refund.title');
  return (
    <Form form={form}>
      <ModalSheet
        title={t('payments.refund.title')}
        isOpen={isOpen}
        onClose={onClose}
        footer={
          isOffline ? (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              text={t('payments.refund.offline')}
            />
          ) : (
            <SubmitButton title={submitTitle} onPress={handleSubmit} />
          )
        }
      >
        <AppText color="muted">
          {t('payments.refund.message', { name: formatPaymentName(payment) })}
        </AppText>
        <AmountField />
        <TextField name="reason" label={t('billing.payments.reason')} />
      </ModalSheet>
    </Form>
  );
}
