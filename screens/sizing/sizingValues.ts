import type { Well } from '../../domain/customers/records';
import { parseInchesInput, parseNumberInput } from '../../domain/numberInput';
import {
  checkDesign,
  defaultDesignOptions,
  type DesignOptions,
  type SystemDesign,
} from '../../domain/pumps/design';
import { fittingTypes, type FittingType } from '../../domain/pumps/fittings';
import type { PowerSupply } from '../../domain/pumps/motorWire';
import { findPipeOption } from '../../domain/pumps/pipeOptions';
import type { SizingInputs } from '../../domain/sizing';
import { listFieldErrors } from '../../domain/validation';
import { formatFieldError } from '../../utils/errorText';
import { formatNumberInput } from '../../utils/format';

export type OptionField = Exclude<keyof DesignOptions, 'powerSupply' | 'fittingCounts'>;
type NumberField = keyof SizingInputs | OptionField | FittingType;

export type SizingValues = Record<NumberField, string> & {
  pipeOptionId: string | null;
  powerSupply: PowerSupply;
};

export interface ParsedSizing {
  /** `null` while a required field is blank or any field is wrong. */
  design: SystemDesign | null;
  /** A blank field has no error here, because the user has not reached it yet. */
  errorTexts: Partial<Record<NumberField, string>>;
}

export const optionFields: OptionField[] = [
  'staticLevelFt',
  'wellDepthFt',
  'casingIn',
  'yieldGpm',
  'pumpSetFt',
  'cutInPsi',
  'cutOutPsi',
  'runTimeMinutes',
  'wireRunFt',
];

/** What is recorded on `well` takes precedence over the older figures in `options`. */
function buildOptionValues(
  options: DesignOptions,
  well: Well | undefined,
): Pick<SizingValues, OptionField | FittingType | 'powerSupply'> {
  const current = {
    ...options,
    staticLevelFt: well?.staticLevelFt ?? options.staticLevelFt,
    wellDepthFt: well?.depthFt ?? options.wellDepthFt,
    casingIn: well?.casingIn ?? options.casingIn,
    yieldGpm: well?.yieldGpm ?? options.yieldGpm,
  };
  const texts = [
    ...optionFields.map(name => [name, formatNumberInput(current[name])]),
    ...fittingTypes.map(type => [type, formatNumberInput(options.fittingCounts[type] ?? null)]),
  ];
  return { ...Object.fromEntries(texts), powerSupply: options.powerSupply };
}

export function buildBlankValues(
  well: Well | undefined,
  pipeOptionId: string,
  pumpSetFt: number | null,
): SizingValues {
  const pipe = findPipeOption(pipeOptionId);
  return {
    flowGpm: '',
    // Never the static level: the water is lower while pumping, and the pump would be too small.
    pumpLevelFt: formatNumberInput(well?.pumpingLevelFt ?? null),
    elevFt: '0',
    psi: '50',
    pipeLenFt: '',
    pipeOptionId,
    pipeIdIn: formatNumberInput(pipe?.insideDiameterIn ?? null),
    c: formatNumberInput(pipe?.c ?? null),
    ...buildOptionValues({ ...defaultDesignOptions, pumpSetFt }, well),
  };
}

export function buildValuesFromDesign(
  { inputs, pipeOptionId, options }: SystemDesign,
  well: Well | undefined,
): SizingValues {
  const texts = Object.entries(inputs).map(([name, value]) => [name, formatNumberInput(value)]);
  return { ...Object.fromEntries(texts), pipeOptionId, ...buildOptionValues(options, well) };
}

function parseOptions(values: SizingValues): DesignOptions {
  const numbers = optionFields.map(name => [name, parseNumberInput(values[name])]);
  const counts = fittingTypes
    .map(type => [type, parseNumberInput(values[type])])
    .filter(([, count]) => count !== null);
  return {
    ...Object.fromEntries(numbers),
    casingIn: parseInchesInput(values.casingIn),
    powerSupply: values.powerSupply,
    fittingCounts: Object.fromEntries(counts),
  };
}

export function parseSizingValues(values: SizingValues): ParsedSizing {
  const inputs = {
    flowGpm: parseNumberInput(values.flowGpm),
    pumpLevelFt: parseNumberInput(values.pumpLevelFt),
    elevFt: parseNumberInput(values.elevFt),
    psi: parseNumberInput(values.psi),
    pipeLenFt: parseNumberInput(values.pipeLenFt),
    pipeIdIn: parseInchesInput(values.pipeIdIn),
    c: parseNumberInput(values.c),
  };
  const design = { inputs, pipeOptionId: values.pipeOptionId, options: parseOptions(values) };
  const fieldErrors = listFieldErrors(checkDesign(design));
  return {
    design: fieldErrors.length === 0 ? (design as SystemDesign) : null,
    errorTexts: Object.fromEntries(
      fieldErrors
        .filter(error => error.code !== 'required')
        .map(error => [error.field, formatFieldError(error)]),
    ),
  };
}
