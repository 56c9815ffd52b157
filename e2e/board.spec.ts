import dayjs from 'dayjs';
import {
  createCompanyWithCrews,
  dragOver,
  dropCard,
  getCard,
  getColumn,
  getCompanyDate,
  liftCard,
} from './support/board';
import { expect, test } from './support/fixtures';

let company;

test.beforeEach(async ({ backend }) => {
  company = await createCompanyWithCrews(backend);
});

async function openBoard(phone, session = company.office) {
  await phone.launch(session);
  await phone.openTab('Board');
}

async function loadJobTitles() {
  return (await company.loadJobs()).map(job => job.title);
}

test('acceptance 6: a job dragged to Crew 2 appears on Today for its technician', async ({
  phone,
  openPhone,
}) => {
  await company.createJob('Replace pressure tank');
  const techPhone = await openPhone();
  await techPhone.launch(company.tech);
  await expect(techPhone.getText('Replace pressure tank')).toBeHidden();
  await openBoard(phone);

  await liftCard(phone, 'Replace pressure tank');
  await dragOver(phone, phone.page.getByRole('radio', { name: /^Crew 2/ }));
  await dropCard(phone);

  await expect(getColumn(phone, 'Crew 2')).toContainText('Replace pressure tank');
  await expect(techPhone.getText('Job for your crew: Replace pressure tank · Today')).toBeVisible();
  await expect(techPhone.getText('Replace pressure tank')).toBeVisible();
});

test("a teammate's move appears on the Board without a refresh", async ({ phone }) => {
  const { id, date, order } = await company.createJob('Flow test');
  await openBoard(phone, company.tech);
  await expect(getColumn(phone, 'Crew 1')).toContainText('Flow test');

  await company.office.call('POST', `/jobs/${id}/move`, {
    crewId: company.secondCrew.id,
    date,
    order,
  });

  await expect(getColumn(phone, 'Crew 2')).toContainText('Flow test');
});

test('holding a job at the edge scrolls to the last column', async ({ phone }) => {
  await company.createJob('Flow test');
  await openBoard(phone);

  await liftCard(phone, 'Flow test');
  await phone.page.mouse.move(385, 500, { steps: 8 });
  await expect(getColumn(phone, 'No date')).toBeInViewport({ ratio: 0.99 });
  await dragOver(phone, getColumn(phone, 'No date'));
  await dropCard(phone);

  await expect.poll(company.loadJobs).toMatchObject([{ crewId: company.firstCrew.id, date: null }]);
});

test('dragging a job above another reorders the day', async ({ phone }) => {
  for (const title of ['First', 'Second', 'Third']) {
    await company.createJob(title);
  }
  await openBoard(phone);

  await liftCard(phone, 'Third');
  await dragOver(phone, getCard(phone, 'Second'), 0.2);
  await dropCard(phone);

  await expect.poll(loadJobTitles).toEqual(['First', 'Third', 'Second']);
});

test('holding a job at the bottom scrolls a long column', async ({ phone }) => {
  for (const letter of 'ABCDEFGHIJKL') {
    await company.createJob(`Job ${letter}`);
  }
  await openBoard(phone);

  await liftCard(phone, 'Job A');
  await dragOver(phone, getColumn(phone, 'Crew 1'), 0.98);
  await expect(getCard(phone, 'Job L')).toBeInViewport({ ratio: 0.95 });
  await dropCard(phone);

  await expect.poll(async () => (await loadJobTitles()).at(-1)).toBe('Job A');
});

test('dropping a job on a day changes its date and keeps its crew', async ({ phone }) => {
  await company.createJob('Flow test');
  const isSunday = dayjs(getCompanyDate()).day() === 0;
  const date = getCompanyDate(isSunday ? -1 : 1);
  await openBoard(phone);

  await liftCard(phone, 'Flow test');
  await dragOver(phone, phone.page.getByLabel(dayjs(date).format('dddd, MMMM D,')));
  await dropCard(phone);

  await expect.poll(company.loadJobs).toMatchObject([{ crewId: company.firstCrew.id, date }]);
});

test("on a tablet, a job is dragged to another crew's day in the Week view", async ({ phone }) => {
  await company.createJob('Flow test');
  await phone.page.setViewportSize({ width: 1180, height: 820 });
  await openBoard(phone);
  await phone.tapText('Week');
  const dayHeader = getColumn(phone, 'Crew 2').getByText(/^Wed, /);
  const dayText = await dayHeader.textContent();

  await liftCard(phone, 'Flow test');
  await dragOver(phone, dayHeader);
  await dropCard(phone);

  await expect.poll(company.loadJobs).toMatchObject([{ crewId: company.secondCrew.id }]);
  expect(dayjs((await company.loadJobs())[0].date).format('ddd, MMM D')).toBe(dayText);
});

test('a phone in landscape, which has no calendar, steps from day to day', async ({ phone }) => {
  await company.createJob('Flow test', { date: getCompanyDate(1) });
  await phone.page.setViewportSize({ width: 844, height: 390 });
  await openBoard(phone);

  await phone.tap('Next day');

  await expect(getColumn(phone, 'Crew 1')).toContainText('Flow test');
});
