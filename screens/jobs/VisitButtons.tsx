import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import type { Customer, Site } from '../../domain/customers/records';
import { openSiteInMaps, startCall } from '../../utils/externalLinks';

interface VisitButtonsProps {
  customer: Customer | undefined;
  site: Site | undefined;
  /** A further button in the same row. */
  children?: ReactNode;
}

/** Directions to a job's site, and a call to its customer. */
export function VisitButtons({ customer, site, children }: VisitButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {site && (
        <ActionButton
          title={t('jobs.actions.drive')}
          icon="navigate-outline"
          variant="secondary"
          isCompact
          onPress={() => openSiteInMaps(site)}
        />
      )}
      {customer?.phone ? (
        <ActionButton
          title={t('customers.detail.call')}
          icon="call-outline"
          variant="secondary"
          isCompact
          onPress={() => startCall(customer.phone)}
        />
      ) : null}
      {children}
    </ButtonRow>
  );
}
