import type { Role } from '@domain/permissions';

export interface DemoLogin {
  name: string;
  email: string;
  smsPhone: string;
  role: Role;
}

export const demoPassword = 'ridgeline-demo';

export const demoLogins = {
  owner: {
    name: 'Ray Dalton',
    email: 'ray@ridgeline.example',
    smsPhone: '+15125550101',
    kioskPin: '1111',
    role: 'owner',
  },
  office: {
    name: 'June Alvarez',
    email: 'june@ridgeline.example',
    smsPhone: '+15125550102',
    kioskPin: '2222',
    role: 'office',
  },
  firstTech: {
    name: 'Cody Marsh',
    email: 'cody@ridgeline.example',
    smsPhone: '+15125550103',
    kioskPin: '3333',
    role: 'tech',
  },
  secondTech: {
    name: 'Luis Ortega',
    email: 'luis@ridgeline.example',
    smsPhone: '+15125550104',
    kioskPin: '4444',
    role: 'tech',
  },
  mechanic: {
    name: 'Walt Hughes',
    email: 'walt@ridgeline.example',
    smsPhone: '+15125550105',
    kioskPin: '5555',
    role: 'mechanic',
  },
} satisfies Record<string, DemoLogin & { kioskPin: string }>;
