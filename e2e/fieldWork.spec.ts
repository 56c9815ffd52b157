import { getChoice } from './support/equipment';
import { expect, test } from './support/fixtures';
import { addJobNote, drawSignature, photoFile } from './support/jobs';
import { openWell } from './support/phone';

async function createCompanyWithCrew(backend) {
  const owner = await backend.createOwner();
  const office = await backend.createMember(owner, 'office');
  const technician = await backend.createMember(owner, 'tech');
  const crew = await owner.create('/crews', { name: 'Crew 1', color: '#1583B0' });
  await owner.call('PUT', `/members/${technician.memberId}/crew`, { crewId: crew.id });
  return { companyId: owner.companyId, office, technician };
}

async function bookEmergencyCall(phone) {
  await phone.tap('New call');
  await phone.fill({
    Phone: '(512) 555-0142',
    Name: 'Dana Whitfield',
    Address: '4182 Quarry Ridge Rd',
    Problem: 'No water',
  });
  await phone.page.getByRole('switch', { name: 'Emergency' }).click();
  await phone.tap(/^Crew: /);
  await phone.tap('Crew 1');
  await phone.tap('Book job');
}

async function addWell(phone) {
  await phone.tap(/Add the well/);
  await phone.fill({ 'Total depth': '240' });
  await phone.tap('Save');
}

async function logPump(phone, direction, serial) {
  await phone.tap('Log equipment');
  await getChoice(phone, direction).click();
  await phone.fill({ 'Serial number': serial });
  await phone.tap('Add a photo of the label');
  await phone.pickImage(() => phone.tap(/Take a photo/), photoFile);
  await phone.page.getByRole('img', { name: 'Photo of the label' }).waitFor();
  await phone.tap('Save');
  await expect(phone.getButton(new RegExp(`SN ${serial}`))).toBeVisible();
}

async function completeWithSignature(phone) {
  await phone.tap('Complete job');
  await drawSignature(phone);
  await phone.tap('Mark as done');
  await expect(phone.getText(/^Signed by Dana Whitfield/)).toBeVisible();
}

const visitQuery = `
  select equipment.serial, equipment.status, equipment.pull_job_id is not null as is_pulled_on_job,
    jobs.status as job_status, job_signatures.signer_name, job_notes.text as note,
    files.content_type as label_content_type
  from jobs
  join equipment on jobs.id in (equipment.install_job_id, equipment.pull_job_id)
    and equipment.well_id = jobs.well_id
  join files on files.id = equipment.photo_file_id
  join job_signatures on job_signatures.job_id = jobs.id
  join job_notes on job_notes.job_id = jobs.id
  where jobs.company_id = $1
  order by equipment.serial`;

test('a no-water call is booked, worked with no signal, and recorded in full', async ({
  phone,
  openPhone,
  backend,
}) => {
  test.slow();
  const { companyId, office, technician } = await createCompanyWithCrew(backend);
  const officePhone = await openPhone();
  await officePhone.launch(office);
  await phone.launch(technician);

  await bookEmergencyCall(officePhone);
  await phone.tap('Open job');
  await phone.setOffline(true);
  await phone.tap('Start job');
  await addWell(phone);
  await logPump(phone, 'Coming out', 'A100');
  await logPump(phone, 'Going in', 'B200');
  await addJobNote(phone, 'Motor was shorted');
  await completeWithSignature(phone);
  await phone.restart();
  await expect(phone.getText('Today’s job is done.')).toBeVisible();
  await phone.setOffline(false);

  const visit = {
    job_status: 'done',
    signer_name: 'Dana Whitfield',
    note: 'Motor was shorted',
    label_content_type: 'image/jpeg',
  };
  await expect
    .poll(() => backend.queryDatabase(visitQuery, [companyId]))
    .toEqual([
      { ...visit, serial: 'A100', status: 'pulled', is_pulled_on_job: true },
      { ...visit, serial: 'B200', status: 'installed', is_pulled_on_job: false },
    ]);
  await officePhone.tap('Back');
  await openWell(officePhone);
  await expect(officePhone.getButton(/SN B200.*In today/)).toBeVisible();
  await expect(officePhone.getButton(/SN A100.*Out today/)).toBeVisible();
  await expect(officePhone.getButton(/No water.*pump out, pump in/)).toBeVisible();
});
