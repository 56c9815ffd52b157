import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { hasRecords } from '../../store/records/queries';
import { AddOnIntroduction, AddOnNotice } from './AddOnNotice';
import { LoadPanel } from './LoadPanel';
import { OrderPanel } from './OrderPanel';
import { TruckPanel } from './TruckPanel';
import { useShopAccess } from './useShopAccess';

const panels = { trucks: TruckPanel, loads: LoadPanel, orders: OrderPanel };
const panelNames = ['trucks', 'loads', 'orders'] as const;
export type ShopPanelName = (typeof panelNames)[number];

const shopRecordTypes = ['truck', 'loadList', 'shopOrder'] as const;

export function Mechanics({ route }: ScreenProps<'Mechanics'>): ReactElement {
  const { t } = useTranslation();
  const { hasAddOn } = useShopAccess();
  const hasShopRecords = useAppSelector(({ replica }) =>
    shopRecordTypes.some(type => hasRecords(replica.tables, type)),
  );
  const [panelName, setPanelName] = useState(route.params?.panelName ?? 'trucks');
  const Panel = panels[panelName];
  return (
    <ScreenLayout isSingleColumn title={t('more.mechanics')} body="refresh">
      {hasAddOn || hasShopRecords ? (
        <>
          <AddOnNotice />
          <SegmentedControl
            options={panelNames.map(value => ({ value, label: t(`mechanics.panels.${value}`) }))}
            value={panelName}
            onChange={setPanelName}
          />
          <Panel />
        </>
      ) : (
        <AddOnIntroduction />
      )}
    </ScreenLayout>
  );
}
