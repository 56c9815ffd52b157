import type { Equipment } from './records';

/** Serials compare trimmed and without case. */
export function normalizeSerial(serial: string): string {
  return serial.trim().toUpperCase();
}

/** Pipe and wire have no serial, and the label of an item already in the well may be unreadable. */
export function isSerialRequired({ type, installJobId }: Equipment): boolean {
  return installJobId !== null && type !== 'pipe' && type !== 'wire';
}
