import { parseNumberInput } from '../../domain/numberInput';
import { normalizeDecimalInput } from '../../utils/decimalInput';

test.each([
  { text: '6,625', isCommaDecimal: true, expected: 6.625 },
  { text: '12,5', isCommaDecimal: true, expected: 12.5 },
  { text: '1.250,50', isCommaDecimal: true, expected: NaN },
  { text: '6,625', isCommaDecimal: false, expected: 6625 },
  { text: '12,5', isCommaDecimal: false, expected: NaN },
])(
  '$text is $expected when isCommaDecimal is $isCommaDecimal',
  ({ text, isCommaDecimal, expected }) => {
    expect(parseNumberInput(normalizeDecimalInput(text, isCommaDecimal))).toBe(expected);
  },
);
