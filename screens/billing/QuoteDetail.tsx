import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { MenuItem } from '../../components/MenuSheet';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { findJobInvoice } from '../../domain/billing/documents';
import type { Quote } from '../../domain/billing/records';
import { getBalanceCents, getDocumentReference, isQuoteOpen } from '../../domain/billing/status';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToday } from '../../hooks/useToday';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useNextInvoiceId, useRuleLookup } from '../../store/billing/hooks';
import { useRecord } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { DocumentScreen } from './DocumentScreen';
import { useSendActions } from './useSendActions';

function QuoteScreen({ quote }: { quote: Quote }): ReactElement {
  const { id } = quote;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const { send, handOver, revocations, sheet } = useSendActions(quote);
  const acceptSheet = useToggle();
  const convertSheet = useToggle();
  // The job of a quote has the quote's ID, so this also holds before the job exists.
  const invoice = useRuleLookup(() => findJobInvoice(id));
  const nextInvoiceId = useNextInvoiceId(id);
  const isOpen = isQuoteOpen(quote, useToday());
  const isAccepted = quote.status === 'accepted';

  function handleConvert(): void {
    const invoiceId = invoice?.id ?? nextInvoiceId;
    if (invoice || submit({ type: 'convertQuote', input: { id, invoiceId } })) {
      navigation.navigate('InvoiceDetail', { invoiceId });
    }
  }

  const convert: MenuItem | false = (isOpen || isAccepted) && {
    title: t(invoice ? 'billing.detail.openInvoice' : 'billing.detail.convert'),
    icon: 'receipt-outline',
    onPress: isAccepted ? handleConvert : convertSheet.open,
  };
  const edit: MenuItem | false = isOpen && {
    title: t('billing.editTitles.quote'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('QuoteEditor', { quoteId: id }),
  };
  const accept: MenuItem | false = isOpen && {
    title: t('billing.detail.accept'),
    icon: 'checkmark-circle-outline',
    onPress: acceptSheet.open,
  };
  const decline: MenuItem | false = isOpen && {
    title: t('billing.detail.decline'),
    icon: 'close-circle-outline',
    isDestructive: true,
    confirmation: {
      title: t('billing.detail.declineTitle'),
      message: t('billing.detail.declineMessage'),
    },
    onPress: () => submit({ type: 'declineQuote', input: { id } }),
  };
  const duplicate: MenuItem = {
    title: t('billing.detail.duplicate'),
    icon: 'copy-outline',
    onPress: () => navigation.navigate('QuoteEditor', { duplicateOfId: id }),
  };
  const recordDeposit: MenuItem | false = isAccepted &&
    !invoice &&
    getBalanceCents(quote) > 0 && {
      title: t('billing.payments.recordDeposit'),
      icon: 'cash-outline',
      onPress: () => navigation.navigate('ManualPaymentEditor', getDocumentReference(quote)),
    };

  return (
    <DocumentScreen
      document={quote}
      mainAction={isAccepted ? convert : send || duplicate}
      secondAction={quote.status === 'draft' ? edit : accept || recordDeposit}
      menuItems={[edit, send, handOver, accept, convert, duplicate, ...revocations, decline]}
    >
      {sheet}
      <ConfirmSheet
        title={t('billing.detail.acceptTitle')}
        message={t('billing.detail.acceptMessage')}
        confirmTitle={t('billing.detail.accept')}
        isOpen={acceptSheet.isOpen}
        onClose={acceptSheet.close}
        onConfirm={() => submit({ type: 'acceptQuote', input: { id } })}
      />
      <ConfirmSheet
        title={t('billing.detail.convertTitle')}
        message={t('billing.detail.convertMessage')}
        confirmTitle={t('billing.detail.convert')}
        isOpen={convertSheet.isOpen}
        onClose={convertSheet.close}
        onConfirm={handleConvert}
      />
    </DocumentScreen>
  );
}

export function QuoteDetail({ route }: ScreenProps<'QuoteDetail'>): ReactElement {
  const { t } = useTranslation();
  const canRead = usePermission('documents.edit');
  const quote = useRecord('quote', route.params.quoteId);
  return quote ? (
    <QuoteScreen quote={quote} />
  ) : (
    <UnavailableScreen
      title={t('billing.types.quote')}
      reason={canRead ? 'missing' : 'forbidden'}
    />
  );
}
