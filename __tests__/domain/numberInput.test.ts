import { parseCentsInput, parseInchesInput, parseNumberInput } from '../../domain/numberInput';

test.each([
  ['1,250', 1250],
  ['$1,250.50', 1250.5],
  ['.5', 0.5],
  [' 12 ', 12],
  ['-15', -15],
  ['12.', 12],
])('%j is the number %f', (text, expected) => {
  expect(parseNumberInput(text)).toBe(expected);
});

test.each(['12,5', '1e3', '0,500', '1.2.3', '0x10', '12 ft', '-', '1 1/4'])(
  '%j is not a number',
  text => {
    expect(parseNumberInput(text)).toBeNaN();
  },
);

test('blank text is no value', () => {
  expect(parseNumberInput('  ')).toBeNull();
});

test.each([
  ['1 1/4', 1.25],
  ['6-5/8', 6.625],
  ['3/4', 0.75],
  ['6', 6],
])('%j is %f inches', (text, expected) => {
  expect(parseInchesInput(text)).toBe(expected);
});

test.each(['11/4', '1/0'])('the fraction %j is refused', text => {
  expect(parseInchesInput(text)).toBeNaN();
});

test.each([
  ['19.99', 1999],
  ['$1,250.50', 125050],
  ['1.005', NaN],
])('%j is %f cents', (text, expected) => {
  expect(parseCentsInput(text)).toBe(expected);
});
