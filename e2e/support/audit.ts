import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { findLayoutProblems } from './layoutAudit';

const wcagTags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Rules that fail only because react-native-web renders the app as a web page. */
const webOnlyRules = [
  // A native scroll view needs no tab stop.
  'scrollable-region-focusable',
  // On a phone, `aria-hidden` also takes the descendants out of the focus order.
  'aria-hidden-focus',
];

/** A `SwitchRow` hides its native switch, which react-native-web renders as an input. */
const hiddenSwitchSelector = '[aria-hidden="true"] > :has(> input[role="switch"])';

/** react-native-web takes the role from a sheet that another covers, and leaves its `aria-modal`. */
const coveredSheetSelector = '[aria-modal="true"]:not([role])';

/** A toast can fade while axe measures it. `theme.test.ts` checks the contrast of its colors. */
const toastSelector = '[data-testid="toastAnimatedContainer"]';

const maxSubjectCount = 5;
const reportName = 'audit.txt';

/** Runs every axe rule on a hosted page, and the WCAG rules on the app. */
export async function findAxeProblems(page, { isContrastOnly = false } = {}) {
  // The legacy mode skips cross-origin frames, of which there are none, and opens no second page.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  axe.exclude(toastSelector);
  const isApp = new URL(page.url()).pathname === '/';
  if (isContrastOnly) {
    axe.withRules('color-contrast');
  } else if (isApp) {
    axe.withTags(wcagTags).disableRules(webOnlyRules).exclude(coveredSheetSelector);
    await page
      .locator(hiddenSwitchSelector)
      .evaluateAll(switches => switches.forEach(element => (element.inert = true)));
  }
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => ({ rule: `axe/${id}`, subject: formatAxeNode(node) })),
  );
}

function formatAxeNode({ html, any: checks }) {
  const ratio = checks[0]?.data?.contrastRatio;
  const markup = html.replace(/ (class|style|dir|tabindex)="[^"]*"/g, '').replace(/\s+/g, ' ');
  return markup.slice(0, 110) + (ratio ? ` ${ratio}:1` : '');
}

/** Axe is slow, so it runs in light, and for contrast in dark. The sizes change only the layout. */
export async function auditPage(page, variant) {
  const problems = await page.evaluate(findLayoutProblems);
  if (variant === 'light') {
    return [...(await findAxeProblems(page)), ...problems];
  }
  return variant === 'dark' ? findAxeProblems(page, { isContrastOnly: true }) : problems;
}

/** One line for each rule. */
export function formatProblems(problems) {
  const rules = [...new Set(problems.map(problem => problem.rule))];
  const lines = rules.map(rule => {
    const matches = problems.filter(problem => problem.rule === rule);
    const subjects = [...new Set(matches.map(problem => problem.subject))];
    const omittedCount = subjects.length - maxSubjectCount;
    const suffix = omittedCount > 0 ? ` | and ${omittedCount} more` : '';
    return `${rule}: ${subjects.slice(0, maxSubjectCount).join(' | ')}${suffix}\n`;
  });
  return lines.join('');
}

/** Joins the findings of every screen in `directory`, with the screen's name on each line. */
export function writeAuditReport(directory) {
  if (!existsSync(directory)) {
    return;
  }
  const lines = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.txt') && fileName !== reportName)
    .flatMap(fileName =>
      readFileSync(path.join(directory, fileName), 'utf8')
        .split('\n')
        .filter(Boolean)
        .map(line => `${path.basename(fileName, '.txt')} ${line}\n`),
    );
  writeFileSync(path.join(directory, reportName), lines.join(''));
}
