import { i18n } from '../../i18n';

const maxListedCount = 4;

/** Lists the first few `names`, because a brand can have dozens of matches. */
export function formatModelNames(names: string[]): string {
  const listedNames = names.slice(0, maxListedCount).join(', ');
  const count = names.length - maxListedCount;
  return count > 0 ? i18n.t('brands.namesAndMore', { names: listedNames, count }) : listedNames;
}
