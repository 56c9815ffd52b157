import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { sizes } from '../../styles/tokens';
import type { BoardRow } from './boardColumns';
import { selectCardLayoutGetter, type CardContext } from './cardLayout';

export interface PositionedRow extends BoardRow {
  offset: number;
  height: number;
}

const dayHeaderHeight = sizes.touchTarget;

export function usePositionedRows(rows: BoardRow[], context: CardContext): PositionedRow[] {
  const getCardLayout = useAppSelector(state => selectCardLayoutGetter(state, context));
  return useMemo(() => {
    let nextOffset = 0;
    return rows.map(row => {
      const height = row.job ? getCardLayout(row.job).height : dayHeaderHeight;
      const offset = nextOffset;
      nextOffset += height;
      return { ...row, offset, height };
    });
  }, [rows, getCardLayout]);
}
