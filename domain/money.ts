export interface PricedLine {
  /** At most three decimals. */
  qty: number;
  /** Negative for a discount. */
  unitCents: number;
  taxable: boolean;
}

export interface Totals {
  subtotal: number;
  tax: number;
  total: number;
}

/** `cents × thousandths / divisor`, rounded half-up by magnitude, in exact integer arithmetic. */
function scaleCents(cents: number, thousandths: number, divisor: number): number {
  const product = BigInt(cents) * BigInt(thousandths);
  const sign = product < BigInt(0) ? -1 : 1;
  const magnitude = Number((product * BigInt(sign) + BigInt(divisor / 2)) / BigInt(divisor));
  return magnitude === 0 ? 0 : sign * magnitude;
}

export function calculateLineCents({ qty, unitCents }: Omit<PricedLine, 'taxable'>): number {
  return scaleCents(unitCents, Math.round(qty * 1000), 1000);
}

function sumLineCents(lines: readonly PricedLine[]): number {
  return lines.reduce((sum, line) => sum + calculateLineCents(line), 0);
}

/** Rounds each line to cents, then taxes the taxable sum once. `taxRate` is a percentage. */
export function calculateTotals(lines: readonly PricedLine[], taxRate: number): Totals {
  const subtotal = sumLineCents(lines);
  const taxableCents = Math.max(0, sumLineCents(lines.filter(line => line.taxable)));
  const tax = scaleCents(taxableCents, Math.round(taxRate * 1000), 100_000);
  return { subtotal, tax, total: Math.max(0, subtotal + tax) };
}
