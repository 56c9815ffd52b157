import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import type { ChosenModel } from '../../domain/pumps/records';
import { useAppNavigation } from '../../navigation/routes';
import { useRecords } from '../../store/records/hooks';
import { showSuccessToast } from '../../utils/toasts';
import { useWellWithParents } from '../customers/useCustomerRecords';
import { buildQuoteLines } from './quoteLines';
import type { SizingDraft } from './Stack';

interface AddToQuoteButtonProps {
  draft: SizingDraft;
  chosenModel: ChosenModel;
  variant: 'primary' | 'secondary';
}

/** Starts a quote from a design. Without a well, the quote editor asks for the customer. */
export function AddToQuoteButton({
  draft,
  chosenModel,
  variant,
}: AddToQuoteButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const priceItems = useRecords('priceItem');
  const { well, customer } = useWellWithParents(draft.wellId);

  function handlePress(): void {
    const draftLines = buildQuoteLines(draft, chosenModel, priceItems);
    const unpricedCount = draftLines.filter(line => line.unitCents === 0).length;
    if (unpricedCount > 0) {
      showSuccessToast(t('sizing.quote.unpriced', { count: unpricedCount }));
    }
    navigation.navigate('QuoteEditor', {
      customerId: customer?.id,
      siteId: well?.siteId,
      wellId: well?.id,
      draftLines,
    });
  }

  return <ActionButton title={t('sizing.quote.add')} variant={variant} onPress={handlePress} />;
}
