import { buildNewCompany } from '../domain/company/rules';
import { putRecord } from '../domain/records';
import { createRuleRunner } from './rules';

/** A rule runner with one well, `well`, that is 240 ft deep. */
export function createWellRunner(wellFields = {}) {
  const company = buildNewCompany({ id: 'company', name: 'Test', timeZone: 'America/Chicago' });
  const runner = createRuleRunner([putRecord('company', company)]);
  runner.apply('createCustomer', { id: 'customer', name: 'Dana' });
  runner.apply('createSite', { id: 'site', customerId: 'customer', address: '1 Rd' });
  runner.apply('createWell', {
    id: 'well',
    siteId: 'site',
    name: 'House',
    depthFt: 240,
    ...wellFields,
  });
  return runner;
}
