import {
  shopOrderStatuses,
  toolStatuses,
  truckProblemStatuses,
  type MechanicRecords,
} from '@domain/mechanics/records';
import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, textSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

const meterShape = { odometerMiles: z.number().nullable(), engineHours: z.number().nullable() };

export const truckChildShape = { id: idSchema, truckId: idSchema };

export const truckFieldsSchema = z.strictObject({
  unitNumber: textSchema,
  description: textSchema,
  crewId: idSchema.nullable(),
  ...meterShape,
});

export const intervalFieldsSchema = z.strictObject({
  name: textSchema,
  everyMiles: z.number().nullable(),
  everyHours: z.number().nullable(),
  everyMonths: z.number().nullable(),
  startDate: dateSchema,
  startMiles: z.number().nullable(),
  startHours: z.number().nullable(),
});

export const maintenanceFieldsSchema = z.strictObject({
  intervalId: idSchema.nullable(),
  date: dateSchema,
  description: textSchema,
  costCents: z.int().nullable(),
  ...meterShape,
});

export const toolFieldsSchema = z.strictObject({ name: textSchema, status: z.enum(toolStatuses) });

export const loadItemFieldsSchema = z.strictObject({
  desc: textSchema,
  qty: z.number(),
  unit: textSchema,
});

export const orderFieldsSchema = z.strictObject({
  supplier: textSchema,
  items: z.array(z.strictObject({ desc: textSchema, qty: z.number() })),
  truckId: idSchema.nullable(),
  jobId: idSchema.nullable(),
  note: textSchema,
});

export const mechanicTables: RecordTables<MechanicRecords> = {
  truck: {
    tableName: 'trucks',
    schema: z
      .object({ id: idSchema, ...truckFieldsSchema.shape, archived: z.boolean() })
      .meta({ id: 'Truck' }),
  },
  serviceInterval: {
    tableName: 'serviceIntervals',
    schema: z
      .object({ ...truckChildShape, ...intervalFieldsSchema.shape })
      .meta({ id: 'ServiceInterval' }),
  },
  maintenanceEntry: {
    tableName: 'maintenanceEntries',
    schema: z
      .object({ ...truckChildShape, ...maintenanceFieldsSchema.shape, memberId: idSchema })
      .meta({ id: 'MaintenanceEntry' }),
  },
  truckProblem: {
    tableName: 'truckProblems',
    schema: z
      .object({
        ...truckChildShape,
        description: textSchema,
        status: z.enum(truckProblemStatuses),
        memberId: idSchema,
        createdAt: instantSchema,
      })
      .meta({ id: 'TruckProblem' }),
  },
  truckTool: {
    tableName: 'truckTools',
    schema: z
      .object({
        ...truckChildShape,
        ...toolFieldsSchema.shape,
        checkedAt: instantSchema.nullable(),
      })
      .meta({ id: 'TruckTool' }),
  },
  loadList: {
    tableName: 'loadLists',
    schema: z.object({ id: idSchema, truckId: idSchema.nullable() }).meta({ id: 'LoadList' }),
  },
  loadItem: {
    tableName: 'loadItems',
    schema: z
      .object({
        id: idSchema,
        jobId: idSchema,
        ...loadItemFieldsSchema.shape,
        order: z.int(),
        loadedByMemberId: idSchema.nullable(),
      })
      .meta({ id: 'LoadItem' }),
  },
  shopOrder: {
    tableName: 'shopOrders',
    schema: z
      .object({
        id: idSchema,
        ...orderFieldsSchema.shape,
        status: z.enum(shopOrderStatuses),
        memberId: idSchema,
        createdAt: instantSchema,
        orderedAt: instantSchema.nullable(),
        receivedAt: instantSchema.nullable(),
      })
      .meta({ id: 'ShopOrder' }),
  },
};
