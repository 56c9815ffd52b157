import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildFeedback } from '../../../test/feedback';
import { createOwner } from '../../../test/members';
import { createImage, uploadImage } from '../../../test/records';
import { buildMutation, pushMutations } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();

function postFeedback(member, fields = {}) {
  return member.api.post('/feedback').send(buildFeedback(fields));
}

/** Skips the queue's backoff, and returns the operator's mail from `member`. */
async function readOperatorMail(member) {
  await server.services.pool.query(`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs), run_at => now()
  )`);
  const messages = await server.readMessages('operator@wellhead.example');
  return messages.filter(message => message.replyTo === member.email);
}

test('feedback is mailed to the operator with its photo attached', async () => {
  const owner = await createOwner(server);

  await postFeedback(owner, { photoFileIds: [await uploadImage(owner)] }).expect(204);

  expect(await readOperatorMail(owner)).toMatchObject([
    {
      subject: 'Feedback from Test Wells',
      text: expect.stringContaining('The board needs a month view.'),
      attachments: [{ filename: 'photo-1.jpeg', content: expect.any(Buffer) }],
    },
  ]);
});

test('the mail waits for a photo that is uploaded later', async () => {
  const owner = await createOwner(server);
  const fileId = randomUUID();
  await postFeedback(owner, { photoFileIds: [fileId] });
  const mailBeforeUpload = await readOperatorMail(owner);

  await owner.api
    .put(`/files/${fileId}`)
    .attach('file', await createImage().jpeg().toBuffer(), 'a');

  expect(mailBeforeUpload).toEqual([]);
  expect(await readOperatorMail(owner)).toMatchObject([{ attachments: [{}] }]);
});

test("after a day the mail is sent without a missing photo, never with another company's", async () => {
  const owner = await createOwner(server);
  await postFeedback(owner, { photoFileIds: [await uploadImage(await createOwner(server))] });

  vi.setSystemTime(Date.now() + 25 * 3_600_000);
  onTestFinished(() => vi.useRealTimers());

  expect(await readOperatorMail(owner)).toMatchObject([{ attachments: [] }]);
});

test('repeated feedback is mailed once', async () => {
  const owner = await createOwner(server);
  const id = randomUUID();
  await postFeedback(owner, { id });
  await readOperatorMail(owner);

  await postFeedback(owner, { id }).expect(204);

  expect(await readOperatorMail(owner)).toHaveLength(1);
});

test('markup in a message stays text', async () => {
  const owner = await createOwner(server);

  await postFeedback(owner, { message: '<b>Bold</b>' });

  expect((await readOperatorMail(owner))[0].html).toContain('&lt;b&gt;Bold');
});

test('a sixth feedback in 15 minutes is refused', async () => {
  const owner = await createOwner(server);
  const mutations = Array.from({ length: 6 }, () => buildMutation('sendFeedback', buildFeedback()));

  const results = await pushMutations(owner, mutations);

  expect(results.map(result => result.outcome)).toEqual([...Array(5).fill('applied'), 'rejected']);
  expect(results[5].status).toBe(429);
});
