import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Hairline } from '../../components/Card';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import { Notice } from '../../components/Notice';
import type { ManualPaymentInput } from '../../domain/billing/paymentRules';
import type { BillingDocument } from '../../domain/billing/records';
import { previewPayment } from '../../domain/billing/status';
import { formatCents } from '../../domain/format';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSheetChoice } from '../../hooks/useSheetChoice';
import { useAppSelector } from '../../store/hooks';
import { useRecord } from '../../store/records/hooks';
import { selectIsOffline } from '../../store/sync/slice';
import { layout } from '../../styles/layout';
import { formatDocumentTitle, formatPaymentName } from './billingText';
import { ValueRow } from './ValueRow';

interface PaymentReviewSheetProps extends SheetProps {
  document: BillingDocument;
  payment: Required<ManualPaymentInput>;
  onConfirm(): void;
}

/** Shows a payment and its effect before it is recorded. */
export function PaymentReviewSheet(props: PaymentReviewSheetProps): ReactElement {
  const { document, payment, isOpen, onClose, onConfirm } = props;
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const { choose, onHidden } = useSheetChoice(onClose);
  const isOffline = useAppSelector(selectIsOffline);
  const customer = useRecord('customer', document.customerId);
  const { balanceCents, creditCents } = previewPayment(document, payment.cents);
  const isRepeated = payment.allowsRepeatedCheck;

  return (
    <ModalSheet
      title={t('billing.payments.reviewTitle')}
      isOpen={isOpen}
      onClose={onClose}
      onHidden={onHidden}
      footer={
        <>
          <ActionButton
            title={t(isRepeated ? 'billing.payments.confirmRepeated' : 'billing.payments.confirm')}
            onPress={() => choose(onConfirm)}
          />
          <ActionButton
            title={t('billing.payments.change')}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }
    >
      {isRepeated && <Notice tone="warning" text={t('errors.duplicate_check_number')} />}
      <AppText variant="headline" style={layout.centeredText}>
        {formatCents(payment.cents)}
      </AppText>
      <ValueRow label={t('billing.payments.from')} value={customer?.name ?? ''} />
      <ValueRow label={t('billing.payments.for')} value={formatDocumentTitle(document)} />
      <ValueRow label={t('billing.payments.method')} value={formatPaymentName(payment)} />
      <ValueRow label={t('billing.payments.date')} value={formatDay(payment.date)} />
      <Hairline />
      <ValueRow
        label={t('billing.payments.balanceAfter')}
        value={formatCents(balanceCents)}
        isEmphasized
      />
      {creditCents > 0 && (
        <ValueRow label={t('billing.payments.toCredit')} value={formatCents(creditCents)} />
      )}
      {isOffline && (
        <Notice tone="warning" icon="cloud-offline-outline" text={t('sync.failures.unreachable')} />
      )}
    </ModalSheet>
  );
}
