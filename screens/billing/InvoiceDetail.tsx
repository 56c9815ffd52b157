import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { Invoice } from '../../domain/billing/records';
import {
  getBalanceCents,
  getDocumentReference,
  getPayableCents,
  isInvoiceEditable,
} from '../../domain/billing/status';
import { formatCents } from '../../domain/format';
import type { Mutation } from '../../domain/mutations';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useCustomerAccount } from '../../store/billing/hooks';
import { useAppDispatch } from '../../store/hooks';
import { checkMutation } from '../../store/outbox/actions';
import { useRecord } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { formatError } from '../../utils/errorText';
import { showErrorToast } from '../../utils/toasts';
import { DocumentScreen } from './DocumentScreen';
import { CreditSheet } from './PaymentAdjustmentSheets';
import { useSendActions } from './useSendActions';

function InvoiceScreen({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const submit = useSubmitMutations();
  const canManage = usePermission('payments.manage');
  const { creditCents } = useCustomerAccount(invoice.customerId);
  const { send, handOver, revocations, sheet } = useSendActions(invoice);
  const voidSheet = useToggle();
  const creditSheet = useToggle();
  const voidMutation: Mutation = { type: 'voidInvoice', input: { id: invoice.id } };

  /** Says why the invoice cannot be voided before asking for confirmation. */
  function handleVoidRequest(): void {
    try {
      dispatch(checkMutation(voidMutation));
      voidSheet.open();
    } catch (error) {
      showErrorToast(formatError(error));
    }
  }

  return (
    <DocumentScreen
      document={invoice}
      mainAction={invoice.status !== 'paid' && send}
      secondAction={
        getBalanceCents(invoice) > 0 && {
          title: t('billing.payments.record'),
          icon: 'cash-outline',
          onPress: () => navigation.navigate('ManualPaymentEditor', getDocumentReference(invoice)),
        }
      }
      menuItems={[
        isInvoiceEditable(invoice) && {
          title: t('billing.editTitles.invoice'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('InvoiceEditor', { invoiceId: invoice.id }),
        },
        send,
        handOver,
        ...revocations,
        canManage &&
          invoice.status !== 'void' && {
            title: t('billing.detail.void'),
            icon: 'ban-outline',
            isDestructive: true,
            onPress: handleVoidRequest,
          },
      ]}
      notice={
        creditCents > 0 &&
        getPayableCents(invoice) > 0 && (
          <Notice
            tone="success"
            icon="wallet-outline"
            text={t('billing.payments.creditAvailable', { amount: formatCents(creditCents) })}
            trailingText={t('billing.payments.applyCredit')}
            onPress={creditSheet.open}
          />
        )
      }
    >
      {sheet}
      <CreditSheet invoice={invoice} isOpen={creditSheet.isOpen} onClose={creditSheet.close} />
      <ConfirmSheet
        title={t('billing.detail.voidTitle')}
        message={t('billing.detail.voidMessage')}
        confirmTitle={t('billing.detail.void')}
        isDestructive
        isOpen={voidSheet.isOpen}
        onClose={voidSheet.close}
        onConfirm={() => submit(voidMutation)}
      />
    </DocumentScreen>
  );
}

export function InvoiceDetail({ route }: ScreenProps<'InvoiceDetail'>): ReactElement {
  const { t } = useTranslation();
  const canRead = usePermission('documents.edit');
  const invoice = useRecord('invoice', route.params.invoiceId);
  return invoice ? (
    <InvoiceScreen invoice={invoice} />
  ) : (
    <UnavailableScreen
      title={t('billing.types.invoice')}
      reason={canRead ? 'missing' : 'forbidden'}
    />
  );
}
