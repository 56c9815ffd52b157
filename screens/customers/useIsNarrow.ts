import { useWindowDimensions } from 'react-native';

const minRegularWidth = 360;

/** Whether a line holds less text than on a regular phone, by the window's width or the text size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < minRegularWidth;
}
