import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import type { CalendarDate } from '../../domain/calendar';
import { spacing } from '../../styles/tokens';
import type { BoardColumn } from './boardColumns';
import type { CardContext } from './cardLayout';
import { ColumnView, type ColumnActions } from './ColumnView';
import type { BoardDrag } from './useBoardDrag';
import { columnGap, type ColumnPager } from './useColumnPager';

interface ColumnScrollerProps extends ColumnActions {
  columns: BoardColumn[];
  pager: ColumnPager;
  cardContext: CardContext;
  selectedDate: CalendarDate;
  drag: BoardDrag;
}

export function ColumnScroller({
  columns,
  pager,
  ...columnProps
}: ColumnScrollerProps): ReactElement {
  const { columnWidth, visibleIndex, viewportRef, scrollRef, onLayout, onScroll } = pager;
  const isSideBySide = visibleIndex === null;
  return (
    <Animated.View
      ref={viewportRef}
      collapsable={false}
      onLayout={onLayout}
      style={styles.viewport}
    >
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={isSideBySide ? undefined : columnWidth + columnGap}
        decelerationRate="fast"
        scrollEventThrottle={16}
        onScroll={onScroll}
        onContentSizeChange={pager.onContentSizeChange}
        contentContainerStyle={styles.content}
      >
        {columns.map((column, index) => (
          <ColumnView
            key={column.key}
            column={column}
            hasHeading={isSideBySide}
            isInView={isSideBySide || index === visibleIndex}
            {...columnProps}
          />
        ))}
      </Animated.ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginHorizontal: -spacing.page, marginBottom: spacing.small },
  content: { gap: columnGap, paddingHorizontal: spacing.page },
});
