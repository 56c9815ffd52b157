import { roles } from '@domain/permissions';
import type { TeamRecords } from '@domain/team/records';
import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

export const teamTables: RecordTables<TeamRecords> = {
  invite: {
    tableName: 'invites',
    schema: z
      .object({
        id: idSchema,
        email: textSchema,
        role: z.enum(roles),
        sentAt: instantSchema,
        expiresAt: instantSchema,
      })
      .meta({ id: 'Invite' }),
  },
};
