import { createCustomerWithWell } from '../support/backend';
import { createCompanyWithCrews, getCompanyDate } from '../support/board';
import { test } from '../support/fixtures';
import { addJobPhoto, drawSignature } from '../support/jobs';

test('a technician’s day', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('cody'));
  await capture('jobs-01-today');
  await phone.tap('Open job');
  await capture('jobs-02-detail');
  await phone.setOffline(true);
  await addJobPhoto(phone);
  await phone.getButton('Photo 1 of 1').waitFor();
  await addJobPhoto(phone);
  await phone.getText('Before tax').scrollIntoViewIfNeeded();
  await capture('jobs-03-detail-work');
  await phone.tap('Photo 1 of 2');
  await capture('jobs-04-photo');
  await phone.tap('Remove photo');
  await phone.getText('Remove this photo?').waitFor();
  await capture('jobs-24-remove-photo');
  await phone.tap('Cancel');
  await phone.tapText('Pull and set labor');
  await phone.fill({ Quantity: '12,5' });
  await phone.tap('Save');
  await capture('jobs-05-line');
  await phone.tap('Close');
  await phone.tap('Discard');
  await phone.tap('Complete job');
  await drawSignature(phone);
  await capture('jobs-06-complete');
  await phone.tap('Mark as done');
  await phone.getText(/^Signed by Dana/).scrollIntoViewIfNeeded();
  await capture('jobs-07-signed');
});

test('the office’s day', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('june'));
  await capture('jobs-08-dispatch');
  await phone
    .getText('Ready to invoice')
    .evaluate(heading => heading.scrollIntoView({ block: 'end' }));
  await capture('jobs-09-dispatch-lists');
  await phone.tap('2 new');
  await capture('jobs-10-inbox');
  await phone.tapText(/Nothing at the kitchen tap/);
  await capture('jobs-11-request');
  await phone.tap('Convert to job');
  await capture('jobs-12-convert');
});

test('a new call', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await phone.setOffline(true);
  await phone.tap('New call');
  await phone.tap('Find a customer');
  await capture('jobs-25-find-customer');
  await phone.tap('Close');
  await phone.fill({ Phone: '512-555-0143' });
  await capture('jobs-13-call-match');
  await phone.tap(/has this number/);
  await capture('jobs-26-call-customer');
  await phone.pickDateTime('Arrive from', '11:30');
  await phone.pickDateTime('Arrive by', '10:30');
  await phone.tap('Book job');
  await phone.getText('Choose a later time.').scrollIntoViewIfNeeded();
  await capture('jobs-14-call-errors');
  await phone.tap('Clear Arrive by');
  await phone.tap('Change');
  await phone.fill({
    Phone: '(737) 555-0199',
    Name: 'Aaronson-Featherstonehaugh Cattle & Irrigation Cooperative',
    Address: '18840 Old San Antonio Stagecoach Road North',
    Problem: 'No water at the stock tanks or the bunkhouse since the lightning storm',
  });
  await phone.tap('Book job');
  await capture('jobs-15-booked');
  await phone.tap(/Aaronson/);
  await capture('jobs-16-customer');
});

test('the sheets of a job', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await phone.tap('Open job');
  await phone.tap('Add line');
  await capture('jobs-18-price-picker');
  await phone.tap('Close');
  await phone.tap('Add note');
  await capture('jobs-19-note');
  await phone.tap('Close');
  await phone.tap('Add photo');
  await capture('jobs-20-photo-source');
  await phone.tap('Close');
  await phone.tap('More actions');
  await capture('jobs-27-menu');
  await phone.tap('Cancel job');
  await phone.getText('Cancel this job?').waitFor();
  await capture('jobs-21-cancel');
  await phone.tap('Keep job');
  await phone.tap('More actions');
  await phone.tap('Edit job');
  await capture('jobs-22-editor');
});

test('an empty day', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.createOwner());
  await capture('jobs-17-empty');
  await phone.openTab('More');
  await phone.tapText('Service requests');
  await capture('jobs-23-inbox-empty');
});

test('a job without a well', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const { site } = await createCustomerWithWell(owner);
  await owner.create('/jobs', {
    siteId: site.id,
    title: 'No water at the stock tanks or the bunkhouse since the lightning storm',
    isEmergency: true,
    date: getCompanyDate(),
    arrivalStart: '10:30',
    arrivalEnd: '12:30',
  });
  await phone.launch(owner);
  await capture('jobs-28-today-long');
  await phone.tap('Open job');
  await phone.tap(/Choose the well/);
  await capture('jobs-29-choose-well');
  await phone.tap('Add another well');
  await phone.getField('Well name').waitFor();
  await capture('jobs-30-new-well');
});

test('a finished day', async ({ phone, backend, capture }) => {
  const company = await createCompanyWithCrews(backend);
  const { id } = await company.createJob('Annual checkup', { crewId: company.secondCrew.id });
  await company.tech.call('POST', `/jobs/${id}/complete`);
  await phone.launch(company.tech);
  await phone.getText('Today’s job is done.').waitFor();
  await capture('jobs-31-all-done');
});

test('a mechanic reads a job', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('walt'));
  await phone.openTab('Board');
  await phone.tap(/^No water, pull pump/);
  await phone.getText('Parts and labor').scrollIntoViewIfNeeded();
  await capture('jobs-32-read-only');
});
