import { formatNumber } from '@domain/format';
import type { SystemDesign } from '@domain/pumps/design';
import { sizeMaterials, type DesignMaterials } from '@domain/pumps/materials';
import type { PowerSupply } from '@domain/pumps/motorWire';
import type { ChosenModel } from '@domain/pumps/records';
import { drawHeading, drawKeyValues } from '../../../pdf/blocks';
import type { Pdf } from '../../../pdf/theme';

function describeWire({ wire, wireRunFt }: DesignMaterials, powerSupply: PowerSupply): string {
  const [phaseCount, volts] = powerSupply.split('x');
  const run = `${formatNumber(wireRunFt)} ft on ${volts} V ${phaseCount === '1' ? 'single' : 'three'}-phase`;
  return wire
    ? `${wire.awg} AWG copper\n${run}. Good to ${formatNumber(wire.maxLengthFt)} ft. Local code and the motor’s manual come first.`
    : `No size in the table\nSee the motor’s manual for ${run}.`;
}

function describeTank({ tank }: DesignMaterials): string {
  if (!tank) {
    return 'Not sized';
  }
  const setting = `${formatNumber(tank.cutInPsi)}/${formatNumber(tank.cutOutPsi)} psi`;
  return `${formatNumber(tank.minVolumeGal)} gal or larger\n${formatNumber(tank.drawdownGal, 1)} gal of drawdown at ${setting}.\nPrecharge to ${formatNumber(tank.prechargePsi)} psi.`;
}

export function drawMaterials(pdf: Pdf, design: SystemDesign, chosenModel: ChosenModel): void {
  const materials = sizeMaterials(design, chosenModel);
  drawHeading(pdf, 'Wire and tank');
  drawKeyValues(
    pdf,
    [
      { label: 'Motor wire', value: describeWire(materials, design.options.powerSupply) },
      { label: 'Pressure tank', value: describeTank(materials) },
    ],
    { columnCount: 2 },
  );
}
