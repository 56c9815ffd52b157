import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { sizes } from '../../styles/tokens';
import type { BoardRow } from './boardColumns';
import { selectCardLayout, type CardContext } from './cardLayout';

export interface PositionedRow extends BoardRow {
  offset: number;
  height: number;
}

const dayHeaderHeight = sizes.touchTarget;

export function usePositionedRows(rows: BoardRow[], context: CardContext): PositionedRow[] {
  const cardHeights = useAppSelector(
    state => rows.map(({ job }) => job && selectCardLayout(state, job, context).height),
    shallowEqual,
  );
  return useMemo(() => {
    let nextOffset = 0;
    return rows.map((row, index) => {
      const height = cardHeights[index] ?? dayHeaderHeight;
      const offset = nextOffset;
      nextOffset += height;
      return { ...row, offset, height };
    });
  }, [rows, cardHeights]);
}
