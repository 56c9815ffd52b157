import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import type { DisplayStatus } from '../../domain/billing/status';
import type { Tone } from '../../styles/tokens';

const tonesByStatus: Record<DisplayStatus, Tone> = {
  draft: 'neutral',
  sent: 'primary',
  accepted: 'success',
  declined: 'neutral',
  expired: 'warning',
  partial: 'warning',
  overdue: 'error',
  paid: 'success',
  void: 'neutral',
};

export function DocumentStatusBadge({ status }: { status: DisplayStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge tone={tonesByStatus[status]} label={t(`billing.statuses.${status}`)} />;
}
