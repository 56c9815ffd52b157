import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../styles/tokens';

/** Scrolls the nearest `FieldScrollView` until `field` is at its top. */
export const ScrollToFieldContext = createContext<(field: View) => void>(() => undefined);

interface FieldScrollViewProps extends Pick<
  ScrollViewProps,
  'keyboardDismissMode' | 'refreshControl'
> {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scroll view that can hold form fields: taps work with the keyboard open, and errors are shown. */
export function FieldScrollView(props: FieldScrollViewProps): ReactElement {
  const { contentStyle, children, ...scrollViewProps } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToField = useCallback((field: View) => {
    if (contentRef.current) {
      field.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(top - spacing.medium, 0), animated: false }),
      );
    }
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
