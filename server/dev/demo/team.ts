import type { DemoWell } from './customers';
import type { SeedContext } from './seedContext';

export async function seedTeam(_context: SeedContext, _wells: DemoWell[]): Promise<void> {}
