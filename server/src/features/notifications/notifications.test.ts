import { expect, test } from 'vitest';
import { createCrew, setMemberCrew } from '../../../test/crews';
import { createMember, createOwner } from '../../../test/members';
import { createJob } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const date = '2027-05-11';

function registerDevice(member, token = 'device-token') {
  return member.api.put('/push-token').send({ token }).expect(204);
}

async function takeMessages(member) {
  return (await member.api.post('/notifications/take').expect(200)).body;
}

function moveJob(member, job, changes) {
  const schedule = { crewId: job.crewId, date: job.date, order: job.order, ...changes };
  return member.api.post(`/jobs/${job.id}/move`).send(schedule).expect(200);
}

async function createCrewWithTech() {
  const owner = await createOwner(server);
  const tech = await createMember(server, owner, 'tech');
  const crewId = (await createCrew(owner)).id;
  await setMemberCrew(owner, tech, crewId);
  await registerDevice(tech);
  return { owner, tech, crewId };
}

function loadTokens(member) {
  return server.database
    .selectFrom('pushTokens')
    .select('token')
    .where('memberId', '=', member.memberId)
    .execute();
}

test("registering again replaces the device's token", async () => {
  const { tech } = await createCrewWithTech();

  await registerDevice(tech, 'new-token');

  expect(await loadTokens(tech)).toEqual([{ token: 'new-token' }]);
});

test('signing out deletes the token', async () => {
  const { tech } = await createCrewWithTech();

  await tech.api.post('/auth/logout').expect(204);

  expect(await loadTokens(tech)).toEqual([]);
});

test('moving a job to a crew notifies its members', async () => {
  const { owner, tech, crewId } = await createCrewWithTech();
  const job = await createJob(owner, { isEmergency: true });

  await moveJob(owner, job, { crewId, date });

  expect(await takeMessages(tech)).toEqual([
    { jobId: job.id, jobTitle: 'No water', date, isEmergency: true },
  ]);
});

test('a message is delivered once', async () => {
  const { owner, tech, crewId } = await createCrewWithTech();
  await createJob(owner, { crewId, date });

  const messageCounts = [(await takeMessages(tech)).length, (await takeMessages(tech)).length];

  expect(messageCounts).toEqual([1, 0]);
});

test('reordering a job notifies nobody', async () => {
  const { owner, tech, crewId } = await createCrewWithTech();
  const job = await createJob(owner, { crewId, date });
  await takeMessages(tech);

  await moveJob(owner, job, { order: 1 });

  expect(await takeMessages(tech)).toEqual([]);
});

test('another crew is not notified', async () => {
  const { owner, tech } = await createCrewWithTech();

  await createJob(owner, { crewId: (await createCrew(owner)).id, date });

  expect(await takeMessages(tech)).toEqual([]);
});

test('the member who assigned the job is not notified', async () => {
  const { tech, crewId } = await createCrewWithTech();

  await createJob(tech, { crewId, date });

  expect(await takeMessages(tech)).toEqual([]);
});
