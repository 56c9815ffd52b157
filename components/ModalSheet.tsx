import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsContentHidden } from '../hooks/useIsContentHidden';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { getHiddenCallbackProps } from '../platform/modalCallbacks';
import { layout } from '../styles/layout';
import { radii, sizes, spacing } from '../styles/tokens';
import type { Palette } from '../theme';
import { AppText } from './AppText';
import { FieldScrollView } from './forms/FieldScrollView';
import { IconAction } from './IconAction';

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
}

interface ModalSheetProps extends SheetProps {
  title: string;
  /** Runs after the closing animation. iOS cannot present a sheet or a picker before then. */
  onHidden?(): void;
  /** Pinned above the scrolling content. */
  header?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ModalSheet(props: ModalSheetProps): ReactElement {
  const { title, isOpen, onClose, onHidden, header, footer, children } = props;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isContentHidden = useIsContentHidden();
  const isMotionReduced = useReducedMotion();

  // A sheet that opened now would be drawn above the app lock, so `isOpen` waits for the unlock.
  const [isVisible, setIsVisible] = useState(false);
  if (isVisible !== isOpen && !isContentHidden) {
    setIsVisible(isOpen);
  }

  return (
    <Modal
      isVisible={isVisible}
      // The default backdrop is a button without a name to a screen reader.
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      }
      onBackButtonPress={onClose}
      {...getHiddenCallbackProps(() => onHidden?.())}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={220}
      animationOutTiming={160}
      backdropOpacity={0.5}
      backdropTransitionOutTiming={1}
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={isContentHidden}
        style={[
          styles.frame,
          isContentHidden && layout.hidden,
          { marginTop: insets.top + spacing.large },
        ]}
      >
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.page }]}
        >
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <AppText role="heading" variant="pushedTitle" color="primary" style={layout.fill}>
              {title}
            </AppText>
            <IconAction
              icon="close"
              variant="plain"
              color="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {header}
          <FieldScrollView contentStyle={layout.stack}>{children}</FieldScrollView>
          {footer}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    modal: { margin: 0, justifyContent: 'flex-end' },
    backdrop: { flex: 1, backgroundColor: 'black' },
    frame: {
      flexShrink: 1,
      width: '100%',
      maxWidth: sizes.portraitContentWidth,
      alignSelf: 'center',
    },
    sheet: {
      flexShrink: 1,
      gap: spacing.small,
      paddingHorizontal: spacing.page,
      paddingTop: spacing.small,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: palette.surface,
    },
    handle: {
      width: 40,
      height: 5,
      alignSelf: 'center',
      borderRadius: radii.pill,
      backgroundColor: palette.border,
    },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      marginRight: -10,
      marginTop: -spacing.small,
    },
  });
