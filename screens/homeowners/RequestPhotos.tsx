import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoViewer } from '../../components/PhotoViewer';
import { Section } from '../../components/Section';
import { useToggle } from '../../hooks/useToggle';
import { useRecordsBy } from '../../store/records/hooks';
import { spacing } from '../../styles/tokens';
import { PhotoTile } from '../jobs/PhotoTile';

/** The photos that a homeowner sent with a service request. */
export function RequestPhotos({ requestId }: { requestId: string }): ReactElement | null {
  const { t } = useTranslation();
  const viewer = useToggle();
  const [openedIndex, setOpenedIndex] = useState(0);
  const fileIds = [...useRecordsBy('requestPhoto', 'requestId', requestId)]
    .sort((first, second) => first.order - second.order)
    .map(photo => photo.fileId);

  function openPhoto(index: number): void {
    setOpenedIndex(index);
    viewer.open();
  }

  if (fileIds.length === 0) {
    return null;
  }
  return (
    <Section title={t('homeowners.photos')}>
      <View style={styles.grid}>
        {fileIds.map((fileId, index) => (
          <PhotoTile
            key={fileId}
            fileId={fileId}
            label={t('jobs.photos.position', { position: index + 1, count: fileIds.length })}
            onPress={() => openPhoto(index)}
          />
        ))}
      </View>
      <PhotoViewer
        fileIds={fileIds}
        initialIndex={openedIndex}
        isOpen={viewer.isOpen}
        onClose={viewer.close}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
