import { spacing } from '@/theme';

import { STAGES } from './stages';

export const COLUMN_GAP = 10;

const MIN_COLUMN_WIDTH = 150;
const EDGE_ZONE_WIDTH = 44;

export type BoardGeometry = ReturnType<typeof getBoardGeometry>;

/** Every `position` is measured from the board's start edge, which is the right edge in Arabic. */
export function getBoardGeometry(boardWidth: number, fontScale: number) {
  const innerWidth = boardWidth - 2 * spacing.screenGutter + COLUMN_GAP;
  const fittingCount = Math.floor(innerWidth / (MIN_COLUMN_WIDTH * fontScale + COLUMN_GAP));
  const visibleCount = Math.min(Math.max(fittingCount, 1), STAGES.length);
  const columnStride = innerWidth / visibleCount;
  return {
    visibleCount,
    columnStride,
    columnWidth: columnStride - COLUMN_GAP,
    clampFirstIndex: (index: number) => Math.min(Math.max(index, 0), STAGES.length - visibleCount),
    /** The index, among the visible columns, of the one nearest to `position`. */
    getVisibleIndex: (position: number) =>
      Math.min(Math.max(Math.floor((position - spacing.screenGutter) / columnStride), 0), visibleCount - 1),
    /** -1 or 1 when `position` is near the start or end edge, otherwise 0. */
    getEdgeStep: (position: number) =>
      Number(position > boardWidth - EDGE_ZONE_WIDTH) - Number(position < EDGE_ZONE_WIDTH),
  };
}
