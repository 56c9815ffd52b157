import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { usePlatform } from '../../store/hooks';
import { usePermission } from '../../store/session/hooks';
import { openExternalUrl } from '../../utils/externalLinks';
import { useShopAccess } from './useShopAccess';

/** `undefined` for a role that cannot change the plan. */
function useOpenPlan(): (() => void) | undefined {
  const { apiUrl } = usePlatform();
  return usePermission('plan.edit') ? () => openExternalUrl(`${apiUrl}/web`) : undefined;
}

/** Explains why existing records are read-only. Renders nothing while the plan has the add-on. */
export function AddOnNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { hasAddOn } = useShopAccess();
  const openPlan = useOpenPlan();
  if (hasAddOn) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      text={t(openPlan ? 'mechanics.addOn.readOnly' : 'mechanics.addOn.readOnlyAskOwner')}
      trailingText={openPlan && t('mechanics.addOn.openPlan')}
      onPress={openPlan}
    />
  );
}

const features = [
  { name: 'maintenance', icon: 'speedometer-outline' },
  { name: 'tools', icon: 'hammer-outline' },
  { name: 'loads', icon: 'cube-outline' },
  { name: 'orders', icon: 'cart-outline' },
] as const;

/** Describes the add-on to a company that has no shop records. */
export function AddOnIntroduction(): ReactElement {
  const { t } = useTranslation();
  const openPlan = useOpenPlan();
  return (
    <>
      <AppText role="heading" variant="metric">
        {t('mechanics.addOn.title')}
      </AppText>
      <AppText color="muted">
        {t(openPlan ? 'mechanics.addOn.ownerMessage' : 'mechanics.addOn.memberMessage')}
      </AppText>
      <RowGroup>
        {features.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`mechanics.addOn.features.${name}.title`)}
            subtitle={t(`mechanics.addOn.features.${name}.summary`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowGroup>
      {openPlan && (
        <ActionButton
          title={t('mechanics.addOn.openPlan')}
          icon="open-outline"
          onPress={openPlan}
        />
      )}
    </>
  );
}
