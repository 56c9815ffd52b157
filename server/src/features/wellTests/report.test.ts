import { expect, test } from 'vitest';
import { downloadPages, downloadText } from '../../../test/documents';
import { createOwner } from '../../../test/members';
import { postRecord } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { finishFlowTest, measurementFields, startFlowTest } from '../../../test/wellTests';

const server = await startTestServer();
const owner = await createOwner(server);

/** Finishes a test from a static level of 62 ft. Returns the path of its report. */
async function createReportPath(measurements) {
  const { id: flowTestId } = await startFlowTest(owner);
  await finishFlowTest(owner, flowTestId);
  for (const fields of measurements) {
    await postRecord(owner, '/flow-measurements', { flowTestId, ...measurementFields, ...fields });
  }
  return `/flow-tests/${flowTestId}/pdf`;
}

test('a running test has no report', async () => {
  const { id } = await startFlowTest(owner);

  const response = await owner.api.get(`/flow-tests/${id}/pdf`);

  expect([response.status, response.body.code]).toEqual([409, 'flow_test_not_finished']);
});

test('a test without measurements has a report with its static level', async () => {
  const path = await createReportPath([]);

  expect(await downloadText(owner, path)).toContain('Static level\n62 ft');
});

test('the specific capacity has three significant digits, on one line', async () => {
  const path = await createReportPath([{ levelFt: 62.7, flowGpm: 90 }]);

  expect(await downloadText(owner, path)).toContain('Specific capacity\n129 gpm/ft');
});

test('the levels of a table have the same number of decimals', async () => {
  const path = await createReportPath([{ levelFt: 70 }, { levelFt: 80.25 }]);

  expect(await downloadText(owner, path)).toContain('70.00 ft');
});

test('each recovery level lists the share of the drawdown that it regained', async () => {
  const path = await createReportPath([
    { levelFt: 82 },
    { phase: 'recovery', levelFt: 77, flowGpm: null },
    { phase: 'recovery', levelFt: 64, flowGpm: null },
  ]);

  const [, table] = (await downloadText(owner, path)).split('Regained');

  expect(table.match(/^\d+%$/gm)).toEqual(['25%', '90%']);
});

test('a long test keeps every measurement across its pages', async () => {
  const flows = Array.from({ length: 40 }, (_flow, index) => 100 + index);
  const path = await createReportPath(flows.map(flowGpm => ({ flowGpm })));

  const [, ...tablePages] = (await downloadPages(owner, path)).join('\n').split('Water level');

  expect(tablePages.length).toBeGreaterThan(1);
  expect(tablePages.join('').match(/^\d+ gpm$/gm)).toHaveLength(flows.length);
});
