import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  measure,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { usePalette } from '../../hooks/useThemedStyles';
import { containsPoint } from './dragGeometry';
import type { BoardDrag } from './useBoardDrag';

interface DropZoneProps {
  drag: BoardDrag;
  kind: 'day' | 'chip';
  targetKey: string;
  radius: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Becomes the drop target, with a dashed outline, while a job is dragged over it. */
export function DropZone({
  drag,
  kind,
  targetKey,
  radius,
  style,
  children,
}: DropZoneProps): ReactElement {
  const { pointer, target } = drag;
  const zoneRef = useAnimatedRef();

  useAnimatedReaction(
    () => pointer.value,
    point => {
      const isTarget = target.value?.kind === kind && target.value.key === targetKey;
      const isInside = point !== null && containsPoint(measure(zoneRef), point);
      if (isInside !== isTarget) {
        target.value = isInside ? { kind, key: targetKey } : null;
      }
    },
  );
  const outlineStyle = useAnimatedStyle(() => ({
    opacity: target.value?.kind === kind && target.value.key === targetKey ? 1 : 0,
  }));

  return (
    <Animated.View ref={zoneRef} collapsable={false} style={style}>
      {children}
      <Animated.View
        style={[
          styles.outline,
          { borderRadius: radius, borderColor: usePalette().link },
          outlineStyle,
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderStyle: 'dashed',
    pointerEvents: 'none',
  },
});
