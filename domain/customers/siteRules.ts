import { putRecord } from '../records';
import { requireRecord, requireUnusedId, type Patch, type Rule } from '../rule';
import { assertValid, checkNumber, checkText, maxLengths } from '../validation';
import { createArchiveRule } from './archiveRule';
import type { SiteFields } from './records';

function validateSite(site: SiteFields): void {
  assertValid({
    address: checkText(site.address, { required: true, maxLength: maxLengths.address }),
    lat: checkNumber(site.lat, { required: site.lng !== null, min: -90, max: 90 }),
    lng: checkNumber(site.lng, { required: site.lat !== null, min: -180, max: 180 }),
    accessNotes: checkText(site.accessNotes, { maxLength: maxLengths.notes }),
  });
}

const createSite: Rule<{ id: string; customerId: string; address: string } & Partial<SiteFields>> =
  {
    permission: 'customers.edit',
    *apply(input) {
      const site = { lat: null, lng: null, accessNotes: '', ...input, archived: false };
      validateSite(site);
      yield* requireRecord('customer', site.customerId);
      yield* requireUnusedId('site', site.id);
      return [putRecord('site', site)];
    },
  };

const updateSite: Rule<Patch<SiteFields>> = {
  permission: 'customers.edit',
  *apply(patch) {
    const site = { ...(yield* requireRecord('site', patch.id)), ...patch };
    validateSite(site);
    return [putRecord('site', site)];
  },
};

export const siteRules = {
  createSite,
  updateSite,
  archiveSite: createArchiveRule('site', { archived: true }),
  restoreSite: createArchiveRule('site', { archived: false }),
};
