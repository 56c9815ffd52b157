import { createLinearScale } from '../../domain/chartScale';
import { layOutWellDrawing } from '../../domain/customers/wellDrawing';

const size = { height: 234, labelHeight: 24 };
const unknownLevels = { staticLevelFt: null, pumpingLevelFt: null, pumpSetFt: null, depthFt: null };

test('a level at half the depth is drawn halfway down the well', () => {
  const { groundY, bottomY, marks } = layOutWellDrawing(
    { ...unknownLevels, pumpingLevelFt: 120, depthFt: 240 },
    size,
  );

  expect(marks.map(mark => mark.y)).toEqual([(groundY + bottomY) / 2, bottomY]);
});

test('the labels of close levels move apart and stay inside the drawing', () => {
  const { bottomY, marks } = layOutWellDrawing(
    { staticLevelFt: 237, pumpingLevelFt: 238, pumpSetFt: 239, depthFt: 240 },
    size,
  );

  expect(marks.map(mark => bottomY - mark.labelY)).toEqual([72, 48, 24, 0]);
});

test('an axis ends at a round number above its largest value', () => {
  expect(createLinearScale(421, 0, 100).ticks.map(tick => tick.value)).toEqual([
    0, 100, 200, 300, 400, 500,
  ]);
});
