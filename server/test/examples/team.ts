import { generateEmail, password } from '../accounts';
import { createMember } from '../members';
import { postInvite, setPassword } from '../team';

async function addressInvite(owner) {
  return { params: { id: (await postInvite(owner)).body.id } };
}

async function addressMember(owner, server) {
  return { params: { id: (await createMember(server, owner, 'tech')).memberId } };
}

export default {
  createInvite: async () => ({ body: { email: generateEmail(), role: 'tech' } }),
  resendInvite: addressInvite,
  revokeInvite: addressInvite,
  changeMemberRole: async (owner, server) => ({
    ...(await addressMember(owner, server)),
    body: { role: 'office' },
  }),
  deactivateMember: addressMember,
  reactivateMember: addressMember,
  resetSecondStep: async (owner, server) => {
    await setPassword(server, owner);
    return { ...(await addressMember(owner, server)), body: { password } };
  },
};
