import { useRef, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type View } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  measure,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../styles/tokens';
import { computeEdgeScrollOffset } from './dragGeometry';
import { useDragFrames, type BoardDrag } from './useBoardDrag';

export const columnGap = spacing.small;
const minSideBySideWidth = 220;
/** Leaves the edge of the next column in view on a phone. */
const peekWidth = 44;

export interface ColumnPager {
  columnWidth: number;
  /** The column in view on a phone. It is `null` where columns sit side by side. */
  visibleIndex: number | null;
  showColumn(index: number): void;
  viewportRef: AnimatedRef<View>;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onLayout(event: LayoutChangeEvent): void;
  onContentSizeChange(width: number): void;
  onScroll: ScrollHandlerProcessed;
}

/** Sizes the columns and scrolls them sideways, also when a drag nears the screen's edge. */
export function useColumnPager(
  columnCount: number,
  initialIndex: number,
  drag: BoardDrag,
): ColumnPager {
  const { isTwoPane, maxContentWidth } = useWindowLayout();
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, onLayout] = useMeasuredWidth();
  // Card heights depend on the column width, so the first render already needs one.
  const viewportSize = measuredWidth || Math.min(windowWidth, maxContentWidth);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const viewportRef = useAnimatedRef<View>();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const hasShownInitialColumn = useRef(false);
  const paddingWidth = 2 * spacing.page - columnGap;
  const columnWidth = isTwoPane
    ? Math.max(minSideBySideWidth, (viewportSize - paddingWidth) / columnCount - columnGap)
    : viewportSize - spacing.page - columnGap - peekWidth;
  const pageWidth = columnWidth + columnGap;
  const contentSize = columnCount * pageWidth + paddingWidth;

  // A scroll view ignores an offset beyond its content, so this waits for the columns' layout.
  function showInitialColumn(contentWidth: number): void {
    if (!hasShownInitialColumn.current && contentWidth >= contentSize - 1) {
      hasShownInitialColumn.current = true;
      scrollRef.current?.scrollTo({ x: isTwoPane ? 0 : initialIndex * pageWidth, animated: false });
    }
  }

  useAnimatedReaction(
    () => Math.round(scrollOffset.value / pageWidth),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setVisibleIndex, index);
      }
    },
  );
  useDragFrames(drag, (point, elapsedMs) => {
    'worklet';
    const bounds = measure(viewportRef);
    // Only the height is tested, because a tablet has margins beside the columns.
    if (bounds && point.y >= bounds.pageY) {
      const scroll = { offset: scrollOffset.value, viewportSize, contentSize };
      const offset = computeEdgeScrollOffset(scroll, point.x - bounds.pageX, elapsedMs);
      if (offset !== scroll.offset) {
        scrollOffset.value = offset;
        scrollTo(scrollRef, offset, 0, false);
      }
    }
  });

  return {
    columnWidth,
    visibleIndex: isTwoPane ? null : visibleIndex,
    showColumn: index => scrollRef.current?.scrollTo({ x: index * pageWidth }),
    viewportRef,
    scrollRef,
    onLayout,
    onContentSizeChange: showInitialColumn,
    onScroll: useAnimatedScrollHandler(event => {
      scrollOffset.value = event.contentOffset.x;
    }),
  };
}
