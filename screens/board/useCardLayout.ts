import { useWindowDimensions } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { maxFontScales, textStyles } from '../../styles/tokens';

const textHeight = textStyles.rowTitle.lineHeight + textStyles.secondary.lineHeight;
const spacingHeight = 34;
/** A badge's padding, with the gap between rows. */
const badgeSpacingHeight = 12;
/** A phone in landscape also has side-by-side columns, but no height for taller cards. */
const minTabletHeight = 600;

interface CardLayout {
  /** The height of every card, with the gap above it. */
  height: number;
  /** The lines that the title and the location each get. Longer text is truncated. */
  lineCount: number;
  wrapsBadges: boolean;
}

/** Cards are taller where a line holds few words: with large text, and in a tablet's columns. */
export function useCardLayout(): CardLayout {
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, maxFontScales.body);
  const { isLargeText, isTwoPane } = useWindowLayout();
  const isTablet = isTwoPane && dimensions.height >= minTabletHeight;
  const lineCount = isLargeText || isTablet ? 2 : 1;
  const badgeRowHeight = textStyles.badge.lineHeight * fontScale + badgeSpacingHeight;
  const contentHeight = textHeight * fontScale * lineCount + badgeRowHeight * (isLargeText ? 2 : 1);
  return { height: Math.ceil(contentHeight) + spacingHeight, lineCount, wrapsBadges: isLargeText };
}
