import type { Invoice, Quote } from '@domain/billing/records';
import { getBalanceCents, isQuote } from '@domain/billing/status';
import { formatCents, formatNumber } from '@domain/format';
import { drawTotals, type LabeledValue } from '../../pdf/blocks';
import type { Pdf } from '../../pdf/theme';
import type { CountedPayment, DocumentRecords } from './documentRecords';

export function sumCountedCents(payments: CountedPayment[]): number {
  return payments.reduce((sum, { countedCents }) => sum + countedCents, 0);
}

function buildRow(label: string, cents: number): LabeledValue {
  return { label, value: formatCents(cents) };
}

function listPriceRows({ subtotal, tax, taxRate }: Quote | Invoice): LabeledValue[] {
  return [buildRow('Subtotal', subtotal), buildRow(`Tax (${formatNumber(taxRate)}%)`, tax)];
}

export function drawDocumentTotals(pdf: Pdf, { document, payments }: DocumentRecords): void {
  const totalRow = buildRow('Total', document.total);
  if (isQuote(document)) {
    drawTotals(pdf, listPriceRows(document), totalRow);
    return;
  }
  const deposits = payments.filter(({ payment }) => payment.quoteId !== null);
  const depositCents = Math.min(sumCountedCents(deposits), document.paidCents);
  const otherCents = document.paidCents - depositCents;
  drawTotals(
    pdf,
    [
      ...listPriceRows(document),
      totalRow,
      ...(depositCents > 0 ? [buildRow('Deposit paid', -depositCents)] : []),
      ...(otherCents > 0 ? [buildRow('Payments', -otherCents)] : []),
    ],
    buildRow('Balance due', getBalanceCents(document)),
  );
}
