import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { layout } from '../styles/layout';
import { sizes, spacing } from '../styles/tokens';
import type { Palette } from '../theme';
import { FieldScrollView } from './forms/FieldScrollView';
import { ScreenHeading, type ScreenHeadingProps } from './ScreenHeading';
import { SyncBanner } from './SyncBanner';
import { useSyncRefreshControl } from './useSyncRefreshControl';

export interface ScreenLayoutProps extends ScreenHeadingProps {
  /** `scroll` suits most screens, `refresh` adds pull to sync, and `fixed` holds its own list. */
  body?: 'scroll' | 'refresh' | 'fixed';
  /** The main action, pinned to the bottom. List the screen under `fullScreens` in its stack. */
  footer?: ReactNode;
  /** Keeps the portrait width in landscape, for one column of fields. */
  isSingleColumn?: boolean;
  children: ReactNode;
}

export function ScreenLayout({
  body = 'scroll',
  footer,
  isSingleColumn,
  children,
  ...heading
}: ScreenLayoutProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const refreshControl = useSyncRefreshControl();
  const { maxContentWidth, isLargeText } = useWindowLayout();
  const maxWidth = isSingleColumn ? sizes.portraitContentWidth : maxContentWidth;
  const column = [styles.column, { maxWidth }];
  // With large text a pinned heading would fill much of the screen, so it scrolls with the content.
  const isHeadingPinned = body === 'fixed' || !isLargeText;
  const top = (
    <View style={isHeadingPinned ? [column, styles.top, styles.pinnedTop] : styles.top}>
      <ScreenHeading {...heading} isClamped={isHeadingPinned} />
      <SyncBanner />
    </View>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={['top', 'left', 'right']} style={layout.fill}>
        {isHeadingPinned && top}
        {body === 'fixed' ? (
          <View style={[column, layout.fill, layout.stack]}>{children}</View>
        ) : (
          <FieldScrollView
            keyboardDismissMode="interactive"
            refreshControl={body === 'refresh' ? refreshControl : undefined}
            contentStyle={[
              column,
              styles.content,
              { paddingBottom: spacing.large + (footer ? 0 : insets.bottom) },
            ]}
          >
            {!isHeadingPinned && top}
            {children}
          </FieldScrollView>
        )}
      </SafeAreaView>
      {footer ? (
        <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.footer}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </SafeAreaView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.page },
    top: { paddingTop: spacing.medium, gap: spacing.small },
    pinnedTop: { paddingBottom: 10 },
    content: { flexGrow: 1, gap: spacing.medium },
    footer: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.surface },
    footerContent: { paddingVertical: spacing.medium, gap: spacing.small },
  });
