import { createInvite } from '../../src/features/team/invites';
import type { SeedContext } from './seedContext';

export async function seedTeam({ services, actors }: SeedContext): Promise<void> {
  await createInvite(services, actors.owner, { email: 'tessa@ridgeline.example', role: 'tech' });
}
