import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { PlanBrandButton } from './PlanBrandButton';

export function PlanBrandSheet({ isOpen, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const brands = useAppSelector(state => state.catalog.brands);
  const [selectedBrand, setSelectedBrand] = useState<string | null>(null);
  return (
    <ModalSheet
      title={t('brands.chooseTitle')}
      isOpen={isOpen}
      onClose={onClose}
      footer={selectedBrand && <PlanBrandButton brand={selectedBrand} onChosen={onClose} />}
    >
      <AppText color="muted">{t('brands.choosePrompt')}</AppText>
      {brands.length === 0 ? (
        <Notice tone="warning" icon="cloud-offline-outline" text={t('common.needsConnection')} />
      ) : (
        <RowGroup>
          {brands.map(({ name, modelCount }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={t('brands.modelCount', { count: modelCount })}
              leading={
                <Icon
                  name={name === selectedBrand ? 'radio-button-on' : 'radio-button-off'}
                  size={24}
                />
              }
              hasChevron={false}
              isSelected={name === selectedBrand}
              onPress={() => setSelectedBrand(name)}
            />
          ))}
        </RowGroup>
      )}
    </ModalSheet>
  );
}
