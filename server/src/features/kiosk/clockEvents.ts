import { DomainError } from '@domain/errors';
import type { QueuedClockEvent } from '@domain/kiosk/roster';
import type { RecordChange } from '@domain/records';
import { requireRecord, type RuleSteps } from '@domain/rule';
import { recordClockIn, recordClockOut, type ClockEvent } from '@domain/time/clockSteps';
import { runCompanyWrite, runRuleSteps, type CompanyWrite } from '../../records/companyWrite';
import type { CompanyScope } from '../../records/recordQueries';

type ClockSource = ClockEvent['source'];

function* applyEvent(event: QueuedClockEvent, source: ClockSource): RuleSteps<RecordChange[]> {
  const { memberId, shiftId, direction, at } = event;
  const { active } = yield* requireRecord('member', memberId);
  const recordEvent = direction === 'in' ? recordClockIn : recordClockOut;
  return yield* recordEvent({ memberId, shiftId, at, source, isFromDeactivatedMember: !active });
}

/** Shares `mutationResults` with sync, because a phone may already have pushed the same event. */
async function saveEventOnce(
  write: CompanyWrite,
  event: QueuedClockEvent,
  source: ClockSource,
): Promise<void> {
  const { database, companyId } = write;
  const { id, memberId } = event;
  const changes = await runRuleSteps(write, applyEvent(event, source));
  const insertedResult = await database
    .insertInto('mutationResults')
    .values({ companyId, memberId, id, result: JSON.stringify({ id, outcome: 'applied' }) })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedResult) {
    await write.saveChanges(changes);
  }
}

/** Returns the IDs of the events that are now recorded. A refusal does not block later events. */
export async function recordClockEvents(
  { database, companyId }: CompanyScope,
  events: QueuedClockEvent[],
  source: ClockSource,
): Promise<string[]> {
  if (events.length === 0) {
    return [];
  }
  return runCompanyWrite(database, companyId, async write => {
    const recordedIds: string[] = [];
    for (const event of events) {
      try {
        await saveEventOnce(write, event, source);
        recordedIds.push(event.id);
      } catch (error) {
        if (!(error instanceof DomainError)) {
          throw error;
        }
      }
    }
    return recordedIds;
  });
}
