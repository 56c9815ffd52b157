import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { useAppSelector, usePlatform, useSessionToken } from '../store/hooks';
import { selectUpload } from '../store/uploads/slice';
import type { Palette } from '../theme';
import { Icon } from './Icon';

interface StoredImageProps {
  fileId: string;
  label: string;
  contentFit?: ImageContentFit;
  style: StyleProp<ViewStyle>;
}

/** Shows the phone's own copy of a file when it has one, and otherwise the server's. */
export function StoredImage({
  fileId,
  label,
  contentFit = 'cover',
  style,
}: StoredImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { apiUrl, localFiles } = usePlatform();
  const token = useSessionToken();
  const isLocal = useAppSelector(state => selectUpload(state, fileId) !== undefined);
  // A failed image is tried again after the next sync, when a teammate's upload may have arrived.
  const attemptKey = `${fileId}@${useAppSelector(state => state.sync.lastSyncedAt)}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  const source = useMemo(
    (): ImageSource =>
      isLocal
        ? { uri: localFiles.getUri(fileId) }
        : { uri: `${apiUrl}/files/${fileId}`, headers: { Authorization: `Bearer ${token}` } },
    [apiUrl, fileId, isLocal, localFiles, token],
  );

  const hasFailed = failedAttemptKey === attemptKey;
  return (
    <View
      accessible
      role="img"
      aria-label={hasFailed ? t('common.photos.notLoaded') : label}
      style={[styles.frame, style]}
    >
      {hasFailed ? (
        <Icon name="cloud-offline-outline" color="muted" />
      ) : (
        <Image
          source={source}
          accessibilityLabel=""
          recyclingKey={fileId}
          contentFit={contentFit}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: palette.inputFill,
    },
  });
