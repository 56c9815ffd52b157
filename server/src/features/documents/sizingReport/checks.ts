import { formatNumber, formatTenths } from '@domain/format';
import { findBestFlowGpm } from '@domain/pumps/bestFlow';
import { getPressureSwitch, type SystemDesign } from '@domain/pumps/design';
import {
  checkNames,
  maxVelocityFps,
  type CheckName,
  type CheckStatus,
  type PumpEvaluation,
} from '@domain/pumps/evaluation';
import { drawHeading } from '../../../pdf/blocks';
import { drawTable, type TableCell } from '../../../pdf/table';
import type { Pdf } from '../../../pdf/theme';

const checkTitles: Record<CheckName, string> = {
  casing: 'Fits the casing',
  submergence: 'Stays under water',
  cutOut: 'Reaches cut-out pressure',
  yield: 'Well can keep up',
  runout: 'Stays on its curve',
  bestFlow: 'Runs near its best flow',
  velocity: 'Pipe is large enough',
};

const resultCells: Record<CheckStatus, TableCell> = {
  passed: { text: 'Yes', color: 'success' },
  failed: { text: 'No', color: 'error' },
  skipped: { text: 'Not checked', color: 'muted' },
};

const flowFitPrefixes = { below: 'Oversized: best', near: 'Best', above: 'Undersized: best' };

function describeFigures(
  { model, checkedGpm, velocityFps, flowFit }: PumpEvaluation,
  { inputs, options }: SystemDesign,
): Record<CheckName, string> {
  return {
    casing: `${model.diameterIn} in pump, ${options.casingIn} in casing`,
    submergence: `Set at ${options.pumpSetFt} ft, pumping level ${inputs.pumpLevelFt} ft`,
    cutOut: `Cut-out is ${getPressureSwitch(inputs.psi, options)?.cutOutPsi} psi`,
    yield: `Draws ${formatTenths(checkedGpm)} gpm, and the yield is ${options.yieldGpm} gpm`,
    runout: `Its limit is ${formatNumber(model.maxGpm)} gpm at static level`,
    bestFlow: `${flowFitPrefixes[flowFit]} near ${formatNumber(findBestFlowGpm(model), 0)} gpm`,
    velocity: `${formatTenths(velocityFps)} ft/s, and the limit is ${maxVelocityFps} ft/s`,
  };
}

export function drawChecks(pdf: Pdf, pump: PumpEvaluation, design: SystemDesign): void {
  const figures = describeFigures(pump, design);
  drawHeading(pdf, 'Checks', 200);
  drawTable(
    pdf,
    [{ title: 'Check', width: 170 }, { title: 'Result', width: 88 }, { title: 'Figures' }],
    checkNames.map(name => [
      checkTitles[name],
      resultCells[pump.checks[name]],
      pump.checks[name] === 'skipped' ? '' : figures[name],
    ]),
  );
}
