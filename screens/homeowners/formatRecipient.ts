import type { HomeownerContact } from '../../domain/homeowners/records';

/** Writes a North American number as `(512) 555-0142`, and leaves any other recipient as it is. */
export function formatRecipient({ recipient }: HomeownerContact): string {
  return recipient.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}
