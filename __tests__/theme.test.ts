import { tones } from '../styles/tokens';
import { palettes } from '../theme';

const neutralBackgrounds = ['background', 'surface', 'inputFill', 'primaryTint'];
const textColors = ['text', 'muted', 'primary', 'link', 'success', 'warning', 'error'];

const textPairs = [
  ...textColors.flatMap(color => neutralBackgrounds.map(background => [color, background])),
  ...Object.values(tones).flatMap(({ foreground, background }) =>
    [foreground, 'text', 'muted'].map(color => [color, background]),
  ),
  ['text', 'raisedFill'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
];
const chartPairs = ['chartGreen', 'chartBlue', 'chartAmber'].map(color => [color, 'surface']);

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listPairsBelow(minRatio, pairs, palette) {
  return pairs.filter(pair => {
    const luminances = pair.map(name => calculateLuminance(palette[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minRatio;
  });
}

describe.each(Object.entries(palettes))('the %s palette', (_mode, palette) => {
  test('gives text a contrast of at least 4.5:1', () => {
    expect(listPairsBelow(4.5, textPairs, palette)).toEqual([]);
  });

  test('gives chart lines a contrast of at least 3:1', () => {
    expect(listPairsBelow(3, chartPairs, palette)).toEqual([]);
  });
});
