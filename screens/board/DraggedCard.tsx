import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  measure,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { Job } from '../../domain/jobs/records';
import { usePalette } from '../../hooks/useThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import type { CardContext } from './cardLayout';
import type { Point } from './dragGeometry';
import { JobCard } from './JobCard';
import type { BoardDrag } from './useBoardDrag';

interface DraggedCardProps {
  drag: BoardDrag;
  context: CardContext;
  onMove(job: Job): void;
}

/** An overlay on which the dragged job's card follows the pointer. */
export function DraggedCard({ drag, context, onMove }: DraggedCardProps): ReactElement {
  const { pointer, grabOffset, target, draggedJob } = drag;
  const palette = usePalette();
  const overlayRef = useAnimatedRef();
  const origin = useSharedValue<Point | null>(null);

  useAnimatedReaction(
    () => pointer.value !== null,
    (isDragging, wasDragging) => {
      if (isDragging !== wasDragging) {
        const bounds = isDragging ? measure(overlayRef) : null;
        origin.value = bounds && { x: bounds.pageX, y: bounds.pageY };
      }
    },
  );
  const cardStyle = useAnimatedStyle(() => {
    if (!pointer.value || !origin.value) {
      return { opacity: 0 };
    }
    // The card would otherwise hide the day or chip under the pointer.
    const isOverSmallTarget = target.value !== null && target.value.kind !== 'column';
    return {
      opacity: isOverSmallTarget ? 0.35 : 1,
      transform: [
        { translateX: pointer.value.x - origin.value.x - grabOffset.value.x },
        { translateY: pointer.value.y - origin.value.y - grabOffset.value.y },
        { rotate: '2deg' },
      ],
    };
  });

  return (
    <Animated.View
      ref={overlayRef}
      collapsable={false}
      aria-hidden
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[{ width: context.columnWidth }, cardStyle]}>
        {draggedJob && (
          <>
            <JobCard job={draggedJob} context={context} onMove={onMove} />
            <View style={[styles.frame, { borderColor: palette.link }]} />
          </>
        )}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: spacing.small,
    right: spacing.small,
    bottom: 0,
    left: spacing.small,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: '0 10px 24px rgba(0, 0, 0, 0.25)',
  },
});
