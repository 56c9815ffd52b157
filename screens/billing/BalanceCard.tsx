import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { BillingDocument } from '../../domain/billing/records';
import {
  getBalanceCents,
  getDisplayStatus,
  isQuote,
  isQuoteOpen,
} from '../../domain/billing/status';
import { toCalendarDate } from '../../domain/calendar';
import { formatCents, joinDetails } from '../../domain/format';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useToday } from '../../hooks/useToday';
import { useDocumentDeliveries } from '../../store/billing/hooks';
import { useCompany } from '../../store/session/hooks';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { capitalize } from '../../utils/format';
import { AmountHeadline } from './AmountHeadline';
import { formatPhraseDate } from './billingText';
import { DocumentStatusBadge } from './DocumentStatusBadge';

/** Such as "sent May 11 by text", or `null` while the customer does not have the document. */
function useSendingText(document: BillingDocument): string | null {
  const { t } = useTranslation();
  const today = useToday();
  const { timeZone } = useCompany();
  const delivery = useDocumentDeliveries(document).find(({ status }) => status === 'sent');
  const instant = delivery?.createdAt ?? document.handedOverAt;
  if (!instant) {
    return null;
  }
  const date = formatPhraseDate(toCalendarDate(instant, timeZone), today);
  return t(`billing.phrases.${delivery?.method ?? 'handedOver'}`, { date });
}

/** An invoice's balance or a quote's total, with how much of the total or deposit is paid. */
export function BalanceCard({ document }: { document: BillingDocument }): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const status = getDisplayStatus(document, today);
  const sendingText = useSendingText(document);
  const { paidCents } = document;
  const requestedCents = isQuote(document) ? document.depositCents : document.total;
  const isPayable = isQuote(document) ? status === 'accepted' : status !== 'void';
  const hasProgress = requestedCents > 0 && isPayable;
  const isDepositUpcoming = isQuote(document) && requestedCents > 0 && isQuoteOpen(document, today);
  const caption = joinDetails(
    isDepositUpcoming && t('billing.detail.depositAmount', { amount: formatCents(requestedCents) }),
    hasProgress &&
      t(isQuote(document) ? 'billing.detail.depositPaidOf' : 'billing.detail.paidOf', {
        paid: formatCents(paidCents),
        total: formatCents(requestedCents),
      }),
    sendingText,
  );

  return (
    <Card>
      <AmountHeadline
        label={t(isQuote(document) ? 'billing.detail.quoteTotal' : 'billing.detail.balanceDue')}
        cents={isQuote(document) ? document.total : getBalanceCents(document)}
        badge={<DocumentStatusBadge status={status} />}
      />
      {caption !== '' && (
        <View style={layout.tightStack}>
          {hasProgress && (
            <View aria-hidden style={styles.track}>
              <View style={[styles.paid, { width: `${(100 * paidCents) / requestedCents}%` }]} />
            </View>
          )}
          <AppText variant="secondary">{capitalize(caption)}</AppText>
        </View>
      )}
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: { height: 8, borderRadius: radii.pill, backgroundColor: palette.inputFill },
    paid: {
      height: 8,
      maxWidth: '100%',
      borderRadius: radii.pill,
      backgroundColor: palette.success,
    },
  });
