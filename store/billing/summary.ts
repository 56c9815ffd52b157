import { lruMemoize } from '@reduxjs/toolkit';
import {
  calculateMonthlyIncome,
  calculateReceivables,
  type MonthlyIncome,
  type Receivables,
} from '../../domain/billing/summary';
import type { CalendarDate } from '../../domain/calendar';
import { createIncrementalSelector, diffRecords } from '../records/incremental';
import { listRecords } from '../records/queries';
import { selectCompany } from '../session/selectors';
import type { RootState } from '../types';

// Both results are sums, so an update subtracts a record's old version and adds its new one.

const getReceivablesSelector = lruMemoize((today: CalendarDate) =>
  createIncrementalSelector({
    types: ['invoice'],
    build: tables => calculateReceivables(listRecords(tables, 'invoice'), today),
    update({ owedCents, overdueCents }, previousTables, tables) {
      const diff = diffRecords(previousTables, tables, 'invoice');
      const removed = calculateReceivables(diff.removed, today);
      const added = calculateReceivables(diff.added, today);
      return {
        owedCents: owedCents - removed.owedCents + added.owedCents,
        overdueCents: overdueCents - removed.overdueCents + added.overdueCents,
      };
    },
  }),
);

export function selectReceivables(state: RootState, today: CalendarDate): Receivables {
  return getReceivablesSelector(today)(state);
}

const getIncomeSelector = lruMemoize((today: CalendarDate, timeZone: string) =>
  createIncrementalSelector({
    types: ['payment'],
    build: tables => calculateMonthlyIncome(listRecords(tables, 'payment'), today, timeZone),
    update(months, previousTables, tables) {
      const diff = diffRecords(previousTables, tables, 'payment');
      const removed = calculateMonthlyIncome(diff.removed, today, timeZone);
      const added = calculateMonthlyIncome(diff.added, today, timeZone);
      return months.map(({ monthStart, cents }, index) => ({
        monthStart,
        cents: cents - (removed[index]?.cents ?? 0) + (added[index]?.cents ?? 0),
      }));
    },
  }),
);

export function selectMonthlyIncome(state: RootState, today: CalendarDate): MonthlyIncome[] {
  return getIncomeSelector(today, selectCompany(state).timeZone)(state);
}
