import { useWindowDimensions } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { maxFontScales, textStyles } from '../../styles/tokens';

const textHeight = textStyles.rowTitle.lineHeight + textStyles.secondary.lineHeight;
const spacingHeight = 34;
/** A badge's padding, with the gap between rows. */
const badgeSpacingHeight = 12;

interface CardLayout {
  /** The height of every card, with the gap above it. */
  height: number;
  /** The lines that the title and the location each get. Longer text is truncated. */
  lineCount: number;
  wrapsBadges: boolean;
}

/** Cards are taller where a line holds few words: with large text, and in side-by-side columns. */
export function useCardLayout(): CardLayout {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.body);
  const { isLargeText, isTwoPane } = useWindowLayout();
  const lineCount = isLargeText || isTwoPane ? 2 : 1;
  const badgeRowHeight = textStyles.badge.lineHeight * fontScale + badgeSpacingHeight;
  const contentHeight = textHeight * fontScale * lineCount + badgeRowHeight * (isLargeText ? 2 : 1);
  return { height: Math.ceil(contentHeight) + spacingHeight, lineCount, wrapsBadges: isLargeText };
}
