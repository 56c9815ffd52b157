import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { sizes, spacing } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { WallClock } from './WallClock';

interface KioskFrameProps {
  /** The button opposite the company's name. */
  action: ReactNode;
  children: ReactNode;
}

/** The clock is beside the content on a tablet in landscape, and above it otherwise. */
export function KioskFrame({ action, children }: KioskFrameProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const roster = useAppSelector(state => state.kiosk.roster);
  const { width, height } = useWindowDimensions();
  const isSideBySide = useWindowLayout().isTwoPane && width > height;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={layout.fill}>
        <View style={[layout.spreadRow, styles.top]}>
          <AppText variant="secondary" numberOfLines={1} style={layout.fill}>
            {roster?.companyName}
          </AppText>
          {action}
        </View>
        <View style={styles.panes}>
          {roster && isSideBySide && (
            <View style={styles.clockPane}>
              <WallClock timeZone={roster.timeZone} isLarge />
            </View>
          )}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={layout.fill}
            contentContainerStyle={[styles.content, isSideBySide && styles.centeredContent]}
          >
            {roster && !isSideBySide && <WallClock timeZone={roster.timeZone} />}
            {children}
          </ScrollView>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    top: { minHeight: sizes.mainButton, paddingLeft: spacing.page, paddingRight: spacing.small },
    panes: { flex: 1, flexDirection: 'row' },
    clockPane: { flex: 1, justifyContent: 'center', paddingBottom: sizes.mainButton },
    content: {
      flexGrow: 1,
      width: '100%',
      maxWidth: sizes.portraitContentWidth,
      alignSelf: 'center',
      gap: spacing.medium,
      paddingHorizontal: spacing.page,
      paddingBottom: spacing.page,
    },
    centeredContent: { justifyContent: 'center', paddingBottom: sizes.mainButton },
  });
