import { defaultRunTimeMinutes, getPressureSwitch, type SystemDesign } from './design';
import type { PumpEvaluation } from './evaluation';
import { findMotorWire, type MotorWire } from './motorWire';
import { getDeliveredGpm } from './operatingPoint';
import { sizePressureTank, type PressureTank } from './pressureTank';
import type { ChosenModel } from './records';

export interface DesignMaterials {
  wireRunFt: number;
  /** `null` when the cable table has no entry for the motor and the run. */
  wire: MotorWire | null;
  /** `null` without a pressure switch, or when the pump's delivery is unknown. */
  tank: PressureTank | null;
}

export function toChosenModel({ model, headFt, operatingPoint }: PumpEvaluation): ChosenModel {
  const { id, brand, hp } = model;
  return {
    id,
    brand,
    model: model.model,
    hp,
    headFt,
    deliveredGpm: getDeliveredGpm(operatingPoint),
  };
}

/** Needs no curve, so it also serves a saved sizing whose brand is locked. */
export function sizeMaterials(
  { inputs, options }: SystemDesign,
  { hp, deliveredGpm }: ChosenModel,
): DesignMaterials {
  const wireRunFt = options.wireRunFt ?? inputs.pipeLenFt;
  const pressureSwitch = getPressureSwitch(inputs.psi, options);
  const runTimeMinutes = options.runTimeMinutes ?? defaultRunTimeMinutes;
  return {
    wireRunFt,
    wire: findMotorWire(hp, options.powerSupply, wireRunFt),
    tank:
      pressureSwitch && deliveredGpm !== null
        ? sizePressureTank(deliveredGpm, runTimeMinutes, pressureSwitch)
        : null,
  };
}
