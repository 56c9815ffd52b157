import { z } from 'zod';
import { defineOperation, type Operation } from '../../http/operation';
import { idParamsSchema, textSchema } from '../../http/schemas';
import type { CompanyScope } from '../../records/recordQueries';
import type { Services } from '../../services';
import { recordClockEvents } from './clockEvents';
import { createKiosk, deleteKiosk, loadKioskOverview, recordKioskSync } from './kiosks';
import { setKioskPin } from './pins';
import { loadRoster } from './roster';
import {
  clockEventResultSchema,
  clockEventsSchema,
  kioskOverviewSchema,
  ownClockEventsSchema,
  pinBodySchema,
  rosterSchema,
} from './schemas';

const maxEventsBodyBytes = 200_000;

function toScope({ database }: Services, { companyId }: { companyId: string }): CompanyScope {
  return { database, companyId };
}

export const kioskOperations: Operation[] = [
  defineOperation({
    id: 'setOwnKioskPin',
    summary: 'Set your kiosk PIN',
    method: 'put',
    path: '/profile/kiosk-pin',
    access: 'profile.edit',
    body: pinBodySchema,
    handle: ({ services, actor, body }) =>
      setKioskPin(toScope(services, actor), actor.memberId, body.pin),
  }),
  defineOperation({
    id: 'resetKioskPin',
    summary: "Replace a member's kiosk PIN",
    method: 'put',
    path: '/members/{id}/kiosk-pin',
    access: 'team.edit',
    params: idParamsSchema,
    body: pinBodySchema,
    handle: ({ services, actor, params, body }) =>
      setKioskPin(toScope(services, actor), params.id, body.pin),
  }),
  defineOperation({
    id: 'listKiosks',
    summary: "List the company's kiosks, and the members who have no kiosk PIN",
    method: 'get',
    path: '/kiosks',
    access: 'time.manage',
    response: kioskOverviewSchema,
    handle: ({ services, actor }) => loadKioskOverview(toScope(services, actor)),
  }),
  defineOperation({
    id: 'createKiosk',
    summary: "Create a kiosk session. Its first sync revokes the caller's session.",
    method: 'post',
    path: '/kiosks',
    access: 'time.manage',
    status: 201,
    body: z.strictObject({ name: textSchema }),
    response: z.object({ token: z.string() }),
    handle: async ({ services, actor, session, body }) => ({
      token: await createKiosk(toScope(services, actor), session.id, body.name),
    }),
  }),
  defineOperation({
    id: 'revokeKiosk',
    summary: 'Revoke a kiosk session',
    method: 'delete',
    path: '/kiosks/{id}',
    access: 'time.manage',
    params: idParamsSchema,
    handle: ({ services, actor, params }) => deleteKiosk(toScope(services, actor), params.id),
  }),
  defineOperation({
    id: 'syncKiosk',
    summary: 'Record queued clock events in order, and get the roster',
    method: 'post',
    path: '/kiosk/sync',
    access: 'kiosk',
    body: clockEventsSchema,
    maxBodyBytes: maxEventsBodyBytes,
    response: clockEventResultSchema.extend({ roster: rosterSchema }),
    async handle({ services, kiosk, body }) {
      const scope = toScope(services, kiosk);
      await recordKioskSync(services.database, kiosk);
      const recordedIds = await recordClockEvents(scope, body.events, 'kiosk');
      return { recordedIds, roster: await loadRoster(scope) };
    },
  }),
  defineOperation({
    id: 'leaveKiosk',
    summary: "Revoke the caller's own kiosk session",
    method: 'delete',
    path: '/kiosk',
    access: 'kiosk',
    handle: ({ services, kiosk }) => deleteKiosk(toScope(services, kiosk), kiosk.id),
  }),
  defineOperation({
    id: 'recoverKioskEvents',
    summary: 'Record the clock events that a revoked kiosk left on this device',
    method: 'post',
    path: '/clock-events/recovered',
    access: 'time.manage',
    body: clockEventsSchema,
    maxBodyBytes: maxEventsBodyBytes,
    response: clockEventResultSchema,
    handle: async ({ services, actor, body }) => ({
      recordedIds: await recordClockEvents(toScope(services, actor), body.events, 'kiosk'),
    }),
  }),
  defineOperation({
    id: 'submitFinalClockEvents',
    summary: "Record a deactivated member's unsent clock events, flagged for review",
    method: 'post',
    path: '/clock-events/final',
    access: 'deactivated',
    body: ownClockEventsSchema,
    maxBodyBytes: maxEventsBodyBytes,
    async handle({ services, actor, body }) {
      const events = body.events.map(event => ({ ...event, memberId: actor.memberId }));
      await recordClockEvents(toScope(services, actor), events, 'phone');
    },
  }),
];
