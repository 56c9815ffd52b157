import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { hasReceipt } from '../../domain/billing/receipts';
import type { BillingDocument, Payment } from '../../domain/billing/records';
import { getDocumentReference, isOpeningBalance } from '../../domain/billing/status';
import { formatCents } from '../../domain/format';
import { useShareDownload } from '../../hooks/useShareDownload';
import { useToggle } from '../../hooks/useToggle';
import { customerText } from '../../i18n/customerText';
import { useDocumentPayments } from '../../store/billing/hooks';
import { useApi, useAppSelector } from '../../store/hooks';
import { selectRecordSyncState } from '../../store/outbox/selectors';
import { formatDateAs } from '../../utils/format';
import { describePdfFile } from './pdfFile';
import { ShareIcon } from './ShareIcon';

/** Shares a quote or an invoice. When it has receipts, a sheet first asks which PDF. */
export function ShareDocumentButton({ document }: { document: BillingDocument }): ReactElement {
  const { id, number } = document;
  const { type } = getDocumentReference(document);
  const { t } = useTranslation();
  const api = useApi();
  const { share, isPending } = useShareDownload();
  const sheet = useToggle();
  const receiptPayments = useDocumentPayments(document).filter(hasReceipt);
  const isUnsynced = useAppSelector(state => selectRecordSyncState(state, type, id) === 'pending');
  const syncBlocker = isUnsynced ? 'unsynced' : null;
  const isNumberPending = number === null && !isOpeningBalance(document);
  const name = isOpeningBalance(document)
    ? t('billing.openingBalance')
    : t(`documents.names.${type}`, { number });
  const fileLabel = number ?? customerText.openingBalance;

  function shareDocument(): void {
    const file = describePdfFile(customerText.fileNames[type](fileLabel));
    share(file, () => api.download(`/${type}s/{id}/pdf`, { path: { id } }));
  }

  function buildReceiptItem({ id: paymentId, cents, date }: Payment): MenuItem {
    return {
      title: t('documents.receipt', {
        amount: formatCents(cents),
        date: formatDateAs(date, 'monthDayYear'),
      }),
      icon: 'receipt-outline',
      onPress: () =>
        share(describePdfFile(customerText.fileNames.receipt(fileLabel, date)), () =>
          api.download('/payments/{id}/receipt', { path: { id: paymentId } }),
        ),
    };
  }

  return (
    <>
      <ShareIcon
        label={t('documents.share')}
        blocker={isNumberPending ? 'noNumber' : syncBlocker}
        isPending={isPending}
        onPress={receiptPayments.length > 0 ? sheet.open : shareDocument}
      />
      <MenuSheet
        title={t('documents.share')}
        items={[
          { title: name, icon: 'document-text-outline', onPress: shareDocument },
          ...receiptPayments.map(buildReceiptItem),
        ]}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
