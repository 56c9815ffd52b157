import { expect } from '@playwright/test';
import { addDays, toCalendarDate } from '../../domain/calendar';
import { createCustomerWithWell } from './backend';

export function getCompanyDate(dayOffset = 0) {
  return addDays(toCalendarDate(new Date().toISOString(), 'America/Chicago'), dayOffset);
}

/** A company with an office member, Crew 1, and Crew 2 with a technician. */
export async function createCompanyWithCrews(backend) {
  const owner = await backend.createOwner();
  const office = await backend.createMember(owner, 'office');
  const tech = await backend.createMember(owner, 'tech');
  const firstCrew = await owner.create('/crews', { name: 'Crew 1', color: '#1583B0' });
  const secondCrew = await owner.create('/crews', { name: 'Crew 2', color: '#C2640F' });
  await owner.call('PUT', `/members/${tech.memberId}/crew`, { crewId: secondCrew.id });
  const { site } = await createCustomerWithWell(owner);
  return {
    office,
    tech,
    firstCrew,
    secondCrew,
    /** Adds a job for Crew 1 today, unless `fields` says otherwise. */
    createJob: (title, fields = {}) =>
      owner.create('/jobs', {
        siteId: site.id,
        title,
        crewId: firstCrew.id,
        date: getCompanyDate(),
        ...fields,
      }),
    async loadJobs() {
      return backend.queryDatabase(
        'select title, crew_id as "crewId", date from jobs where company_id = $1 order by "order"',
        [owner.companyId],
      );
    },
  };
}

export function getColumn({ page }, name) {
  return page.getByRole('group', { name, exact: true });
}

export function getCard({ page }, title) {
  return page.getByRole('group').getByRole('button', { name: new RegExp(`^${title}`) });
}

/** Long-presses a job's card until it is lifted, and leaves the pointer down. */
export async function liftCard(phone, title) {
  await getCard(phone, title).hover();
  await phone.page.mouse.down();
  await expect(getCard(phone, title)).toHaveCount(0);
}

/** Moves the pointer to the horizontal middle of `locator`, at `heightRatio` of its height. */
export async function dragOver({ page }, locator, heightRatio = 0.5) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height * heightRatio, { steps: 8 });
}

/** Releases the pointer after the frames in which the Board finds the drop target. */
export async function dropCard({ page }) {
  await page.evaluate(
    () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await page.mouse.up();
}
