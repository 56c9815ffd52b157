import { formatNumber, formatTenths, joinDetails } from '@domain/format';
import { calculateCasingVolumeGal } from '@domain/pumps/casingVolume';
import {
  calculateDesignTdh,
  getFittingsLengthFt,
  getPressureSwitch,
  type SystemDesign,
} from '@domain/pumps/design';
import { findPipeOption, type PipeMaterial } from '@domain/pumps/pipeOptions';
import { drawHeading, drawKeyValues } from '../../../pdf/blocks';
import type { Pdf } from '../../../pdf/theme';

const materialNames: Record<PipeMaterial, string> = { pe: 'PE', pvc: 'PVC', steel: 'steel' };

/** Blank for an unknown figure, which `drawKeyValues` then leaves out. */
function formatMeasure(value: number | null, unit: string, maxDecimalPlaces?: number): string {
  return value === null ? '' : `${formatNumber(value, maxDecimalPlaces)} ${unit}`;
}

function formatPipe({ pipeOptionId }: SystemDesign): string {
  const pipe = findPipeOption(pipeOptionId);
  if (!pipe) {
    return '';
  }
  const name = `${formatNumber(pipe.nominalIn)} in ${materialNames[pipe.material]}`;
  return joinDetails(name, pipe.material === 'pvc' && `Sch ${pipe.schedule}`);
}

export function drawHead(pdf: Pdf, design: SystemDesign): void {
  const { pressureFt, frictionFt, tdhFt } = calculateDesignTdh(design);
  const parts = {
    Lift: design.inputs.pumpLevelFt,
    Rise: design.inputs.elevFt,
    Pressure: pressureFt,
    Friction: frictionFt,
  };
  drawHeading(pdf, `Total dynamic head: ${formatTenths(tdhFt)} ft`);
  drawKeyValues(
    pdf,
    Object.entries(parts).map(([label, feet]) => ({ label, value: `${formatTenths(feet)} ft` })),
  );
}

export function drawInputs(pdf: Pdf, design: SystemDesign): void {
  const { inputs, options } = design;
  const pressureSwitch = getPressureSwitch(inputs.psi, options);
  const values = {
    Flow: formatMeasure(inputs.flowGpm, 'gpm'),
    Pressure: formatMeasure(inputs.psi, 'psi'),
    'Pumping level': formatMeasure(inputs.pumpLevelFt, 'ft'),
    'Rise to tank': formatMeasure(inputs.elevFt, 'ft'),
    Pipe: formatPipe(design),
    'Pipe length': formatMeasure(inputs.pipeLenFt, 'ft'),
    'Inside diameter': formatMeasure(inputs.pipeIdIn, 'in'),
    'C factor': formatNumber(inputs.c),
    'Fittings, as pipe': formatMeasure(getFittingsLengthFt(design) || null, 'ft'),
    'Pressure switch': pressureSwitch
      ? `${formatNumber(pressureSwitch.cutInPsi)}/${formatNumber(pressureSwitch.cutOutPsi)} psi`
      : '',
    'Run time per start': formatMeasure(options.runTimeMinutes, 'min'),
    'Pump set at': formatMeasure(options.pumpSetFt, 'ft'),
    'Well depth': formatMeasure(options.wellDepthFt, 'ft'),
    'Static level': formatMeasure(options.staticLevelFt, 'ft'),
    Casing: formatMeasure(options.casingIn, 'in'),
    Yield: formatMeasure(options.yieldGpm, 'gpm'),
    'Water in the casing': formatMeasure(calculateCasingVolumeGal(options), 'gal', 0),
  };
  drawHeading(pdf, 'Inputs');
  drawKeyValues(
    pdf,
    Object.entries(values).map(([label, value]) => ({ label, value })),
  );
}
