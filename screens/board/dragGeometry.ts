import type { MeasuredDimensions } from 'react-native-reanimated';

/** In page coordinates. */
export interface Point {
  x: number;
  y: number;
}

export interface RowBounds {
  offset: number;
  height: number;
  /** `null` for the header of a day. */
  jobId: string | null;
}

const edgeSize = 40;
const maxScrollPointsPerMs = 0.7;

export function containsPoint(bounds: MeasuredDimensions | null, { x, y }: Point): boolean {
  'worklet';
  return (
    bounds !== null &&
    x >= bounds.pageX &&
    x < bounds.pageX + bounds.width &&
    y >= bounds.pageY &&
    y < bounds.pageY + bounds.height
  );
}

/** A drop lands after a header that it touches, and after a card whose middle it has passed. */
export function findInsertionIndex(rows: RowBounds[], contentY: number): number {
  'worklet';
  const index = rows.findIndex(row =>
    row.jobId === null
      ? row.offset > 0 && contentY < row.offset
      : contentY < row.offset + row.height / 2,
  );
  return index === -1 ? rows.length : index;
}

/** The scroll offset after one frame. The nearer `position` is to an edge, the more it changes. */
export function computeEdgeScrollOffset(
  scroll: { offset: number; viewportSize: number; contentSize: number },
  position: number,
  elapsedMs: number,
): number {
  'worklet';
  const startDepth = Math.max(0, edgeSize - position);
  const endDepth = Math.max(0, position - (scroll.viewportSize - edgeSize));
  const speedRatio = Math.max(-1, Math.min((endDepth - startDepth) / edgeSize, 1));
  const distance = speedRatio * maxScrollPointsPerMs * elapsedMs;
  return Math.max(0, Math.min(scroll.offset + distance, scroll.contentSize - scroll.viewportSize));
}
