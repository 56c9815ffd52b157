import { useEffect, useMemo, useState } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Job } from '../../domain/jobs/records';
import type { Point } from './dragGeometry';
import type { DropTarget } from './dropTarget';

/** The shared values change on the UI thread. React renders only when a drag starts and ends. */
export interface BoardDrag {
  /** `null` while nothing is dragged. */
  pointer: SharedValue<Point | null>;
  /** The pointer's position inside the dragged card. */
  grabOffset: SharedValue<Point>;
  target: SharedValue<DropTarget | null>;
  draggedJob: Job | null;
  setDraggedJob(job: Job | null): void;
}

export function useBoardDrag(): BoardDrag {
  const pointer = useSharedValue<Point | null>(null);
  const grabOffset = useSharedValue<Point>({ x: 0, y: 0 });
  const target = useSharedValue<DropTarget | null>(null);
  const [draggedJob, setDraggedJob] = useState<Job | null>(null);
  return useMemo(
    () => ({ pointer, grabOffset, target, draggedJob, setDraggedJob }),
    [pointer, grabOffset, target, draggedJob],
  );
}

/** Runs the worklet `onFrame` on every frame of a drag, also while the pointer rests. */
export function useDragFrames(
  { pointer, draggedJob }: BoardDrag,
  onFrame: (point: Point, elapsedMs: number) => void,
): void {
  const frames = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (pointer.value) {
      onFrame(pointer.value, timeSincePreviousFrame ?? 0);
    }
  }, false);
  const isDragging = draggedJob !== null;
  useEffect(() => frames.setActive(isDragging), [frames, isDragging]);
}
