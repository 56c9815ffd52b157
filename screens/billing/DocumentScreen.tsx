import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { OverflowMenu, type MenuItem } from '../../components/MenuSheet';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import type { BillingDocument } from '../../domain/billing/records';
import { isOpeningBalance } from '../../domain/billing/status';
import { formatCents, joinDetails } from '../../domain/format';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store/hooks';
import { useRecord } from '../../store/records/hooks';
import { useCompany } from '../../store/session/hooks';
import { selectSyncProblem } from '../../store/sync/slice';
import { AccountingErrorNotice } from '../accounting/AccountingErrorNotice';
import { ShareDocumentButton } from '../documents/ShareDocumentButton';
import { LineRow } from '../lines/LineRow';
import { BalanceCard } from './BalanceCard';
import { describeTiming, formatDocumentTitle } from './billingText';
import { DeliveryNotices } from './DeliveryNotices';
import { DocumentActivity } from './DocumentActivity';
import { DocumentDetails } from './DocumentDetails';
import { DocumentPayments } from './DocumentPayments';
import { TotalsPanel } from './TotalsPanel';

function DocumentItems({ document }: { document: BillingDocument }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('billing.detail.items')}>
      {document.lines.length === 0 ? (
        <EmptySectionText text={t('billing.detail.noItems')} />
      ) : (
        <RowGroup>
          {document.lines.map((line, index) => (
            <LineRow key={index} line={line} />
          ))}
          <TotalsPanel totals={document} taxRate={document.taxRate} />
        </RowGroup>
      )}
    </Section>
  );
}

interface DocumentScreenProps {
  document: BillingDocument;
  /** Pinned at the bottom. `false` stands for an action that is not available. */
  mainAction: MenuItem | false;
  secondAction: MenuItem | false;
  /** Those that are pinned are left out of the menu. */
  menuItems: (MenuItem | false)[];
  /** Shown under the balance. */
  notice?: ReactNode;
  /** The sheets that the actions open. */
  children: ReactNode;
}

/** The layout that a quote's and an invoice's detail share. */
export function DocumentScreen(props: DocumentScreenProps): ReactElement {
  const { document, mainAction, secondAction, menuItems, notice, children } = props;
  const { t } = useTranslation();
  const customer = useRecord('customer', document.customerId);
  const timing = describeTiming(document, useToday(), useCompany().timeZone);
  const isStalled = useAppSelector(selectSyncProblem) !== null;
  const title = formatDocumentTitle(document);

  const footer = (mainAction || secondAction) && (
    <ButtonRow>
      {secondAction && (
        <ActionButton
          title={secondAction.title}
          variant="secondary"
          onPress={secondAction.onPress}
        />
      )}
      {mainAction && <ActionButton {...mainAction} />}
    </ButtonRow>
  );
  return (
    <ScreenLayout
      title={title}
      subtitle={joinDetails(customer?.name, timing)}
      actions={
        <>
          <ShareDocumentButton document={document} />
          <OverflowMenu
            title={title}
            items={menuItems.filter(item => item !== mainAction && item !== secondAction)}
          />
        </>
      }
      body="refresh"
      footer={footer}
    >
      <TwoPane
        first={
          <>
            <BalanceCard document={document} />
            <DeliveryNotices document={document} />
            <AccountingErrorNotice recordIds={[document.id, ...document.paymentIds]} />
            {document.number === null && !isOpeningBalance(document) && isStalled && (
              <Notice tone="neutral" text={t('billing.detail.numberPending')} />
            )}
            {document.pendingCents > 0 && (
              <Notice
                tone="primary"
                icon="time-outline"
                text={t('billing.detail.processing', {
                  amount: formatCents(document.pendingCents),
                })}
              />
            )}
            {notice}
            <DocumentItems document={document} />
          </>
        }
        second={
          <>
            <DocumentPayments document={document} />
            <DocumentDetails document={document} />
            <DocumentActivity document={document} />
          </>
        }
      />
      {children}
    </ScreenLayout>
  );
}
