import { parseNumberInput } from '../../domain/numberInput';
import { formatNumberInput } from '../../utils/format';

export function formatNumberValues<Name extends string>(
  names: readonly Name[],
  fields: Record<NoInfer<Name>, number | null>,
): Record<Name, string> {
  return Object.fromEntries(names.map(name => [name, formatNumberInput(fields[name])])) as Record<
    Name,
    string
  >;
}

export function parseNumberValues<Name extends string>(
  names: readonly Name[],
  values: Record<NoInfer<Name>, string>,
): Record<Name, number | null> {
  return Object.fromEntries(names.map(name => [name, parseNumberInput(values[name])])) as Record<
    Name,
    number | null
  >;
}
