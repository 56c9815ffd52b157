import { createInvite } from '../../src/features/team/invites';
import type { DemoWell } from './customers';
import type { SeedContext } from './seedContext';

type SeedStep = (context: SeedContext, wells: DemoWell[]) => Promise<void>;

export const seedTeam: SeedStep = async ({ services, actors }) => {
  await createInvite(services, actors.owner, { email: 'tessa@ridgeline.example', role: 'tech' });
};
