import type { DemoWell } from './customers';
import type { SeedContext } from './seedContext';

export async function seedPayments(_context: SeedContext, _wells: DemoWell[]): Promise<void> {}
