import { parseInchesInput, parseNumberInput } from '../../domain/numberInput';
import { checkSizingInputs, type SizingInputs } from '../../domain/sizing';
import { listFieldErrors } from '../../domain/validation';
import { formatFieldError } from '../../utils/errorText';

export type SizingValues = Record<keyof SizingInputs, string> & { pipeOptionId: string | null };

export interface ParsedSizing {
  /** `null` while a field is blank or wrong. */
  inputs: SizingInputs | null;
  /** A blank field has no error here, because the user has not reached it yet. */
  errorTexts: Partial<Record<keyof SizingInputs, string>>;
}

export function parseSizingValues(values: SizingValues): ParsedSizing {
  const numbers = {
    flowGpm: parseNumberInput(values.flowGpm),
    pumpLevelFt: parseNumberInput(values.pumpLevelFt),
    elevFt: parseNumberInput(values.elevFt),
    psi: parseNumberInput(values.psi),
    pipeLenFt: parseNumberInput(values.pipeLenFt),
    pipeIdIn: parseInchesInput(values.pipeIdIn),
    c: parseNumberInput(values.c),
  };
  const fieldErrors = listFieldErrors(checkSizingInputs(numbers));
  return {
    inputs: fieldErrors.length === 0 ? (numbers as SizingInputs) : null,
    errorTexts: Object.fromEntries(
      fieldErrors
        .filter(error => error.code !== 'required')
        .map(error => [error.field, formatFieldError(error)]),
    ),
  };
}
