import { blankRatings, pickRatings } from '../../domain/equipment/ratings';
import type { EquipmentFields } from '../../domain/equipment/records';
import { parseInchesInput, parseNumberInput } from '../../domain/numberInput';
import { formatNumberInput } from '../../utils/format';

type NumberField =
  'flowGpm' | 'hp' | 'volts' | 'settingDepthFt' | 'gallons' | 'pipeSizeIn' | 'lengthFt';

/** An item's fields as a form holds them, with each number as typed. */
export type ItemValues = Omit<EquipmentFields, NumberField> & Record<NumberField, string>;

export const blankItem: EquipmentFields = {
  type: 'pump',
  make: '',
  model: '',
  serial: '',
  photoFileId: null,
  ...blankRatings,
};

/** 1/3 hp is a standard motor size, and has no finite decimal form. */
function formatHorsepowerInput(hp: number | null): string {
  return hp === 1 / 3 ? '1/3' : formatNumberInput(hp);
}

export function formatItemValues(item: EquipmentFields): ItemValues {
  const { type, make, model, serial, photoFileId, phase, wireGauge } = item;
  return {
    type,
    make,
    model,
    serial,
    photoFileId,
    phase,
    wireGauge,
    flowGpm: formatNumberInput(item.flowGpm),
    hp: formatHorsepowerInput(item.hp),
    volts: formatNumberInput(item.volts),
    settingDepthFt: formatNumberInput(item.settingDepthFt),
    gallons: formatNumberInput(item.gallons),
    pipeSizeIn: formatNumberInput(item.pipeSizeIn),
    lengthFt: formatNumberInput(item.lengthFt),
  };
}

export function parseItemValues(values: ItemValues): EquipmentFields {
  const { type, photoFileId, phase, wireGauge } = values;
  return {
    type,
    make: values.make.trim(),
    model: values.model.trim(),
    serial: values.serial.trim(),
    photoFileId,
    ...pickRatings(type, {
      phase,
      wireGauge,
      flowGpm: parseNumberInput(values.flowGpm),
      // Horsepower is written in fractions too, such as 3/4 or 1 1/2.
      hp: parseInchesInput(values.hp),
      volts: parseNumberInput(values.volts),
      settingDepthFt: parseNumberInput(values.settingDepthFt),
      gallons: parseNumberInput(values.gallons),
      pipeSizeIn: parseInchesInput(values.pipeSizeIn),
      lengthFt: parseNumberInput(values.lengthFt),
    }),
  };
}
