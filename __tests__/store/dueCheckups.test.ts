import { selectDueCheckups } from '../../store/homeowners/dueCheckups';
import { buildTables } from '../../store/records/tables';

function buildWellChanges(id, dueDate, archivedType = '') {
  const records = {
    customer: { id },
    site: { id, customerId: id },
    well: { id, siteId: id },
    wellCare: { id, customerId: id, intervalMonths: 12, dueDate, jobId: null },
  };
  return Object.entries(records).map(([type, record]) => ({
    type,
    id,
    record: { ...record, archived: type === archivedType },
  }));
}

function listDueWellIds(...chunks) {
  const company = { type: 'company', id: 'company', record: { id: 'company', timeZone: 'UTC' } };
  const state = {
    session: { account: { membership: { companyId: 'company' } } },
    replica: { tables: buildTables([[company], ...chunks]) },
  };
  return selectDueCheckups(state, '2027-01-11').map(({ well }) => well.id);
}

test('due checkups are listed earliest first, without the upcoming ones', () => {
  const wellIds = listDueWellIds(
    buildWellChanges('due', '2027-01-20'),
    buildWellChanges('upcoming', '2027-06-01'),
    buildWellChanges('overdue', '2026-11-01'),
  );

  expect(wellIds).toEqual(['overdue', 'due']);
});

test.each(['customer', 'site', 'well'])('an archived %s has no due checkup', archivedType => {
  expect(listDueWellIds(buildWellChanges('due', '2027-01-20', archivedType))).toEqual([]);
});
