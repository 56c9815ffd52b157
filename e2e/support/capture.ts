import { writeFileSync } from 'node:fs';
import { auditPage, formatProblems } from './audit';

const animationMs = 450;
const fullHeightVariants = ['light', 'large-text'];
const minHiddenHeight = 40;
const maxFullHeight = 3200;

/** The scroll view that hides the most content on the visible screen or the top sheet. */
function findMainScroller() {
  const sheet = [...document.querySelectorAll('[aria-modal="true"]')].at(-1);
  const getHiddenHeight = element => element.scrollHeight - element.clientHeight;
  const scrollers = [...(sheet ?? document.body).querySelectorAll('div')].filter(
    element =>
      getHiddenHeight(element) > 0 &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden="true"]'),
  );
  scrollers.sort((first, second) => getHiddenHeight(second) - getHiddenHeight(first));
  // A hosted page scrolls as a whole. The app's document overflows only by the hidden toast.
  return window.location.pathname === '/' ? scrollers[0] : document.documentElement;
}

/** Grows the viewport for a second image, since `fullPage` does not unroll a scroll view. */
async function saveFullHeightImage(page, imagePath) {
  const scroller = await page.evaluateHandle(findMainScroller);
  const { hiddenHeight, scrollTop } = await scroller.evaluate(element => ({
    hiddenHeight: element ? element.scrollHeight - element.clientHeight : 0,
    scrollTop: element?.scrollTop,
  }));
  if (hiddenHeight < minHiddenHeight) {
    return;
  }
  const viewport = page.viewportSize();
  const height = Math.min(viewport.height + hiddenHeight, maxFullHeight);
  await page.setViewportSize({ ...viewport, height });
  // A list renders its further rows after the layout event.
  await page.waitForTimeout(animationMs / 2);
  await page.screenshot({ path: imagePath });
  await page.setViewportSize(viewport);
  await scroller.evaluate((element, offset) => (element.scrollTop = offset), scrollTop);
}

/** Saves `<name>.png`, the audit's findings in `<name>.txt`, and `full/<name>.png` if it scrolls. */
export async function captureScreen(page, { name, variant, directory }) {
  await page.waitForTimeout(animationMs);
  // Playwright scrolls the document to reach a sheet that is still sliding in, which a user cannot.
  await page.evaluate(() =>
    [document.documentElement, document.body].forEach(node => node.scrollTo(0, 0)),
  );
  await page.screenshot({ path: `${directory}/${name}.png` });
  writeFileSync(`${directory}/${name}.txt`, formatProblems(await auditPage(page, variant)));
  if (fullHeightVariants.includes(variant)) {
    await saveFullHeightImage(page, `${directory}/full/${name}.png`);
  }
}
