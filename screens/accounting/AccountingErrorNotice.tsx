import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../navigation/routes';
import { formatFailureReason, useFailedLinks } from './failedLinks';

/** Shows why the first failed one of `recordIds` did not reach the accounting service. */
export function AccountingErrorNotice({ recordIds }: { recordIds: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const failedLinks = useFailedLinks();
  const [link] = recordIds.flatMap(recordId => failedLinks.filter(({ id }) => id === recordId));
  return link ? (
    <Notice
      tone="warning"
      text={t(`accounting.notices.${link.recordType}`, { reason: formatFailureReason(link) })}
      trailingText={t('accounting.review')}
      onPress={() => navigation.navigate('Accounting')}
    />
  ) : null;
}
