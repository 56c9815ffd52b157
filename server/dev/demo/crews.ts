import { crewColors } from '@domain/crews/records';
import { applySeedMutations, type SeedContext } from './seedContext';

export const demoCrewIds = {
  first: '6f1c2a52-8d0e-4b7a-9c31-5e2f7a4b0001',
  second: '6f1c2a52-8d0e-4b7a-9c31-5e2f7a4b0002',
};

export async function seedCrews({ services, actors }: SeedContext): Promise<void> {
  const { first, second } = demoCrewIds;
  await applySeedMutations(services, actors.office, [
    { type: 'createCrew', input: { id: first, name: 'Crew 1', color: crewColors.blue } },
    { type: 'createCrew', input: { id: second, name: 'Crew 2', color: crewColors.orange } },
    { type: 'setMemberCrew', input: { id: actors.owner.memberId, crewId: first } },
    { type: 'setMemberCrew', input: { id: actors.firstTech.memberId, crewId: first } },
    { type: 'setMemberCrew', input: { id: actors.secondTech.memberId, crewId: second } },
  ]);
}
