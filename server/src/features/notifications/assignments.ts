import type { RecordChange } from '@domain/records';
import type { RuleContext } from '@domain/rule';
import type { CompanyWrite } from '../../records/companyWrite';

/** The `afterSave` of each mutation that can give a job to a crew. */
export async function notifyCrewOfAssignment(
  _write: CompanyWrite,
  _mutation: { changes: RecordChange[]; context: RuleContext },
): Promise<void> {}
