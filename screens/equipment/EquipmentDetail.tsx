import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Hairline } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import { IconTile } from '../../components/IconTile';
import { MetricTile } from '../../components/MetricTile';
import { PhotoViewer } from '../../components/PhotoViewer';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { StoredImage } from '../../components/StoredImage';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { ratingNamesByType } from '../../domain/equipment/ratings';
import type { Equipment } from '../../domain/equipment/records';
import { joinDetails } from '../../domain/format';
import { useToggle } from '../../hooks/useToggle';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import { useWellWithParents } from '../customers/useCustomerRecords';
import { EquipmentHistorySection } from './EquipmentHistorySection';
import { EquipmentMenu } from './EquipmentMenu';
import {
  formatMakeAndModel,
  formatRating,
  formatType,
  getRatingUnit,
  iconsByType,
} from './equipmentText';
import { WarrantyBadge } from './WarrantyBadge';

function ItemCard({ item }: { item: Equipment }): ReactElement {
  const { t } = useTranslation();
  const tone = item.status === 'installed' ? 'primary' : 'neutral';
  return (
    <Card>
      <View style={layout.row}>
        <IconTile icon={iconsByType[item.type]} tone={tone} />
        <AppText variant="pushedTitle" selectable style={layout.fill}>
          {formatMakeAndModel(item) || t('equipment.detail.unknownModel')}
        </AppText>
      </View>
      <View style={layout.wrappingRow}>
        <StatusBadge tone={tone} label={t(`equipment.well.${item.status}`)} />
        <WarrantyBadge item={item} />
        <RecordSyncBadge type="equipment" id={item.id} />
      </View>
      <DetailText label={t('equipment.fields.serial')} value={item.serial} />
      <Hairline />
      <View style={styles.ratings}>
        {ratingNamesByType[item.type].map(name => (
          <View key={name} style={styles.rating}>
            <MetricTile
              label={t(`equipment.fields.${name}`)}
              value={formatRating(item, name)}
              unit={getRatingUnit(name)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

function LabelPhoto({ fileId }: { fileId: string }): ReactElement {
  const { t } = useTranslation();
  const viewer = useToggle();
  const label = t('equipment.photo.label');
  return (
    <Section title={label}>
      <Pressable
        role="button"
        onPress={viewer.open}
        style={({ pressed }) => pressed && layout.pressed}
      >
        <StoredImage fileId={fileId} label={label} style={styles.photo} />
      </Pressable>
      <PhotoViewer
        fileIds={[fileId]}
        initialIndex={0}
        isOpen={viewer.isOpen}
        onClose={viewer.close}
      />
    </Section>
  );
}

export function EquipmentDetail({ route }: ScreenProps<'EquipmentDetail'>): ReactElement {
  const { t } = useTranslation();
  const item = useRecord('equipment', route.params.equipmentId);
  const { well, customer } = useWellWithParents(item?.wellId);
  if (!item) {
    return <UnavailableScreen title={t('equipment.title')} reason="missing" />;
  }
  return (
    <ScreenLayout
      title={formatType(item.type)}
      subtitle={joinDetails(customer?.name, well?.name)}
      actions={<EquipmentMenu item={item} />}
      body="refresh"
    >
      <TwoPane
        first={<ItemCard item={item} />}
        second={
          <>
            <EquipmentHistorySection item={item} />
            {item.photoFileId !== null && <LabelPhoto fileId={item.photoFileId} />}
          </>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  ratings: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.small },
  rating: { minWidth: '50%', paddingRight: spacing.small },
  photo: { height: 200, borderRadius: radii.card },
});
