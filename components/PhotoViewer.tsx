import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsContentHidden } from '../hooks/useIsContentHidden';
import { useSheetChoice } from '../hooks/useSheetChoice';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { getHiddenCallbackProps } from '../platform/modalCallbacks';
import { layout } from '../styles/layout';
import { spacing } from '../styles/tokens';
import type { Palette } from '../theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import type { SheetProps } from './ModalSheet';
import { StoredImage } from './StoredImage';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps extends SheetProps {
  fileIds: string[];
  initialIndex: number;
  /** The photos that offer removal. `onRemove` runs after the viewer has closed. */
  removableFileIds?: string[];
  onRemove?(fileId: string): void;
}

/** Shows photos full screen, one at a time. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  const { fileIds, initialIndex, removableFileIds, isOpen, onClose, onRemove } = props;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isContentHidden = useIsContentHidden();
  const { choose, onHidden } = useSheetChoice(onClose);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const index = Math.min(chosenIndex ?? initialIndex, fileIds.length - 1);
  const fileId = fileIds[index];
  const title = t('jobs.photos.position', { position: index + 1, count: fileIds.length });

  function showAdjacentPhoto(step: number): void {
    setChosenIndex((index + step + fileIds.length) % fileIds.length);
  }

  function handleHidden(): void {
    setChosenIndex(null);
    onHidden();
  }

  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Modal
      isVisible={isOpen}
      onBackButtonPress={onClose}
      {...getHiddenCallbackProps(handleHidden)}
      animationIn="fadeIn"
      animationOut="fadeOut"
      hasBackdrop={false}
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      style={styles.modal}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        aria-hidden={isContentHidden}
        onAccessibilityEscape={onClose}
        style={[styles.viewer, insetStyle, isContentHidden && layout.hidden]}
      >
        <View style={styles.bar}>
          <AppText role="heading" variant="pushedTitle" color="primary" style={layout.fill}>
            {title}
          </AppText>
          {fileId && removableFileIds?.includes(fileId) && (
            <IconAction
              icon="trash-outline"
              variant="plain"
              label={t('jobs.photos.remove')}
              onPress={() => choose(() => onRemove?.(fileId))}
            />
          )}
          <IconAction icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {fileId && (
          <ZoomableView key={fileId} onSwipe={showAdjacentPhoto}>
            <StoredImage fileId={fileId} label={title} contentFit="contain" style={layout.fill} />
          </ZoomableView>
        )}
        {fileIds.length > 1 && (
          <View style={styles.bar}>
            <IconAction
              icon="chevron-back"
              label={t('jobs.photos.previous')}
              onPress={() => showAdjacentPhoto(-1)}
            />
            <IconAction
              icon="chevron-forward"
              label={t('jobs.photos.next')}
              onPress={() => showAdjacentPhoto(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    modal: { margin: 0 },
    viewer: { flex: 1, backgroundColor: palette.background },
    bar: { ...layout.spreadRow, paddingHorizontal: spacing.page, paddingVertical: spacing.medium },
  });
