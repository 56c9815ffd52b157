import { toCalendarDate, type CalendarDate } from '../calendar';
import { requireRecord, type RuleContext, type RuleSteps } from '../rule';

/** The date of `occurredAt` in the company's time zone. */
export function* findToday({
  companyId,
  occurredAt,
}: Pick<RuleContext, 'companyId' | 'occurredAt'>): RuleSteps<CalendarDate> {
  const { timeZone } = yield* requireRecord('company', companyId);
  return toCalendarDate(occurredAt, timeZone);
}
