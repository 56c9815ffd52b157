import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { StatusBadge } from '../../components/StatusBadge';
import { StoredImage } from '../../components/StoredImage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { retryUpload } from '../../store/uploads/actions';
import { selectUpload } from '../../store/uploads/slice';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';

interface PhotoTileProps {
  fileId: string;
  label: string;
  onPress(): void;
}

/** A thumbnail, with the state of its upload until the server has it. */
export function PhotoTile({ fileId, label, onPress }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectUpload(state, fileId)?.status);
  const percent = useAppSelector(({ uploads: { active } }) =>
    active?.fileId === fileId ? Math.round(active.progress * 100) : null,
  );
  return (
    <View style={styles.tile}>
      <View>
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => onPress()}
          style={({ pressed }) => pressed && layout.pressed}
        >
          <StoredImage fileId={fileId} label={label} style={styles.image} />
        </Pressable>
        {/* Outside the button, whose label would hide it from a screen reader. */}
        <View style={styles.badge}>
          {status === 'queued' && (
            <StatusBadge
              tone="warning"
              label={percent === null ? t('sync.unsent') : t('jobs.photos.progress', { percent })}
            />
          )}
          {status === 'rejected' && <StatusBadge tone="error" label={t('sync.notSaved')} />}
        </View>
      </View>
      {status === 'rejected' && (
        <ActionButton
          title={t('common.retry')}
          variant="plain"
          isCompact
          onPress={() => dispatch(retryUpload(fileId))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: '31.5%' },
  image: { aspectRatio: 1, borderRadius: radii.control },
  badge: {
    position: 'absolute',
    left: spacing.tiny,
    right: spacing.tiny,
    bottom: spacing.tiny,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
});
