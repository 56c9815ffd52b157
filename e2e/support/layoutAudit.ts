/**
 * Lists the small targets and the cut text of the visible screen, or of the top sheet.
 * It runs in the page through `page.evaluate`, so it can use nothing outside its own body.
 */
export function findLayoutProblems() {
  const minTargetSize = 44;
  const tolerance = 2;
  const controlSelector = `a[href], button, input, select, textarea, summary, [tabindex="0"],
    [role="button"], [role="checkbox"], [role="radio"], [role="switch"], [role="tab"]`;
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const problems = [];

  function addProblem(rule, element, detail = '') {
    const name = element.getAttribute('aria-label') ?? (element.innerText || element.name || '');
    // Icon glyphs are private-use characters.
    const text = name.replace(/[\s\p{Private_Use}]+/gu, ' ').trim();
    problems.push({ rule, subject: `"${text.slice(0, 48)}" ${detail}`.trim() });
  }

  function isExposed(element) {
    return (
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('[aria-hidden="true"], svg, select') &&
      element.getBoundingClientRect().height > 1
    );
  }

  /** A label extends the target of its input, and a stretched pseudo-element that of its link. */
  function findTarget(control) {
    const isStretched = getComputedStyle(control, '::before').inset === '0px';
    return isStretched ? control.offsetParent : (control.closest('label') ?? control);
  }

  function checkControl(control) {
    if (control.matches('div:not([role])')) {
      addProblem('no-role', control);
    }
    const { width, height } = findTarget(control).getBoundingClientRect();
    // WCAG exempts a link inside a sentence.
    const isInline = getComputedStyle(control).display === 'inline';
    if (!isInline && Math.round(Math.min(width, height)) < minTargetSize) {
      addProblem('small-target', control, `${Math.round(width)}×${Math.round(height)}`);
    }
  }

  function isOverflowing(element) {
    const bounds = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const frame = parent.getBoundingClientRect();
      const excessX = Math.max(bounds.right - frame.right, frame.left - bounds.left);
      const excessY = Math.max(bounds.bottom - frame.bottom, frame.top - bounds.top);
      if (/auto|scroll/.test(overflowX + overflowY)) {
        return overflowX === 'hidden' && excessX > tolerance;
      }
      if (frame.height > 0 && Math.max(excessX, excessY) > bounds.height / 4 + tolerance) {
        return true;
      }
    }
    return bounds.right > document.documentElement.clientWidth + tolerance;
  }

  function findSplitWord(textNode) {
    const range = document.createRange();
    return [...textNode.data.matchAll(/[\p{L}\d$][\p{L}\d,.]+/gu)].find(match => {
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return new Set([...range.getClientRects()].map(line => line.top)).size > 1;
    })?.[0];
  }

  function checkText(textNode) {
    const element = textNode.parentElement;
    const isCut =
      getComputedStyle(element).overflowX !== 'visible' &&
      (element.scrollWidth > element.clientWidth + tolerance ||
        element.scrollHeight > element.clientHeight + 2 * tolerance);
    const splitWord = findSplitWord(textNode);
    if (isCut) {
      addProblem('clipped-text', element);
    } else if (isOverflowing(element)) {
      addProblem('overflow', element);
    } else if (splitWord) {
      addProblem('split-word', element, `(${splitWord})`);
    }
  }

  [...root.querySelectorAll(controlSelector)].filter(isExposed).forEach(checkControl);
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    const element = textNode.parentElement;
    // A multiline field scrolls its own text.
    if (textNode.textContent.trim() && !element.matches('textarea') && isExposed(element)) {
      checkText(textNode);
    }
  }
  return problems;
}
