import { useMemo } from 'react';
import type { FlatList, View, ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  measure,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { canMoveJob } from '../../domain/crews/rules';
import type { Job } from '../../domain/jobs/records';
import { i18n } from '../../i18n';
import { usePermission } from '../../store/session/hooks';
import { showErrorToast } from '../../utils/toasts';
import { computeEdgeScrollOffset, containsPoint, findInsertionIndex } from './dragGeometry';
import type { DropTarget } from './dropTarget';
import { useDragFrames, type BoardDrag } from './useBoardDrag';
import type { PositionedRow } from './usePositionedRows';

const longPressMs = 300;

interface ColumnDrag {
  gesture: PanGesture;
  viewportRef: AnimatedRef<View>;
  listRef: AnimatedRef<FlatList<PositionedRow>>;
  onScroll: ScrollHandlerProcessed;
  insertionLineStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/**
 * Makes a column the source and the target of drags. The gesture belongs to the column, because
 * the list can unmount a card that scrolls away while it is dragged.
 */
export function useColumnDrag(
  key: string,
  rows: PositionedRow[],
  drag: BoardDrag,
  onDrop: (job: Job, target: DropTarget) => void,
): ColumnDrag {
  const { pointer, grabOffset, target, setDraggedJob } = drag;
  const canEdit = usePermission('board.edit');
  const viewportRef = useAnimatedRef<View>();
  const listRef = useAnimatedRef<FlatList<PositionedRow>>();
  const scrollOffset = useSharedValue(0);
  const liftedJobId = useSharedValue<string | null>(null);
  // On Android, a gesture's window coordinates can differ from the page's by the status bar.
  const windowOffset = useSharedValue({ x: 0, y: 0 });
  const rowBounds = useMemo(
    () => rows.map(({ offset, height, job }) => ({ offset, height, jobId: job?.id ?? null })),
    [rows],
  );
  const contentSize = rows.reduce((total, row) => total + row.height, 0);
  const findJob = (jobId: string): Job | null =>
    rows.find(row => row.job?.id === jobId)?.job ?? null;

  function handleLift(jobId: string): void {
    const job = findJob(jobId);
    if (job && canMoveJob(job)) {
      setDraggedJob(job);
    } else {
      pointer.value = null;
      showErrorToast(i18n.t('errors.job_not_movable'));
    }
  }

  function handleRelease(jobId: string, dropTarget: DropTarget | null): void {
    const job = findJob(jobId);
    setDraggedJob(null);
    if (job && dropTarget) {
      onDrop(job, dropTarget);
    }
  }

  const gesture = Gesture.Pan()
    .enabled(canEdit)
    .maxPointers(1)
    .activateAfterLongPress(longPressMs)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      const bounds = measure(viewportRef);
      const contentY = y + scrollOffset.value;
      const row = rowBounds.find(({ offset, height }) => contentY < offset + height);
      if (!bounds || !row?.jobId || pointer.value) {
        return;
      }
      const point = { x: bounds.pageX + x, y: bounds.pageY + y };
      windowOffset.value = { x: point.x - absoluteX, y: point.y - absoluteY };
      grabOffset.value = { x, y: contentY - row.offset };
      pointer.value = point;
      liftedJobId.value = row.jobId;
      scheduleOnRN(handleLift, row.jobId);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      if (liftedJobId.value && pointer.value) {
        pointer.value = {
          x: absoluteX + windowOffset.value.x,
          y: absoluteY + windowOffset.value.y,
        };
      }
    })
    .onEnd((_event, isCompleted) => {
      if (liftedJobId.value) {
        scheduleOnRN(handleRelease, liftedJobId.value, isCompleted ? target.value : null);
        liftedJobId.value = null;
        pointer.value = null;
        target.value = null;
      }
    });

  useDragFrames(drag, (point, elapsedMs) => {
    'worklet';
    const bounds = measure(viewportRef);
    const isTarget = target.value?.kind === 'column' && target.value.key === key;
    if (!bounds || !containsPoint(bounds, point)) {
      if (isTarget) {
        target.value = null;
      }
      return;
    }
    const y = point.y - bounds.pageY;
    const scroll = { offset: scrollOffset.value, viewportSize: bounds.height, contentSize };
    const offset = computeEdgeScrollOffset(scroll, y, elapsedMs);
    if (offset !== scroll.offset) {
      scrollOffset.value = offset;
      scrollTo(listRef, 0, offset, false);
    }
    const rowIndex = findInsertionIndex(rowBounds, y + offset);
    if (!isTarget || target.value?.rowIndex !== rowIndex) {
      target.value = { kind: 'column', key, rowIndex };
    }
  });

  const onScroll = useAnimatedScrollHandler(event => {
    scrollOffset.value = event.contentOffset.y;
  });
  const insertionLineStyle = useAnimatedStyle<ViewStyle>(() => {
    const rowIndex = target.value?.key === key ? target.value.rowIndex : undefined;
    const rowOffset = rowBounds[rowIndex ?? 0]?.offset ?? contentSize;
    return {
      opacity: rowIndex === undefined ? 0 : 1,
      transform: [{ translateY: rowOffset - scrollOffset.value }],
    };
  });
  return { gesture, viewportRef, listRef, onScroll, insertionLineStyle };
}
