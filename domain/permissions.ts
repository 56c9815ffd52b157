export const roles = ['owner', 'office', 'tech', 'mechanic'] as const;
export type Role = (typeof roles)[number];

/** Drives the server's route checks, the sync filter and the actions that the app shows. */
const rolesByPermission = {
  'company.read': roles,
  'company.edit': ['owner'],
  'team.read': ['owner', 'office'],
  'team.edit': ['owner'],
  'plan.edit': ['owner'],
  'profile.edit': roles,
  'customers.read': roles,
  'customers.edit': ['owner', 'office', 'tech'],
  'customers.archive': ['owner', 'office'],
  'sizing.read': roles,
  'sizing.edit': ['owner', 'office', 'tech'],
  'prices.read': ['owner', 'office', 'tech'],
  'prices.edit': ['owner', 'office'],
  'jobs.read': roles,
  'jobs.edit': ['owner', 'office', 'tech'],
  'board.edit': ['owner', 'office'],
  'requests.edit': ['owner', 'office'],
  'documents.edit': ['owner', 'office', 'tech'],
  'payments.collect': ['owner', 'office', 'tech'],
  'payments.manage': ['owner', 'office'],
  'paymentAccount.edit': ['owner'],
  'time.log': roles,
  'time.manage': ['owner', 'office'],
  'homeowners.edit': ['owner', 'office'],
  'mechanics.use': roles,
  'mechanics.edit': ['owner', 'office', 'mechanic'],
  'imports.run': ['owner', 'office'],
  'accounting.manage': ['owner', 'office'],
  'company.export': ['owner'],
  'files.upload': roles,
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof rolesByPermission;

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: readonly Role[] = rolesByPermission[permission];
  return allowedRoles.includes(role);
}

/** The member on whose behalf a record is read or changed. */
export interface Actor {
  companyId: string;
  memberId: string;
  role: Role;
}
