import { createRuleRunner } from './rules';

/** A rule runner with a company in Chicago, one well, and the job `job` at that well. */
export function createJobRunner(jobFields = {}) {
  const company = { id: 'company', timeZone: 'America/Chicago', warrantyMonths: 12 };
  const rules = createRuleRunner([{ type: 'company', id: company.id, record: company }]);
  rules.apply('createCustomer', { id: 'customer', name: 'Dana' });
  rules.apply('createSite', { id: 'site', customerId: 'customer', address: '1 Rd' });
  rules.apply('createWell', { id: 'well', siteId: 'site', name: 'House well' });
  rules.apply('createJob', {
    id: 'job',
    siteId: 'site',
    wellId: 'well',
    title: 'No water',
    ...jobFields,
  });
  return rules;
}
