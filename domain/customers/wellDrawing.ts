const levelNames = ['staticLevelFt', 'pumpingLevelFt', 'pumpSetFt', 'depthFt'] as const;
export type LevelName = (typeof levelNames)[number];

/** Feet below the ground. `null` means unknown. */
export type WellLevels = Record<LevelName, number | null>;

export interface LevelMark {
  name: LevelName;
  feet: number;
  y: number;
  /** Equal to `y`, unless the label had to move to clear another. */
  labelY: number;
}

export interface WellDrawingGeometry {
  groundY: number;
  bottomY: number;
  /** The known levels, shallowest first. */
  marks: LevelMark[];
}

const groundY = 22;
const bottomMargin = 12;

/** With no known depth, the casing is drawn this much deeper than the deepest known level. */
const unknownDepthFactor = 1.25;

function separateLabels(marks: LevelMark[], bottomY: number, labelHeight: number): LevelMark[] {
  let previousLabelY = -Infinity;
  return marks.map((mark, index) => {
    const lowestLabelY = bottomY - (marks.length - 1 - index) * labelHeight;
    previousLabelY = Math.min(Math.max(mark.y, previousLabelY + labelHeight), lowestLabelY);
    return { ...mark, labelY: previousLabelY };
  });
}

/** Positions the known levels to scale in a drawing of the given height. */
export function layOutWellDrawing(
  levels: WellLevels,
  { height, labelHeight }: { height: number; labelHeight: number },
): WellDrawingGeometry {
  const bottomY = height - bottomMargin;
  const knownLevels = levelNames
    .flatMap(name => {
      const feet = levels[name];
      return feet === null ? [] : [{ name, feet }];
    })
    .sort((first, second) => first.feet - second.feet);
  const deepestFt = Math.max(1, ...knownLevels.map(level => level.feet));
  const drawnDepthFt = levels.depthFt === null ? deepestFt * unknownDepthFactor : deepestFt;
  const marks = knownLevels.map(level => {
    const y = groundY + ((bottomY - groundY) * level.feet) / drawnDepthFt;
    return { ...level, y, labelY: y };
  });
  return { groundY, bottomY, marks: separateLabels(marks, bottomY, labelHeight) };
}
