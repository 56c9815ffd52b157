import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/MenuSheet';
import type { BillingDocument } from '../../domain/billing/records';
import { getDocumentReference, isSendable } from '../../domain/billing/status';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToday } from '../../hooks/useToday';
import { useToggle } from '../../hooks/useToggle';
import { useDocumentDeliveries } from '../../store/billing/hooks';
import { SendSheet } from './SendSheet';

export interface SendActions {
  /** Each action is `false` when the document's status does not allow it. */
  send: MenuItem | false;
  handOver: MenuItem | false;
  sheet: ReactElement;
}

/** The ways in which a quote or an invoice reaches the customer. */
export function useSendActions(document: BillingDocument): SendActions {
  const { t } = useTranslation();
  const submit = useSubmitMutations();
  const sheet = useToggle();
  const canSend = isSendable(document, useToday());
  const hasDeliveries = useDocumentDeliveries(document).length > 0;

  function handleHandOver(): void {
    submit({ type: 'handOverDocument', input: getDocumentReference(document) });
  }

  return {
    send: canSend && {
      title: t(hasDeliveries ? 'billing.detail.sendAgain' : 'billing.detail.send'),
      icon: 'paper-plane-outline',
      onPress: sheet.open,
    },
    handOver: canSend &&
      document.handedOverAt === null && {
        title: t('billing.detail.handOver'),
        icon: 'hand-right-outline',
        onPress: handleHandOver,
      },
    sheet: (
      <SendSheet
        document={document}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onHandOver={handleHandOver}
      />
    ),
  };
}
