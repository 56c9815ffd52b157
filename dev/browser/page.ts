import { loadAsync } from 'expo-font';
import { Appearance } from 'react-native';

const pageStyles = `
  /* A hidden FlashList has no height, and would render every row. */
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
  /* Fields draw their own focus ring. */
  input, textarea { outline: none; }
`;

/** Does for the page what the native projects do for a phone. */
export async function preparePage(): Promise<void> {
  document.head.append(Object.assign(document.createElement('style'), { textContent: pageStyles }));
  // react-native-web lacks this function, which themes the platform's own controls.
  Appearance.setColorScheme = scheme => {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  };
  await loadAsync({
    'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
    'Inter-Medium': require('../../assets/fonts/Inter-Medium.ttf'),
    'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
    'Manrope-Bold': require('../../assets/fonts/Manrope-Bold.ttf'),
    'Manrope-ExtraBold': require('../../assets/fonts/Manrope-ExtraBold.ttf'),
    Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
  });
}
