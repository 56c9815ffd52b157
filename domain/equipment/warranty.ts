import { addMonths, type CalendarDate } from '../calendar';
import type { Equipment } from './records';

/** `warrantyMonths` of 0 means that the company gives no warranty. */
export function getWarrantyEnd(
  installedAt: CalendarDate,
  warrantyMonths: number,
): CalendarDate | null {
  return warrantyMonths > 0 ? addMonths(installedAt, warrantyMonths) : null;
}

/** An installed item is judged on `today`, and a pulled item on the day that it came out. */
export function isUnderWarranty(item: Equipment, today: CalendarDate): boolean {
  return item.warrantyEndsAt !== null && (item.pulledAt ?? today) <= item.warrantyEndsAt;
}
