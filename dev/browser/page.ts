import { loadAsync } from 'expo-font';
import { AccessibilityInfo, Appearance, Dimensions } from 'react-native';

const pageStyles = `
  /* A hidden FlashList has no height, and would render every row. */
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
  /* Fields draw their own focus ring. */
  input, textarea { outline: none; }
`;

/** react-native-web always reports a `fontScale` of 1, also when the page enlarges its text. */
function updateFontScale(): void {
  const percent = getComputedStyle(document.documentElement).getPropertyValue('text-size-adjust');
  Dimensions.get('window').fontScale = (parseFloat(percent) || 100) / 100;
}

/** Does for the page what the native projects do for a phone. */
export async function preparePage(): Promise<void> {
  document.head.append(Object.assign(document.createElement('style'), { textContent: pageStyles }));
  // react-native-web lacks this function, which themes the platform's own controls.
  Appearance.setColorScheme = scheme => {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  };
  // It lacks this one too, and its other announcement function does nothing.
  AccessibilityInfo.announceForAccessibilityWithOptions =
    AccessibilityInfo.announceForAccessibility;
  updateFontScale();
  Dimensions.addEventListener('change', updateFontScale);
  await loadAsync({
    'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
    'Inter-Medium': require('../../assets/fonts/Inter-Medium.ttf'),
    'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
    'Manrope-Bold': require('../../assets/fonts/Manrope-Bold.ttf'),
    'Manrope-ExtraBold': require('../../assets/fonts/Manrope-ExtraBold.ttf'),
    Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
  });
}
