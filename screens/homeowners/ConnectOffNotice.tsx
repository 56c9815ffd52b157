import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { usePlatform } from '../../store/hooks';
import { useCompany, usePermission } from '../../store/session/hooks';
import { openExternalUrl } from '../../utils/externalLinks';

/** Renders nothing while the plan has the Connect add-on. */
export function ConnectOffNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { apiUrl } = usePlatform();
  const { plan } = useCompany();
  const canEditPlan = usePermission('plan.edit');

  if (plan.connect) {
    return null;
  }
  if (!canEditPlan) {
    return <Notice tone="warning" text={t('homeowners.connectOff.member')} />;
  }
  return (
    <Notice
      tone="warning"
      text={t('homeowners.connectOff.owner')}
      trailingText={t('homeowners.connectOff.openPlan')}
      onPress={() => openExternalUrl(`${apiUrl}/web`)}
    />
  );
}
