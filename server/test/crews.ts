import { postRecord } from './records';

export function createCrew(member, fields = {}) {
  return postRecord(member, '/crews', { name: 'Crew 1', color: '#1583B0', ...fields });
}

export function setMemberCrew(owner, member, crewId) {
  return owner.api.put(`/members/${member.memberId}/crew`).send({ crewId }).expect(200);
}
