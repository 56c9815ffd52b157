import { hashPassword } from '../src/features/auth/secrets';
import { generateEmail, password } from './accounts';

export async function setPassword(server, user) {
  const passwordHash = await hashPassword(password);
  await server.database
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', user.userId)
    .execute();
  return user;
}

export function setSeats(server, { companyId }, seats) {
  const plan = JSON.stringify({ seats, mechanics: false, connect: true });
  return server.database
    .updateTable('companies')
    .set({ plan })
    .where('id', '=', companyId)
    .execute();
}

export function postInvite(owner, email = generateEmail(), role = 'tech') {
  return owner.api.post('/invites').send({ email, role });
}

export async function readInviteCode(server, email) {
  const messages = await server.readMessages(email);
  return /wellhead:\/\/join\/(\S+)/.exec(messages.at(-1).text)[1];
}

/** Returns the invite with the code from its mail. */
export async function sendInvite(server, owner, email = generateEmail(), role = 'tech') {
  const response = await postInvite(owner, email, role).expect(201);
  return { ...response.body, code: await readInviteCode(server, email) };
}

export function acceptInvite(user, code) {
  return user.api.post('/invites/accept').send({ code });
}
