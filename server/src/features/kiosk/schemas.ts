import { maxClockEventsPerRequest, type KioskRoster } from '@domain/kiosk/roster';
import { clockDirections } from '@domain/time/clockRules';
import { z } from 'zod';
import { idSchema, instantSchema, rawTextSchema } from '../../http/schemas';

export const pinBodySchema = z.strictObject({ pin: rawTextSchema });

const ownClockEventSchema = z.strictObject({
  id: idSchema,
  shiftId: idSchema,
  direction: z.enum(clockDirections),
  at: instantSchema,
});

export const ownClockEventsSchema = z.strictObject({
  events: z.array(ownClockEventSchema).max(maxClockEventsPerRequest),
});

export const clockEventsSchema = z.strictObject({
  events: z.array(ownClockEventSchema.extend({ memberId: idSchema })).max(maxClockEventsPerRequest),
});

export const clockEventResultSchema = z.object({
  recordedIds: z.array(z.string()).meta({ description: 'The other events were refused' }),
});

export const rosterSchema: z.ZodType<KioskRoster> = z.object({
  companyName: z.string(),
  timeZone: z.string(),
  members: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      isOwner: z.boolean(),
      pin: z.object({ salt: z.string(), hash: z.string() }).nullable(),
      openShift: z.object({ id: z.string(), inAt: z.string() }).nullable(),
    }),
  ),
});

export const kioskOverviewSchema = z
  .object({
    kiosks: z.array(z.object({ id: z.string(), name: z.string(), lastSyncedAt: z.string() })),
    hasOwnerPin: z.boolean(),
    namesWithoutPin: z.array(z.string()),
  })
  .meta({ id: 'KioskOverview' });

export type KioskOverview = z.infer<typeof kioskOverviewSchema>;
