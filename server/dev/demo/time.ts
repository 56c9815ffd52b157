import { randomUUID } from 'node:crypto';
import {
  addDays,
  getWeekStart,
  toCalendarDate,
  toInstant,
  type CalendarDate,
} from '@domain/calendar';
import type { Mutation } from '@domain/mutations';
import type { Actor } from '@domain/permissions';
import { recordClockIn, recordClockOut, type ClockEvent } from '@domain/time/clockSteps';
import { defaultWeekStartDay } from '@domain/time/records';
import { buildApproval } from '@domain/time/week';
import { runCompanyWrite, runRuleSteps, type CompanyWrite } from '../../src/records/companyWrite';
import { selectRecords, type CompanyScope } from '../../src/records/recordQueries';
import type { DemoWell } from './customers';
import { applySeedMutations, type SeedContext } from './seedContext';

const timeZone = 'America/Chicago';
const dayCount = 21;
const hourMs = 60 * 60 * 1000;

const schedules = [
  {
    login: 'firstTech',
    source: 'phone',
    starts: ['07:02', '06:55', '07:15', '06:48'],
    ends: ['15:30', '16:10', '15:00', '16:45', '15:20'],
  },
  {
    login: 'secondTech',
    source: 'phone',
    starts: ['07:05', '07:00', '06:58'],
    ends: ['15:05', '14:40', '15:35', '14:50'],
  },
  {
    login: 'mechanic',
    source: 'kiosk',
    starts: ['06:30', '06:34'],
    ends: ['14:00', '14:15', '13:45'],
  },
  { login: 'office', source: 'kiosk', starts: ['08:00', '07:56'], ends: ['15:30', '15:34'] },
] as const;

const pieceKinds = [
  { name: 'Drop pipe set', unit: 'ft', rateCents: 25, qty: 240 },
  { name: 'Pump pulled', unit: 'pump', rateCents: 3000, qty: 1 },
];

/** The weekdays of the last three weeks, oldest first. */
function listWorkDays(today: CalendarDate): CalendarDate[] {
  return Array.from({ length: dayCount }, (_item, index) =>
    addDays(today, index - dayCount),
  ).filter(date => ![0, 6].includes(new Date(date).getUTCDay()));
}

async function seedShift(
  write: CompanyWrite,
  event: Omit<ClockEvent, 'shiftId'>,
  outAt: string | null,
): Promise<string> {
  const clockIn = { ...event, shiftId: randomUUID() };
  await write.saveChanges(await runRuleSteps(write, recordClockIn(clockIn)));
  if (outAt) {
    await write.saveChanges(await runRuleSteps(write, recordClockOut({ ...clockIn, at: outAt })));
  }
  return clockIn.shiftId;
}

/** The last two work days get a forgotten clock-out and a second clock-in at the kiosk. */
async function seedShifts(
  write: CompanyWrite,
  actors: SeedContext['actors'],
  workDays: CalendarDate[],
): Promise<void> {
  for (const { login, source, starts, ends } of schedules) {
    const { memberId } = actors[login];
    for (const [index, date] of workDays.entries()) {
      const isForgotten = login === 'mechanic' && date === workDays.at(-2);
      const start = starts[index % starts.length] ?? starts[0];
      const end = isForgotten ? '23:40' : (ends[index % ends.length] ?? ends[0]);
      await seedShift(
        write,
        { memberId, source, at: toInstant(date, start, timeZone) },
        toInstant(date, end, timeZone),
      );
      if (login === 'secondTech' && date === workDays.at(-1)) {
        await seedShift(
          write,
          { memberId, source: 'kiosk', at: toInstant(date, '07:20', timeZone) },
          null,
        );
      }
    }
  }
  const at = new Date(Date.now() - 2.65 * hourMs).toISOString();
  await seedShift(write, { memberId: actors.firstTech.memberId, source: 'phone', at }, null);
}

async function seedPieceWork(
  { services, actors }: SeedContext,
  scope: CompanyScope,
  workDays: CalendarDate[],
  wells: DemoWell[],
): Promise<void> {
  const jobs = await selectRecords(scope, 'job')
    .where(
      'wellId',
      'in',
      wells.map(well => well.wellId),
    )
    .where('status', 'in', ['in_progress', 'done', 'invoiced'])
    .execute();
  const kinds = pieceKinds.map(kind => ({ ...kind, id: randomUUID() }));
  const creations = kinds.map(({ id, name, unit, rateCents }): Mutation => ({
    type: 'createPieceKind',
    input: { id, name, unit, rateCents },
  }));
  await applySeedMutations(services, actors.office, creations);
  // By weekday, so that every full week has piece work for both technicians.
  const techniciansByWeekday: Record<number, Actor> = { 2: actors.firstTech, 4: actors.secondTech };
  for (const [index, date] of workDays.entries()) {
    const technician = techniciansByWeekday[new Date(date).getUTCDay()];
    if (!technician) {
      continue;
    }
    const jobId = jobs[index % jobs.length]?.id ?? '';
    const entries = kinds.map(({ id: kindId, qty }): Mutation => ({
      type: 'logPieceWork',
      input: { id: randomUUID(), jobId, kindId, date, qty },
    }));
    await applySeedMutations(services, technician, entries);
  }
}

/** The office has corrected one recent shift, and approved the weeks before the flagged days. */
async function seedReview(
  { services, actors }: SeedContext,
  scope: CompanyScope,
  workDays: CalendarDate[],
): Promise<void> {
  const [editedDate = '', firstFlaggedDate = ''] = workDays.slice(-3);
  const weekStart = getWeekStart(firstFlaggedDate, defaultWeekStartDay);
  const editedShift = await selectRecords(scope, 'shift')
    .where('memberId', '=', actors.firstTech.memberId)
    .where('inAt', '>=', toInstant(editedDate, '00:00', timeZone))
    .orderBy('inAt')
    .executeTakeFirstOrThrow();
  const edit = {
    id: editedShift.id,
    editId: randomUUID(),
    outAt: toInstant(editedDate, '17:00', timeZone),
    note: 'Went back to finish the wiring after clocking out',
  };
  await applySeedMutations(services, actors.office, [{ type: 'editShift', input: edit }]);
  const approval = buildApproval({
    shifts: await selectRecords(scope, 'shift')
      .where('outAt', '<', toInstant(weekStart, '00:00', timeZone))
      .execute(),
    pieceEntries: await selectRecords(scope, 'pieceEntry').where('date', '<', weekStart).execute(),
  });
  await applySeedMutations(services, actors.office, [{ type: 'approveTime', input: approval }]);
}

export async function seedTime(context: SeedContext, wells: DemoWell[]): Promise<void> {
  const scope = { database: context.services.database, companyId: context.actors.owner.companyId };
  const workDays = listWorkDays(toCalendarDate(new Date().toISOString(), timeZone));
  await runCompanyWrite(scope.database, scope.companyId, write =>
    seedShifts(write, context.actors, workDays),
  );
  await seedPieceWork(context, scope, workDays, wells);
  await seedReview(context, scope, workDays);
}
