import type { PressureSwitch } from './design';

export interface PressureTank extends PressureSwitch {
  prechargePsi: number;
  /** The water that the tank must deliver between cut-out and cut-in. */
  drawdownGal: number;
  /** The smallest total volume with that drawdown, in whole gallons. */
  minVolumeGal: number;
}

const atmosphericPsi = 14.7;
const prechargeOffsetPsi = 2;

function getPrechargePsi(cutInPsi: number): number {
  return Math.max(0, cutInPsi - prechargeOffsetPsi);
}

/** The part of a tank's volume that it delivers in one cycle, by Boyle's law. */
export function calculateDrawdownFraction({ cutInPsi, cutOutPsi }: PressureSwitch): number {
  const absolutePrechargePsi = getPrechargePsi(cutInPsi) + atmosphericPsi;
  return (
    absolutePrechargePsi / (cutInPsi + atmosphericPsi) -
    absolutePrechargePsi / (cutOutPsi + atmosphericPsi)
  );
}

export function sizePressureTank(
  flowGpm: number,
  runTimeMinutes: number,
  pressureSwitch: PressureSwitch,
): PressureTank {
  const drawdownGal = flowGpm * runTimeMinutes;
  return {
    ...pressureSwitch,
    prechargePsi: getPrechargePsi(pressureSwitch.cutInPsi),
    drawdownGal,
    minVolumeGal: Math.ceil(drawdownGal / calculateDrawdownFraction(pressureSwitch)),
  };
}
