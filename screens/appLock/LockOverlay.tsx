import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../components/BrandMark';
import { WindowOverlay } from '../../components/WindowOverlay';
import { usePalette } from '../../hooks/useThemedStyles';
import { spacing } from '../../styles/tokens';

export function LockOverlay({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { background } = usePalette();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <WindowOverlay>
      <ScrollView
        style={{ backgroundColor: background }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: insets.top + spacing.medium,
            paddingBottom: insets.bottom + spacing.medium,
          },
        ]}
      >
        <BrandMark size={48} />
        {children}
      </ScrollView>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.page,
    paddingHorizontal: spacing.page,
  },
});
