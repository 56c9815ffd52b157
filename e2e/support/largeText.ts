/**
 * Doubles font sizes and line heights, and no other length, as a phone's text size setting does.
 * It is an init script. Chromium applies `text-size-adjust` only in a context with `isMobile`.
 */
export function enlargeText() {
  const fontScale = 2;
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    html { text-size-adjust: ${fontScale * 100}% !important; }
    svg { text-size-adjust: 100%; }
  `);
  document.adoptedStyleSheets.push(styleSheet);

  /** react-native-web drops the two props that limit scaling, so they are read from React. */
  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      }
      fiber = fiber.return;
    }
    return fontScale;
  }

  function limitScale(element) {
    const maxScale = findMaxScale(element);
    if (maxScale < fontScale) {
      element.style.textSizeAdjust = `${maxScale * 100}%`;
    }
  }

  new MutationObserver(mutations =>
    mutations
      .flatMap(mutation => [...mutation.addedNodes])
      .filter(node => node instanceof Element)
      .flatMap(element => [element, ...element.querySelectorAll('[dir]')])
      .forEach(limitScale),
  ).observe(document, { childList: true, subtree: true });
}
