import { setKioskPin } from '../../src/features/kiosk/pins';
import { demoLogins } from './logins';
import type { SeedContext } from './seedContext';

export async function seedKioskPins({ services, actors }: SeedContext): Promise<void> {
  for (const [loginKey, { companyId, memberId }] of Object.entries(actors)) {
    const { kioskPin } = demoLogins[loginKey as keyof typeof actors];
    await setKioskPin({ database: services.database, companyId }, memberId, kioskPin);
  }
}
