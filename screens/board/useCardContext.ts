import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { usePermission } from '../../store/session/hooks';
import { maxFontScales } from '../../styles/tokens';
import type { CardContext } from './cardLayout';

export function useCardContext(columnWidth: number): CardContext {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.body);
  const canEdit = usePermission('board.edit');
  return useMemo(
    () => ({ columnWidth, fontScale, canEdit, t }),
    [columnWidth, fontScale, canEdit, t],
  );
}
