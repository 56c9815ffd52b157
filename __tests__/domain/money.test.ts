import { calculateTotals } from '../../domain/money';

const buildLine = (unitCents, qty = 1, taxable = true) => ({ unitCents, qty, taxable });

test.each([
  ['$2.00 at 7.25%', [buildLine(200)], 7.25, 15],
  ['$8,180.00 at 9.975%', [buildLine(818_000)], 9.975, 81_596],
  ['three lines of $10.10 at 5%', [buildLine(1010), buildLine(1010), buildLine(1010)], 5, 152],
])('the tax on %s is rounded half-up once', (_name, lines, taxRate, expectedTax) => {
  expect(calculateTotals(lines, taxRate).tax).toBe(expectedTax);
});

test('each line is rounded before the lines are added', () => {
  expect(calculateTotals([buildLine(9555, 1.5), buildLine(9555, 1.5)], 0).total).toBe(28_666);
});

test('only taxable lines are taxed', () => {
  const totals = calculateTotals([buildLine(10_000), buildLine(5_000, 1, false)], 8);

  expect(totals).toEqual({ subtotal: 15_000, tax: 800, total: 15_800 });
});

test('a discount is rounded by its magnitude, so it cancels the same charge', () => {
  expect(calculateTotals([buildLine(9555, 1.5), buildLine(-9555, 1.5)], 0).subtotal).toBe(0);
});

test('a total is never negative', () => {
  expect(calculateTotals([buildLine(1000), buildLine(-5000)], 8)).toMatchObject({
    tax: 0,
    total: 0,
  });
});
