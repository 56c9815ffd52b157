import type { DemoWell } from './customers';
import type { SeedContext } from './seedContext';

export async function seedHomeowners(_context: SeedContext, _wells: DemoWell[]): Promise<void> {}
