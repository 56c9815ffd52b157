import { addDays, toCalendarDate } from '@domain/calendar';
import { putRecord } from '@domain/records';
import { inviteHomeowner } from '../../src/features/homeowners/links';
import { runCompanyWrite } from '../../src/records/companyWrite';
import { getDemoWell, type DemoWell } from './customers';
import { applySeedMutations, type SeedContext } from './seedContext';

const demoCheckups = [
  { customerName: 'Dana Whitfield', intervalMonths: 12, dayOffset: 140 },
  { customerName: 'Marisol Acosta', intervalMonths: 12, dayOffset: -19 },
  { customerName: 'Abbott Dairy', intervalMonths: 6, dayOffset: 6 },
  { customerName: 'Jo Burke', intervalMonths: 24, dayOffset: 21 },
  { customerName: 'Briar Nursery', intervalMonths: 6, dayOffset: 95 },
];

export async function seedHomeowners(
  { services, actors }: SeedContext,
  wells: DemoWell[],
): Promise<void> {
  const now = new Date().toISOString();
  const today = toCalendarDate(now, 'America/Chicago');
  await applySeedMutations(
    services,
    actors.office,
    demoCheckups.map(({ customerName, intervalMonths, dayOffset }) => ({
      type: 'setWellCare',
      input: {
        id: getDemoWell(wells, customerName).wellId,
        intervalMonths,
        dueDate: addDays(today, dayOffset),
      },
    })),
  );
  // A real invite, so that the dev inbox holds the address of the homeowner app.
  const { companyId } = actors.office;
  const { customerId } = getDemoWell(wells, 'Dana Whitfield');
  const link = await inviteHomeowner(services, companyId, customerId, {
    method: 'email',
    recipient: 'danawhitfield@example.com',
  });
  await runCompanyWrite(services.database, companyId, write =>
    write.saveChanges([putRecord('homeownerLink', { ...link, linkedAt: now })]),
  );
}
