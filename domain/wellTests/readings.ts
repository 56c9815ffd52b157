import { checkDrawdown } from '../customers/wellRules';
import type { Well } from '../customers/records';
import type { WellReading } from './records';

type LevelField = 'staticLevelFt' | 'pumpingLevelFt';

export function sortReadingsNewestFirst(readings: readonly WellReading[]): WellReading[] {
  return [...readings].sort(
    (first, second) =>
      Date.parse(second.date) - Date.parse(first.date) ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

function listLevelReadings(readings: readonly WellReading[]): WellReading[] {
  return sortReadingsNewestFirst(readings).filter(
    reading => reading.staticLevelFt !== null || reading.pumpingLevelFt !== null,
  );
}

/**
 * Returns `well` with the levels of the newest reading of `after` that has a level.
 * Returns `null` when the change from `before` to `after` does not affect that reading's levels.
 */
export function applyNewestLevels(
  well: Well,
  before: readonly WellReading[],
  after: readonly WellReading[],
): Well | null {
  const [previous] = listLevelReadings(before);
  const [newest, ...older] = listLevelReadings(after);
  const isUnchanged =
    newest?.id === previous?.id &&
    newest?.staticLevelFt === previous?.staticLevelFt &&
    newest?.pumpingLevelFt === previous?.pumpingLevelFt;
  if (!newest || isUnchanged) {
    return null;
  }

  // Older readings replace only a level that came from a reading, never one entered on the well.
  const pickLevel = (field: LevelField): number | null => {
    const sources = well[field] === previous?.[field] ? [newest, ...older] : [newest];
    return sources.find(reading => reading[field] !== null)?.[field] ?? well[field];
  };
  const levels = {
    staticLevelFt: pickLevel('staticLevelFt'),
    pumpingLevelFt: pickLevel('pumpingLevelFt'),
  };
  // An older level that contradicts the newest reading is obsolete, and must not prefill a sizing.
  const { staticLevelFt, pumpingLevelFt } = checkDrawdown(levels) ? newest : levels;
  return { ...well, staticLevelFt, pumpingLevelFt };
}
